import sumBy from 'lodash/sumBy';

export const LIKE_EMOJI = '❤️';
const QUICK_EMOJI = [LIKE_EMOJI, '😂', '👍', '🎉', '😮', '🙏'];

/** Any other `selectedEmoji` replaces the last one, so that it can be seen and removed. */
export const listQuickEmoji = selectedEmoji =>
  !selectedEmoji || QUICK_EMOJI.includes(selectedEmoji)
    ? QUICK_EMOJI
    : [...QUICK_EMOJI.slice(0, -1), selectedEmoji];

/** Returns `{emoji, count, isOwn}` per emoji of the `reactions` records, most used first. */
export const groupReactions = (reactions, userId) => {
  const groupsByEmoji = new Map();
  for (const {authorId, data} of reactions) {
    const group = groupsByEmoji.get(data.emoji);
    groupsByEmoji.set(data.emoji, {
      emoji: data.emoji,
      count: (group?.count ?? 0) + 1,
      isOwn: Boolean(group?.isOwn) || authorId === userId,
    });
  }
  return [...groupsByEmoji.values()].sort(
    (first, second) => second.count - first.count,
  );
};

/**
 * Selects at most `maxCount` groups: Like first, even when unused, then the most used, always with the
 * member's own. `hiddenCount` is the number of reactions in the remaining groups.
 */
export const summarizeReactions = (groups, maxCount) => {
  const likeGroup = groups.find(group => group.emoji === LIKE_EMOJI);
  const otherGroups = groups.filter(group => group !== likeGroup);
  const hiddenGroups = [...otherGroups]
    .sort((first, second) => Number(second.isOwn) - Number(first.isOwn))
    .slice(maxCount - 1);
  return {
    visibleGroups: [
      likeGroup ?? {emoji: LIKE_EMOJI, count: 0, isOwn: false},
      ...otherGroups.filter(group => !hiddenGroups.includes(group)),
    ],
    hiddenCount: sumBy(hiddenGroups, 'count'),
  };
};
