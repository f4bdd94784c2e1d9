import {createExpiringStore} from './expiringStore';

const SEND_INTERVAL_MS = 3000;
const INDICATOR_TIMEOUT_MS = 5000;

const buildItemId = (conversationId, userId) => `${conversationId}:${userId}`;

/** Who is typing: items are `{conversationId, userId}`. */
export const createTypingStore = org => {
  const typingMembers = createExpiringStore(org, INDICATOR_TIMEOUT_MS);
  const sentAtMsByConversationId = new Map();

  org.subscribeToPush('conversation.typing', ({conversationId, userId}) =>
    typingMembers.addItem({
      id: buildItemId(conversationId, userId),
      conversationId,
      userId,
    }),
  );
  org.subscribeToPush('message.send', ({conversationId, authorId}) =>
    typingMembers.removeItem(buildItemId(conversationId, authorId)),
  );

  return {
    store: typingMembers.store,
    /** Call on every keystroke; it is throttled. Nothing is sent before the conversation exists. */
    notifyTyping: conversationId => {
      const sentAtMs = sentAtMsByConversationId.get(conversationId) ?? 0;
      if (
        org.chat.getConversation(conversationId) &&
        Date.now() - sentAtMs >= SEND_INTERVAL_MS
      ) {
        sentAtMsByConversationId.set(conversationId, Date.now());
        org.client.realtime.sendEvent('conversation.typing', {
          orgId: org.orgId,
          conversationId,
        });
      }
    },
  };
};
