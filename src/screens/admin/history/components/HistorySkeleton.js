import {StyleSheet} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import SkeletonRows from '../../../../components/SkeletonRows';
import {GUTTER, SPACING} from '../../../../constants/theme';

const HistorySkeleton = () => (
  <Skeleton style={styles.list}>
    <SkeletonBlock width={72} height={16} />
    <SkeletonRows imageSize={36} />
  </Skeleton>
);

const styles = StyleSheet.create({
  list: {flex: 1, overflow: 'hidden', gap: SPACING.xl, padding: GUTTER},
});

export default HistorySkeleton;
