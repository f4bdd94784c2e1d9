import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useMemberFirstNames} from '../../../hooks/useMembers';

const PinnedLabel = ({announcement, style}) => {
  const {t} = useTranslation();
  const getMemberFirstName = useMemberFirstNames();
  return (
    <View style={[styles.row, style]}>
      <Icon name="pin-outline" size={16} color="onPrimaryFixed" />
      <Text
        variant="labelMedium"
        color="onPrimaryFixed"
        numberOfLines={1}
        style={styles.text}>
        {t('feed.announcement.pinnedBy', {
          name: getMemberFirstName(announcement.authorId),
        })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: {flexShrink: 1},
});

export default PinnedLabel;
