import {calculatePoints, getSecondsLeft, rankTeams} from '../scoring';

describe('calculatePoints', () => {
  it.each([
    [15, 20, 175],
    [20, 20, 200],
    [0, 20, 100],
    [10, 30, 133],
    [25, 20, 200],
    [-1, 20, 100],
  ])(
    'with %i of %i seconds left returns %i',
    (secondsLeft, timeLimitSec, expected) => {
      expect(
        calculatePoints({isCorrect: true, secondsLeft, timeLimitSec}),
      ).toBe(expected);
    },
  );

  it('returns 0 for a wrong answer', () => {
    expect(
      calculatePoints({isCorrect: false, secondsLeft: 20, timeLimitSec: 20}),
    ).toBe(0);
  });
});

describe('getSecondsLeft', () => {
  it.each([
    [-500, 20],
    [5000, 15],
    [5999, 15],
    [6000, 14],
    [25_000, 0],
  ])('after %i ms of 20 s returns %i', (nowMs, expected) => {
    expect(getSecondsLeft({deadlineMs: 20_000, nowMs, timeLimitSec: 20})).toBe(
      expected,
    );
  });
});

describe('rankTeams', () => {
  it('ranks scores 282, 282, 0 as 1, 1, 3 without changing its input', () => {
    const teams = Object.freeze([
      {id: 'a', score: 0},
      {id: 'b', score: 282},
      {id: 'c', score: 282},
    ]);

    expect(rankTeams(teams)).toEqual([
      {id: 'b', score: 282, rank: 1},
      {id: 'c', score: 282, rank: 1},
      {id: 'a', score: 0, rank: 3},
    ]);
  });

  it('skips rank 3 after a shared rank 2', () => {
    const teams = [5, 9, 7, 7].map((score, id) => ({id, score}));

    expect(rankTeams(teams).map(team => team.rank)).toEqual([1, 2, 2, 4]);
  });
});
