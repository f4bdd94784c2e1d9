import {tallyVotes} from '../polls';

const OPTIONS = ['Tea', 'Coffee'];
const MEMBERS = ['ada', 'ben', 'cy'].map(userId => ({userId}));

const buildVotes = optionIndexByUserId =>
  Object.entries(optionIndexByUserId).map(([authorId, optionIndex]) => ({
    authorId,
    data: {optionIndex},
  }));

it('gives each option its percentage of the votes', () => {
  expect(
    tallyVotes(OPTIONS, buildVotes({ada: 0, ben: 1, cy: 1}), MEMBERS),
  ).toEqual({
    voterCount: 3,
    percentages: [33, 67],
  });
});

it.each([
  ['of a removed member', {removed: 0}],
  ['for an option that the poll lacks', {ada: 5}],
])('ignores a vote %s', (_, optionIndexByUserId) => {
  expect(tallyVotes(OPTIONS, buildVotes(optionIndexByUserId), MEMBERS)).toEqual(
    {
      voterCount: 0,
      percentages: [0, 0],
    },
  );
});
