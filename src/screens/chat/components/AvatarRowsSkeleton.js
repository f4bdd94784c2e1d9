import {StyleSheet, View} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {GUTTER, SPACING} from '../../../constants/theme';

const LINE_WIDTHS = ['72%', '55%', '84%', '48%', '66%', '78%'];

const AvatarRowsSkeleton = () => (
  <Skeleton style={styles.list}>
    {LINE_WIDTHS.map(width => (
      <View key={width} style={styles.row}>
        <SkeletonBlock width={52} height={52} />
        <View style={styles.lines}>
          <SkeletonBlock width="38%" height={14} />
          <SkeletonBlock width={width} />
        </View>
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: {flex: 1, overflow: 'hidden', paddingHorizontal: GUTTER},
  row: {
    height: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  lines: {flex: 1, gap: 10},
});

export default AvatarRowsSkeleton;
