import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';

const ConversationTitle = ({title, isMuted, style, ...textProps}) => {
  const {t} = useTranslation();
  return (
    <View style={[styles.line, style]}>
      <Text numberOfLines={1} style={styles.title} {...textProps}>
        {title}
      </Text>
      {isMuted && (
        <View role="img" aria-label={t('chat.muted')}>
          <Icon name="bell-off-outline" size={15} color="onSurfaceVariant" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  title: {flexShrink: 1},
});

export default ConversationTitle;
