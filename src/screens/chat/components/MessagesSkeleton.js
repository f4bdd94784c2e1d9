import {StyleSheet} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';

const BUBBLES = [
  {width: '58%', height: 38},
  {width: '72%', height: 60},
  {width: '46%', height: 38, isOwn: true},
  {width: '64%', height: 38},
  {width: '70%', height: 60, isOwn: true},
];

const MessagesSkeleton = () => (
  <Skeleton style={styles.list}>
    {BUBBLES.map(({isOwn, ...size}) => (
      <SkeletonBlock
        key={size.width}
        {...size}
        radius={RADII.card}
        style={isOwn && styles.own}
      />
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    overflow: 'hidden',
    padding: GUTTER,
  },
  own: {alignSelf: 'flex-end'},
});

export default MessagesSkeleton;
