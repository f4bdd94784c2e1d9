import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '../../../components/Skeleton';
import {RADII, SPACING} from '../../../constants/theme';

/** The placeholder of a `StatRow`. It must be inside a `Skeleton`. */
const StatRowSkeleton = ({statCount}) => (
  <View style={styles.row}>
    {Array.from({length: statCount}, (_, index) => (
      <View key={index} style={styles.stat}>
        <SkeletonBlock width="45%" height={30} radius={RADII.checkbox} />
        <SkeletonBlock width="70%" />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  stat: {flex: 1, gap: SPACING.sm},
});

export default StatRowSkeleton;
