import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconLabel from '../../../components/IconLabel';
import Text from '../../../components/Text';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/** The options of a posted poll are read-only, because votes refer to them by index. */
const PostedPollOptions = ({options}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <View style={styles.options}>
        {options.map((option, index) => (
          <View key={index} style={styles.option}>
            <Text color="onSurfaceVariant">{option}</Text>
          </View>
        ))}
      </View>
      <IconLabel
        icon="lock-outline"
        numberOfLines={3}
        label={t('feed.poll.readOnly')}
      />
    </>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    options: {gap: 6},
    option: {
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'flex-start',
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceVariant,
    },
  });

export default PostedPollOptions;
