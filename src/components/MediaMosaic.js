import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../constants/theme';
import MediaImage from './MediaImage';
import Tag from './Tag';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 3;

/** Up to three thumbnails in a frame of fixed proportions, so that loading never moves the layout. */
const MediaMosaic = ({items}) => {
  const {t} = useTranslation();
  const [firstTile, ...sideTiles] = items
    .slice(0, MAX_TILE_COUNT)
    .map((item, index) => (
      <MediaImage
        key={index}
        item={item}
        label={t('common.media.photoPosition', {
          position: index + 1,
          count: items.length,
        })}
        style={styles.tile}
      />
    ));

  return (
    <View style={styles.mosaic}>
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
    aspectRatio: 358 / 228,
    flexDirection: 'row',
    gap: TILE_GAP,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  column: {flex: 1, gap: TILE_GAP},
  wideColumn: {flex: 1.9},
  tile: {flex: 1},
  overflowCount: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm},
});

export default MediaMosaic;
