import {rankTeams} from '../../domain/scoring';
import {formatMargin, formatOwnStanding, formatRound} from '../gameFormatters';
import {initializeI18n} from '..';

beforeAll(() => initializeI18n());

it.each([
  [[1500, 300, 0], 'Your team leads by 1,200'],
  [[300, 300, 0], 'Your team shares the lead'],
  [[100, 300, 100], 'Your team is 2nd, 200 behind Owls'],
  [[0, 300, 175], 'Your team is 3rd, 175 behind Frogs'],
])('describes the first of the scores %j as "%s"', (scores, expected) => {
  const teams = ['fox', 'owl', 'frog'].map((id, index) => ({
    id,
    score: scores[index],
  }));

  expect(formatOwnStanding(rankTeams(teams), 'fox')).toBe(expected);
});

it.each([
  ['flag', 10, 20, '10 questions · 20\u00a0sec\u00a0each'],
  ['baby_photo', 12, null, 'Up to 12 photos'],
  ['custom', 0, 20, 'No questions yet'],
])(
  'describes a %s round of %i questions',
  (template, questionCount, timeLimitSec, expected) => {
    expect(formatRound({template, questionCount, timeLimitSec})).toBe(expected);
  },
);

it('reports a game in which every score is 0', () => {
  expect(formatMargin(['fox', 'owl'].map(id => ({id, score: 0})))).toMatch(
    /^Nobody scored/,
  );
});
