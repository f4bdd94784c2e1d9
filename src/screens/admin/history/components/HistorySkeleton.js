import {StyleSheet, View} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import {GUTTER, SPACING} from '../../../../constants/theme';

const LINE_WIDTHS = ['75%', '55%', '80%', '60%', '70%', '50%'];

const HistorySkeleton = () => (
  <Skeleton style={styles.list}>
    <SkeletonBlock width={72} height={16} />
    {LINE_WIDTHS.map(width => (
      <View key={width} style={styles.row}>
        <SkeletonBlock width={36} height={36} />
        <View style={styles.lines}>
          <SkeletonBlock width={width} />
          <SkeletonBlock width="35%" height={10} />
        </View>
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: {flex: 1, overflow: 'hidden', gap: SPACING.xl, padding: GUTTER},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  lines: {flex: 1, gap: SPACING.sm},
});

export default HistorySkeleton;
