import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {parseDate} from '../../../domain/calendarDates';

/** A weekday above its day of the month. */
const DateBadge = ({date, isHighlighted = false, style}) => (
  <View style={[styles.badge, isHighlighted && styles.highlightedBadge, style]}>
    <Text
      variant="labelSmall"
      maxFontSizeMultiplier={1.4}
      color={isHighlighted ? 'onPrimaryFixed' : 'onSurfaceVariant'}>
      {parseDate(date).toFormat('ccc')}
    </Text>
    <Text
      variant="titleLarge"
      color={isHighlighted ? 'onPrimaryFixed' : 'onSurface'}
      style={styles.day}>
      {parseDate(date).day}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  highlightedBadge: {backgroundColor: BRAND_COLORS.apricot},
  day: {fontSize: 18, lineHeight: 23},
});

export default DateBadge;
