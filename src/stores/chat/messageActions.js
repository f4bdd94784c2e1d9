import {deleteOrDiscardRecord, toggleReaction} from '../records/actions';

/** Writes to conversations. Each resolves once it is in the outbox, so each works offline. */
export const createMessageActions = (org, relay) => ({
  /** `data` is `{body, media?, replyToId?}`. Resolves to the message's id. */
  sendMessage: (conversationId, data) =>
    org.records.saveRecord({type: 'message', parentId: conversationId, data}),

  editMessage: ({id, data}, body) =>
    org.records.saveRecord({type: 'message', id, data: {...data, body}}),

  deleteMessage: id => deleteOrDiscardRecord(org, id),

  toggleReaction: async (message, emoji) => {
    // The server accepts a reaction only to a committed message.
    await relay.waitUntilSettled(message.id);
    await toggleReaction(org, message, emoji);
  },
});
