import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const GROWTH_TIMING = {duration: 400};

/** `percent` is null while the results are hidden. */
const PollOption = ({label, percent, isSelected, isDisabled, onPress}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const barStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent ?? 0}%`, GROWTH_TIMING),
  }));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[styles.bar, isSelected && styles.selectedBar, barStyle]}
        />
      </View>
      {percent === null && (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={20}
          color={isSelected ? 'primary' : 'outline'}
        />
      )}
      <Text
        variant={isSelected ? 'titleSmall' : 'bodyMedium'}
        style={styles.label}>
        {label}
      </Text>
      {percent !== null && (
        <>
          {isSelected && <Icon name="check-circle-outline" size={18} />}
          <Text
            variant="titleSmall"
            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.percent}>
            {t('feed.percent', {percent})}
          </Text>
        </>
      )}
    </Touchable>
  );
};

const createStyles = ({colors, dark}) =>
  StyleSheet.create({
    option: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    selectedOption: {borderColor: colors.primaryFixed},
    bar: {flex: 1, backgroundColor: colors.primaryContainer},
    // The label spans the bar and the surface, so the dark theme's light text needs a dark bar.
    selectedBar: {
      backgroundColor: dark ? colors.inversePrimary : colors.primaryFixed,
    },
    label: {flexShrink: 1},
    percent: {marginLeft: 'auto'},
  });

export default PollOption;
