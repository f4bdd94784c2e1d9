import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';

const PostSkeleton = ({hasMedia}) => (
  <View style={[styles.post, {borderColor: useTheme().colors.outlineVariant}]}>
    <View style={styles.header}>
      <SkeletonBlock width={40} height={40} />
      <View style={styles.lines}>
        <SkeletonBlock width={124} />
        <SkeletonBlock width={84} height={10} />
      </View>
    </View>
    <View style={styles.lines}>
      <SkeletonBlock width="95%" />
      <SkeletonBlock width="60%" />
    </View>
    {hasMedia && (
      <View style={styles.mosaic}>
        <SkeletonBlock width="65%" height={228} radius={0} />
        <View style={styles.sideTiles}>
          <SkeletonBlock height={112} radius={0} />
          <SkeletonBlock height={113} radius={0} />
        </View>
      </View>
    )}
    <View style={styles.reactions}>
      <SkeletonBlock width={60} height={34} />
      <SkeletonBlock width={60} height={34} />
      <SkeletonBlock width={60} height={34} />
      <SkeletonBlock width={48} style={styles.commentCount} />
    </View>
  </View>
);

const FeedSkeleton = ({postCount = 3}) => (
  <Skeleton style={styles.skeleton}>
    {Array.from({length: postCount}, (_, index) => (
      <PostSkeleton key={index} hasMedia={index % 2 === 0} />
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: {flex: 1, overflow: 'hidden'},
  post: {gap: SPACING.lg, padding: GUTTER, borderBottomWidth: 1},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  mosaic: {
    flexDirection: 'row',
    gap: 3,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  sideTiles: {flex: 1, gap: 3},
  reactions: {flexDirection: 'row', alignItems: 'center', gap: 6},
  commentCount: {marginLeft: 'auto'},
  lines: {gap: SPACING.sm},
});

export default FeedSkeleton;
