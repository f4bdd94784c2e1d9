import {buildSeasonTable, getSeasonStart} from '../season';

const buildResult = scoresByUserId => ({
  teams: Object.entries(scoresByUserId).map(([id, score]) => ({
    id,
    score,
    memberIds: [id],
  })),
});

describe('buildSeasonTable', () => {
  it('totals podium ranks, shared ones included', () => {
    const results = [
      buildResult({a: 9, b: 7, c: 7, d: 1}),
      buildResult({b: 9, d: 7, a: 5}),
    ];

    expect(buildSeasonTable(results, ['a', 'b', 'c', 'd'])).toEqual([
      {id: 'b', rank: 1, score: 5, medalCounts: [1, 1, 0]},
      {id: 'a', rank: 2, score: 4, medalCounts: [1, 0, 1]},
      {id: 'c', rank: 3, score: 2, medalCounts: [0, 1, 0]},
      {id: 'd', rank: 3, score: 2, medalCounts: [0, 1, 0]},
    ]);
  });

  it('omits a former member', () => {
    expect(buildSeasonTable([buildResult({former: 9})], ['a'])).toEqual([]);
  });

  it('omits a team that scored nothing', () => {
    expect(buildSeasonTable([buildResult({a: 0})], ['a'])).toEqual([]);
  });
});

describe('getSeasonStart', () => {
  it('returns the start of the month eleven months ago', () => {
    expect(getSeasonStart(Date.parse('2027-01-09T10:00Z'))).toBe(
      '2026-02-01T00:00:00.000Z',
    );
  });
});
