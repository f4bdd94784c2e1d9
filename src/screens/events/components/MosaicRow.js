import {StyleSheet, View} from 'react-native';
import GalleryTile from './GalleryTile';

export const TILE_GAP = 3;

/** A row from `buildMosaicRows`. Its large tile spans two columns of `tileSize`, beside two stacked tiles. */
const MosaicRow = ({row: {layout, items}, tileSize, filter}) => {
  const renderTile = (item, isLarge = false) => {
    const size = isLarge ? 2 * tileSize + TILE_GAP : tileSize;
    return (
      item && (
        <GalleryTile
          item={item}
          filter={filter}
          showsAuthor={isLarge}
          style={{width: size, height: size}}
        />
      )
    );
  };
  const renderStack = (upperItem, lowerItem) => (
    <View style={styles.stack}>
      {renderTile(upperItem)}
      {renderTile(lowerItem)}
    </View>
  );
  const [first, second, third] = items;

  if (layout === 'uniform') {
    return (
      <View style={styles.row}>
        {renderTile(first)}
        {renderTile(second)}
        {renderTile(third)}
      </View>
    );
  }
  return layout === 'largeFirst' ? (
    <View style={styles.row}>
      {renderTile(first, true)}
      {renderStack(second, third)}
    </View>
  ) : (
    <View style={styles.row}>
      {renderStack(first, second)}
      {renderTile(third, true)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP},
  stack: {gap: TILE_GAP},
});

export default MosaicRow;
