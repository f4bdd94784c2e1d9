import {
  buildMosaicRows,
  listFailedUploads,
  selectViewerItems,
} from '../gallery';

const buildRecords = (...sequences) =>
  sequences.map(sequence => ({id: `id${sequence}`, createdSequence: sequence}));

describe('buildMosaicRows', () => {
  const describeRows = itemCount =>
    buildMosaicRows(Array.from({length: itemCount})).map(row => [
      row.layout,
      row.items.length,
    ]);

  it('alternates the large tile', () => {
    expect(describeRows(12)).toEqual([
      ['largeFirst', 3],
      ['uniform', 3],
      ['largeLast', 3],
      ['uniform', 3],
    ]);
  });

  it('keeps an incomplete row uniform', () => {
    expect(describeRows(14).slice(4)).toEqual([['uniform', 2]]);
  });
});

describe('listFailedUploads', () => {
  it('omits pending uploads and failed deletions', () => {
    const upload = {syncState: 'failed'};

    expect(
      listFailedUploads([
        {syncState: 'pending'},
        {syncState: 'failed', isDeletionFailed: true},
        upload,
      ]),
    ).toEqual([upload]);
  });
});

describe('selectViewerItems', () => {
  const initialItems = buildRecords(5, 4);

  it('omits an item added since the viewer opened', () => {
    expect(selectViewerItems(buildRecords(6, 5, 4), initialItems)).toEqual(
      initialItems,
    );
  });

  it('appends an older page', () => {
    expect(selectViewerItems(buildRecords(5, 4, 3), initialItems)).toEqual(
      buildRecords(5, 4, 3),
    );
  });

  it('drops a deleted item', () => {
    expect(selectViewerItems(buildRecords(4), initialItems)).toEqual(
      buildRecords(4),
    );
  });
});
