import {StyleSheet} from 'react-native';
import Screen from '../../../components/Screen';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {RADII, SPACING} from '../../../constants/theme';
import BuilderHeader from './BuilderHeader';

const ActivitySkeleton = () => (
  <Screen isScrollable header={<BuilderHeader />}>
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={128} radius={RADII.hero} />
      <SkeletonBlock height={120} radius={RADII.card} />
      <SkeletonBlock width="40%" height={18} />
      <SkeletonBlock height={72} radius={RADII.card} />
      <SkeletonBlock height={72} radius={RADII.card} />
    </Skeleton>
  </Screen>
);

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.lg, marginTop: SPACING.sm},
});

export default ActivitySkeleton;
