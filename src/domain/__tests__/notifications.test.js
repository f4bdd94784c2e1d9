import {MAX_INBOX_SIZE, mergeEntries, shouldShowBanner} from '../notifications';

const buildEntry = (recordId, timeMs) => ({
  recordId,
  at: new Date(timeMs).toISOString(),
});

describe('mergeEntries', () => {
  it('evicts the oldest entry from a full inbox', () => {
    const entries = Array.from({length: MAX_INBOX_SIZE}, (_, index) =>
      buildEntry(`record-${index}`, index),
    );

    const merged = mergeEntries(entries, [buildEntry('newest', 1000)]);

    expect(merged).toHaveLength(MAX_INBOX_SIZE);
    expect(merged[0].recordId).toBe('newest');
    expect(merged.at(-1).recordId).toBe('record-1');
  });

  it("replaces a record's earlier entry", () => {
    const update = buildEntry('event', 2);

    expect(mergeEntries([buildEntry('event', 1)], [update])).toEqual([update]);
  });
});

describe('shouldShowBanner', () => {
  const route = {name: 'PostDetail', params: {postId: 'a'}};

  it.each([
    ['comment', {name: 'PostDetail', params: {postId: 'a', extra: 1}}, false],
    ['comment', {name: 'PostDetail', params: {postId: 'b'}}, true],
    ['comment', {name: 'Feed'}, true],
    ['comment', {name: 'LiveGame'}, false],
    ['post', {name: 'Feed'}, false],
    ['post', {name: 'Chats'}, true],
  ])('for a %s on %j is %s', (recordType, currentRoute, expected) => {
    expect(shouldShowBanner({recordType, route}, currentRoute)).toBe(expected);
  });

  it('recognises an open tab from its nested route', () => {
    const entry = {route: {name: 'Home', params: {screen: 'Work'}}};

    expect(shouldShowBanner(entry, {name: 'Work'})).toBe(false);
  });
});
