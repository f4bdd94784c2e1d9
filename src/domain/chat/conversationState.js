const MAX_UNREAD_COUNT = 100;
const MONOTONIC_FIELDS = [
  'readSequence',
  'peerDeliveredSequence',
  'peerReadSequence',
];

/** Unread messages are a set of sequences, not a count, so a message that arrives by two routes counts once. */
const setUnreadSequences = (conversation, sequences) => ({
  ...conversation,
  unreadSequences: [...new Set(sequences)]
    .filter(sequence => sequence > conversation.readSequence)
    .sort((first, second) => second - first)
    .slice(0, MAX_UNREAD_COUNT),
});

/** Raises the high-water mark `field`. It never decreases. */
export const advanceSequence = (conversation, field, sequence) =>
  setUnreadSequences(
    {...conversation, [field]: Math.max(conversation[field], sequence)},
    conversation.unreadSequences,
  );

/** Accounts for a committed or deleted `message` by another member. */
export const applyIncomingMessage = (conversation, message) =>
  setUnreadSequences(
    conversation,
    message.isDeleted
      ? conversation.unreadSequences.filter(
          sequence => sequence !== message.createdSequence,
        )
      : [...conversation.unreadSequences, message.createdSequence],
  );

/** Returns the server's state as of `listSequence`, plus what the phone has learned or read since. */
export const mergeConversation = (remote, local, listSequence) => {
  if (!local) {
    return remote;
  }
  const highestSequences = Object.fromEntries(
    MONOTONIC_FIELDS.map(field => [
      field,
      Math.max(remote[field], local[field]),
    ]),
  );
  return setUnreadSequences({...remote, ...highestSequences}, [
    ...remote.unreadSequences,
    ...local.unreadSequences.filter(sequence => sequence > listSequence),
  ]);
};

export const countUnreadMessages = conversationsById =>
  Object.values(conversationsById)
    .filter(conversation => !conversation.isMuted)
    .reduce((count, {unreadSequences}) => count + unreadSequences.length, 0);
