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
