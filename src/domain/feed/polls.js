import {normalizeName} from '../names';

/** Returns the index of the first option that repeats an earlier one, or -1. */
export const findDuplicateOptionIndex = options =>
  options
    .map(option => normalizeName(option).toLowerCase())
    .findIndex(
      (option, index, all) => option !== '' && all.indexOf(option) < index,
    );

/** Counts the `votes` records of current `members`. Returns `{voterCount, percentages}`, one percentage per option. */
export const tallyVotes = (options, votes, members) => {
  const memberIds = new Set(members.map(member => member.userId));
  const counts = options.map(
    (_, index) =>
      votes.filter(
        vote => vote.data.optionIndex === index && memberIds.has(vote.authorId),
      ).length,
  );
  const voterCount = counts.reduce((sum, count) => sum + count, 0);
  return {
    voterCount,
    percentages: counts.map(count =>
      count === 0 ? 0 : Math.round((100 * count) / voterCount),
    ),
  };
};
