import {searchEmoji} from '../emoji';
import {groupReactions, listQuickEmoji, summarizeReactions} from '../reactions';
import {FEED_RECORD_TYPES} from '../records/feed';

it("shows Like, the most used emoji and the member's own, and counts the rest", () => {
  const reactions = ['🎉', '🎉', '😂', '😂', '😂', '🍕'].map(
    (emoji, index) => ({
      authorId: `user-${index}`,
      data: {emoji},
    }),
  );

  expect(summarizeReactions(groupReactions(reactions, 'user-5'), 3)).toEqual({
    visibleGroups: [
      {emoji: '❤️', count: 0, isOwn: false},
      {emoji: '😂', count: 3, isOwn: false},
      {emoji: '🍕', count: 1, isOwn: true},
    ],
    hiddenCount: 2,
  });
});

it('offers a selected emoji from the picker among the six quick ones', () => {
  expect(listQuickEmoji('🍕')).toEqual(['❤️', '😂', '👍', '🎉', '😮', '🍕']);
});

it('accepts every emoji that the picker offers as a reaction', () => {
  const rejectedEntries = searchEmoji('').filter(
    entry => !FEED_RECORD_TYPES.reaction.schema.safeParse(entry).success,
  );

  expect(rejectedEntries).toEqual([]);
});
