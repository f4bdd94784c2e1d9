import {isCommitted} from '../../domain/syncState';
import {findOwnRecord} from './selectors';

/** Sets the user's one reaction to a record, or removes it when it already is `emoji`. */
export const toggleReaction = (org, {id, scopeId}, emoji) => {
  const reaction = findOwnRecord(org, 'reaction', id);
  return reaction?.data.emoji === emoji
    ? org.records.deleteRecord(reaction.id)
    : org.records.saveRecord({
        type: 'reaction',
        parentId: id,
        scopeId,
        data: {emoji},
      });
};

/** True when no attempt to send the record can have reached the server. */
const isUnsent = ({client, records}, record) =>
  !isCommitted(record) &&
  !client.connection.store.getState().hasNetwork &&
  records
    .listOutboxEntries()
    .every(entry => entry.id !== record.id || entry.attemptCount === 0);

/** An unsent record is only dropped from the outbox, so that nobody is notified of it. */
export const deleteOrDiscardRecord = (org, id) => {
  const record = org.records.getRecord(id);
  return record && isUnsent(org, record)
    ? org.records.discardRecord(id)
    : org.records.deleteRecord(id);
};
