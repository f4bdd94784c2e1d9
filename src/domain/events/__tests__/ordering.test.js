import {sortActivities} from '../activityOrder';
import {buildMosaicRows, selectViewerItems} from '../gallery';
import {groupGuestIds} from '../guests';

const buildRecords = (...sequences) =>
  sequences.map(sequence => ({id: `id${sequence}`, createdSequence: sequence}));

describe('sortActivities', () => {
  it('puts activities that activityIds omits last, and ignores deleted ids', () => {
    expect(
      sortActivities(buildRecords(1, 2, 3, 4), ['id4', 'id9', 'id2']),
    ).toEqual(buildRecords(4, 2, 1, 3));
  });
});

describe('buildMosaicRows', () => {
  it('alternates the large tile and keeps an incomplete row uniform', () => {
    const rows = buildMosaicRows(Array.from({length: 14}));

    expect(rows.map(row => [row.layout, row.items.length])).toEqual([
      ['largeFirst', 3],
      ['uniform', 3],
      ['largeLast', 3],
      ['uniform', 3],
      ['uniform', 2],
    ]);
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

describe('groupGuestIds', () => {
  it('groups current members only, with those who have not replied', () => {
    const rsvps = ['ada', 'removed'].map(authorId => ({
      authorId,
      data: {response: 'yes'},
    }));

    expect(groupGuestIds(rsvps, [{userId: 'ada'}, {userId: 'ben'}])).toEqual({
      yes: ['ada'],
      maybe: [],
      no: [],
      none: ['ben'],
    });
  });
});
