import {StyleSheet, View} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {THUMBNAIL_SIZE} from './EventRow';

const INDEXES = [0, 1, 2];

const PlaceholderRows = ({size, radius}) =>
  INDEXES.map(index => (
    <View key={index} style={styles.row}>
      <SkeletonBlock width={size} height={size} radius={radius} />
      <View style={styles.lines}>
        <SkeletonBlock width="65%" height={14} />
        <SkeletonBlock width="40%" />
      </View>
    </View>
  ));

/** `size` and `radius` are those of the image that leads each loaded row. */
export const RowsSkeleton = ({style, ...props}) => (
  <Skeleton style={[styles.column, style]}>
    <PlaceholderRows {...props} />
  </Skeleton>
);

export const EventListSkeleton = () => (
  <Skeleton style={[styles.column, styles.screen]}>
    <SkeletonBlock width={110} height={16} />
    <SkeletonBlock height={290} radius={RADII.hero} />
    <PlaceholderRows size={THUMBNAIL_SIZE} radius={RADII.card} />
  </Skeleton>
);

export const EventDetailSkeleton = () => (
  <Skeleton style={[styles.column, styles.screen]}>
    <SkeletonBlock height={120} radius={RADII.hero} />
    <SkeletonBlock width="65%" height={28} />
    <SkeletonBlock width="75%" />
    <SkeletonBlock width="50%" />
    <SkeletonBlock height={48} />
    <PlaceholderRows size={44} radius={RADII.control} />
  </Skeleton>
);

export const TilesSkeleton = ({rowCount, gap, height, radius}) => (
  <Skeleton style={{gap}}>
    {Array.from({length: rowCount}, (_, rowIndex) => (
      <View key={rowIndex} style={[styles.row, {gap}]}>
        {INDEXES.map(index => (
          <SkeletonBlock
            key={index}
            height={height}
            radius={radius}
            style={styles.tile}
          />
        ))}
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  screen: {paddingHorizontal: GUTTER, paddingTop: SPACING.md},
  column: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  lines: {flex: 1, gap: SPACING.sm},
  tile: {flex: 1},
});
