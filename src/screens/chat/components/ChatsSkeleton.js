import {StyleSheet} from 'react-native';
import Skeleton from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import {GUTTER} from '../../../constants/theme';

const ChatsSkeleton = () => (
  <Skeleton style={styles.list}>
    <SkeletonRows imageSize={52} />
  </Skeleton>
);

const styles = StyleSheet.create({
  list: {
    flex: 1,
    overflow: 'hidden',
    gap: 18,
    paddingHorizontal: GUTTER,
    paddingTop: 9,
  },
});

export default ChatsSkeleton;
