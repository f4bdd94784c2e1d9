import {DateTime} from 'luxon';

const MAX_GROUP_GAP_MS = 5 * 60_000;

export const UNREAD_DIVIDER_ID = 'unread';

// A group shows its time and ticks on its last message, and one without content has no ticks.
const canGroup = (previous, item) =>
  previous?.kind === 'message' &&
  previous.message.authorId === item.message.authorId &&
  item.timeMs - previous.timeMs <= MAX_GROUP_GAP_MS &&
  Boolean(previous.message.data) === Boolean(item.message.data) &&
  previous.message.syncState !== 'failed' &&
  item.message.syncState !== 'failed';

/**
 * Returns the rows of a conversation, oldest first: `{id, kind, timeMs}`, where `kind` is `day`, `unread`,
 * `keyChange` (with `userId`) or `message` (with `message`, `isFirstInGroup` and `isLastInGroup`).
 * `messages` keep their order. `unread` is `{firstSequence, count}`; `keyChanges` are `{userId, timeMs}`, oldest first.
 */
export const buildTimeline = (messages, {unread, keyChanges = []} = {}) => {
  const items = [];
  const remainingKeyChanges = [...keyChanges];
  let dayEndMs = -Infinity;

  const appendItem = item => {
    if (item.timeMs > dayEndMs) {
      dayEndMs = DateTime.fromMillis(item.timeMs).endOf('day').toMillis();
      items.push({id: `day:${dayEndMs}`, kind: 'day', timeMs: item.timeMs});
    }
    const previous = items.at(-1);
    if (item.kind === 'message' && canGroup(previous, item)) {
      previous.isLastInGroup = false;
      item.isFirstInGroup = false;
    }
    items.push(item);
  };

  const appendKeyChanges = untilMs => {
    while (remainingKeyChanges[0]?.timeMs <= untilMs) {
      const change = remainingKeyChanges.shift();
      appendItem({...change, id: `key:${change.userId}`, kind: 'keyChange'});
    }
  };

  for (const message of messages) {
    const timeMs = Date.parse(message.createdAt);
    appendKeyChanges(timeMs);
    if (unread && message.createdSequence === unread.firstSequence) {
      const {count} = unread;
      appendItem({id: UNREAD_DIVIDER_ID, kind: 'unread', timeMs, count});
    }
    appendItem({
      id: message.id,
      kind: 'message',
      timeMs,
      message,
      isFirstInGroup: true,
      isLastInGroup: true,
    });
  }
  appendKeyChanges(Infinity);
  return items;
};
