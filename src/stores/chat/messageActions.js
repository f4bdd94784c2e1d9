/** Writes to conversations. Each resolves once it is in the outbox, so each works offline. */
export const createMessageActions = ({userId, records}, relay) => {
  const findOwnReaction = messageId =>
    records
      .listRecords('reaction', messageId)
      .find(reaction => reaction.authorId === userId);

  return {
    findOwnReaction,

    /** `data` is `{body, media?, replyToId?}`. Resolves to the message's id. */
    sendMessage: (conversationId, data) =>
      records.saveRecord({type: 'message', parentId: conversationId, data}),

    editMessage: ({id, data}, body) =>
      records.saveRecord({type: 'message', id, data: {...data, body}}),

    deleteMessage: id =>
      records.isRecordUnsent(id)
        ? records.discardRecord(id)
        : records.deleteRecord(id),

    /** Sets the user's reaction, or removes it when it is already `emoji`. */
    toggleReaction: async ({id, scopeId}, emoji) => {
      // The server accepts a reaction only to a committed message.
      await relay.waitUntilSettled(id);
      const reaction = findOwnReaction(id);
      await (reaction?.data.emoji === emoji
        ? records.deleteRecord(reaction.id)
        : records.saveRecord({
            type: 'reaction',
            parentId: id,
            scopeId,
            data: {emoji},
          }));
    },
  };
};
