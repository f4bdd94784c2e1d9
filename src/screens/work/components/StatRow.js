import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/** `stats` are `{value, suffix?, label}`. */
const StatRow = ({stats}) => {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.column]}>
      {stats.map(({value, suffix = '', label}, index) => (
        <View
          accessible
          key={label}
          role="group"
          aria-label={`${value}${suffix} ${label}`}
          style={[
            styles.stat,
            isLargeText ? styles.inlineStat : index > 0 && styles.dividedStat,
          ]}>
          <Text variant="headlineMedium" numberOfLines={1} adjustsFontSizeToFit>
            {value}
            <Text variant="titleSmall" style={styles.suffix}>
              {suffix}
            </Text>
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    column: {flexDirection: 'column', flexWrap: 'nowrap', gap: 0},
    stat: {flexGrow: 1},
    inlineStat: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACING.sm,
    },
    suffix: {lineHeight: undefined},
    dividedStat: {
      paddingLeft: SPACING.md,
      borderLeftWidth: 1,
      borderLeftColor: colors.outlineVariant,
    },
  });

export default StatRow;
