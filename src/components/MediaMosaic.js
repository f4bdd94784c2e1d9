import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../constants/theme';
import IconCircle from './IconCircle';
import MediaTile from './MediaTile';
import Tag from './Tag';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 3;
const MOSAIC_ASPECT_RATIO = 358 / 228;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** A single item keeps its own proportions, within bounds. */
export const getFrameAspectRatio = items =>
  items.length === 1
    ? Math.min(
        MAX_ASPECT_RATIO,
        Math.max(MIN_ASPECT_RATIO, items[0].width / items[0].height),
      )
    : MOSAIC_ASPECT_RATIO;

/** Up to three thumbnails in a frame whose size is known before they load. `onPressItem` receives an index. */
const MediaMosaic = ({items, onPressItem}) => {
  const {t} = useTranslation();
  const [firstTile, ...sideTiles] = items
    .slice(0, MAX_TILE_COUNT)
    .map((item, index) => (
      <MediaTile
        key={index}
        item={item}
        label={t(`media.${item.kind}Position`, {
          position: index + 1,
          count: items.length,
        })}
        onPress={onPressItem && (() => onPressItem(index))}
        style={styles.tile}>
        {item.kind === 'video' && index === 0 && (
          <IconCircle icon="play" tone="overlay" size={56} />
        )}
      </MediaTile>
    ));

  return (
    <View style={[styles.mosaic, {aspectRatio: getFrameAspectRatio(items)}]}>
      <View style={sideTiles.length > 1 ? styles.wideColumn : styles.column}>
        {firstTile}
      </View>
      {sideTiles.length > 0 && <View style={styles.column}>{sideTiles}</View>}
      {items.length > MAX_TILE_COUNT && (
        <Tag
          tone="overlay"
          label={`+${items.length - MAX_TILE_COUNT}`}
          style={styles.overflowCount}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  mosaic: {
    flexDirection: 'row',
    gap: TILE_GAP,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  column: {flex: 1, gap: TILE_GAP},
  wideColumn: {flex: 1.9},
  tile: {flex: 1},
  overflowCount: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    pointerEvents: 'none',
  },
});

export default MediaMosaic;
