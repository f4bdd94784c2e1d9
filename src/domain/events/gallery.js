import chunk from 'lodash/chunk';

export const MOSAIC_COLUMN_COUNT = 3;

const MOSAIC_LAYOUTS = ['largeFirst', 'uniform', 'largeLast', 'uniform'];

const PREDICATE_BY_FILTER = {
  all: () => true,
  photos: item => item.data.media.kind === 'photo',
  videos: item => item.data.media.kind === 'video',
  own: (item, userId) => item.authorId === userId,
};

export const GALLERY_FILTERS = Object.keys(PREDICATE_BY_FILTER);

export const filterGalleryItems = (items, filter, userId) =>
  items.filter(item => PREDICATE_BY_FILTER[filter](item, userId));

export const listFailedUploads = items =>
  items.filter(item => item.syncState === 'failed' && !item.isDeletionFailed);

export const summarizeGallery = items => ({
  itemCount: items.length,
  contributorCount: new Set(items.map(item => item.authorId)).size,
});

/** Splits `items` into `{layout, items}` rows. An incomplete row is uniform, so that it leaves no hole. */
export const buildMosaicRows = items =>
  chunk(items, MOSAIC_COLUMN_COUNT).map((rowItems, rowIndex) => ({
    items: rowItems,
    layout:
      rowItems.length === MOSAIC_COLUMN_COUNT
        ? MOSAIC_LAYOUTS[rowIndex % MOSAIC_LAYOUTS.length]
        : 'uniform',
  }));

/**
 * What remains of `initialItems`, followed by the older `items` loaded since. Newer ones are omitted,
 * because inserting them would put a different item at the viewer's index.
 */
export const selectViewerItems = (items, initialItems) => {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const olderItems = items.filter(
    item => item.createdSequence < initialItems.at(-1)?.createdSequence,
  );
  const ids = new Set([...initialItems, ...olderItems].map(item => item.id));
  return [...ids].flatMap(id => itemsById.get(id) ?? []);
};
