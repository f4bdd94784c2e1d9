import {z} from 'zod';
import {isCommitted} from '../syncState';

const EDIT_WINDOW_MS = 15 * 60_000;
// In UTF-16 code units: about four plain emoji.
const MAX_LARGE_EMOJI_LENGTH = 8;

// The emoji pattern also matches the bases of keycap sequences: digits, # and *.
const largeEmojiSchema = z.emoji().regex(/^[^\d#*]+$/);

/** Returns `sending`, `sent`, `delivered`, `read` or `failed` for one of the user's own messages. */
export const getDeliveryStatus = (message, conversation) => {
  if (message.syncState !== 'synced') {
    return message.syncState === 'failed' ? 'failed' : 'sending';
  }
  if (message.createdSequence <= conversation.peerReadSequence) {
    return 'read';
  }
  return message.createdSequence <= conversation.peerDeliveredSequence
    ? 'delivered'
    : 'sent';
};

/** Whether the user may edit or delete `message`. The window starts when the server commits it. */
export const canModifyMessage = (message, userId, nowMs) =>
  message.authorId === userId &&
  (!isCommitted(message) ||
    nowMs - Date.parse(message.createdAt) <= EDIT_WINDOW_MS);

/**
 * Returns which of `reply`, `copy`, `edit`, `delete` and `report` apply to `message`. `isReadOnly` describes
 * the conversation and `canWrite` the organisation: a blocked conversation still allows a deletion.
 */
export const listMessageActions = (
  message,
  {userId, nowMs, isReadOnly, canWrite},
) => {
  const canModify = canModifyMessage(message, userId, nowMs);
  return [
    !isReadOnly && message.syncState !== 'failed' && 'reply',
    message.data.body !== '' && 'copy',
    canModify && !isReadOnly && 'edit',
    canModify && canWrite && 'delete',
    message.authorId !== userId && 'report',
  ].filter(Boolean);
};

/** `draft` may be undefined. Whitespace and a reply target alone are not content. */
export const hasDraftContent = draft =>
  Boolean(draft?.body.trim()) || draft?.media.length > 0;

export const isEmojiOnly = body =>
  body.length <= MAX_LARGE_EMOJI_LENGTH &&
  largeEmojiSchema.safeParse(body).success;

/**
 * Adds `relayedMessages` to `messages`; both are oldest first. Relayed messages have no sequence yet, so they
 * follow the committed ones and the user's own messages that were queued before they arrived.
 */
export const mergeRelayedMessages = (messages, relayedMessages) => {
  if (relayedMessages.length === 0) {
    return messages;
  }
  const isLater = message =>
    !isCommitted(message) && message.createdAt > relayedMessages[0].createdAt;
  const ids = new Set(messages.map(message => message.id));
  return [
    ...messages.filter(message => !isLater(message)),
    ...relayedMessages.filter(message => !ids.has(message.id)),
    ...messages.filter(isLater),
  ];
};
