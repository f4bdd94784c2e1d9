import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '../../../../components/Skeleton';
import {RADII, SPACING} from '../../../../constants/theme';
import {CELL_INSET} from './ShiftGridRow';

const ROW_COUNT = 4;
const DAY_COUNT = 7;

/** The placeholder of a `ShiftGrid`. It must be inside a `Skeleton`. */
const ShiftGridSkeleton = () => (
  <View style={styles.grid}>
    {Array.from({length: ROW_COUNT}, (_, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        <SkeletonBlock width={32} height={32} style={styles.avatar} />
        {Array.from({length: DAY_COUNT}, (__, dayIndex) => (
          <SkeletonBlock
            key={dayIndex}
            height={51}
            radius={RADII.control}
            style={styles.cell}
          />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {gap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: 2 * CELL_INSET},
  avatar: {marginRight: SPACING.xs},
  cell: {flex: 1},
});

export default ShiftGridSkeleton;
