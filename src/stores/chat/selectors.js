import maxBy from 'lodash/maxBy';

/** The conversation's newest message on this phone, which may be a tombstone. */
export const findLastMessage = (records, conversationId) =>
  maxBy(
    [
      records.listRecords('message', conversationId).at(-1),
      records.listTombstones('message', conversationId).at(-1),
    ],
    'createdSequence',
  );

export const isMessageDeleted = (records, {id, parentId}) =>
  records
    .listTombstones('message', parentId)
    .some(tombstone => tombstone.id === id);

/** The other members who wrote the conversation's messages on this phone, deleted ones included. Most recent first. */
export const listOtherAuthorIds = ({records, userId}, conversationId) => {
  const authorIds = [
    ...records.listRecords('message', conversationId),
    ...records.listTombstones('message', conversationId),
  ]
    .sort((first, second) => second.createdSequence - first.createdSequence)
    .map(message => message.authorId);
  return [...new Set(authorIds)].filter(authorId => authorId !== userId);
};
