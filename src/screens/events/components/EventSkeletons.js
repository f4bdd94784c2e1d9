import {StyleSheet, View} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {MOSAIC_COLUMN_COUNT} from '../../../domain/events/gallery';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useThumbnailSize} from './EventRow';

const ROW_COUNT = 3;

/** Takes the props of `SkeletonRows`. */
export const RowsSkeleton = ({style, ...props}) => (
  <Skeleton style={[styles.column, style]}>
    <SkeletonRows rowCount={ROW_COUNT} {...props} />
  </Skeleton>
);

export const EventListSkeleton = () => (
  <Skeleton style={[styles.column, styles.screen]}>
    <SkeletonBlock width={110} height={16} />
    <SkeletonBlock
      height={useIsShortScreen() ? 232 : 298}
      radius={RADII.hero}
    />
    <SkeletonRows
      rowCount={ROW_COUNT}
      imageSize={useThumbnailSize()}
      imageRadius={RADII.card}
    />
  </Skeleton>
);

export const EventDetailSkeleton = () => (
  <Skeleton style={[styles.column, styles.screen]}>
    <SkeletonBlock height={120} radius={RADII.hero} />
    <SkeletonBlock width="65%" height={28} />
    <SkeletonBlock width="75%" />
    <SkeletonBlock width="50%" />
    <SkeletonBlock height={48} />
    <SkeletonRows
      rowCount={ROW_COUNT}
      imageSize={44}
      imageRadius={RADII.control}
    />
  </Skeleton>
);

export const TilesSkeleton = ({rowCount, gap, height, radius}) => (
  <Skeleton style={{gap}}>
    {Array.from({length: rowCount}, (_, rowIndex) => (
      <View key={rowIndex} style={[styles.row, {gap}]}>
        {Array.from({length: MOSAIC_COLUMN_COUNT}, (__, index) => (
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
  tile: {flex: 1},
});
