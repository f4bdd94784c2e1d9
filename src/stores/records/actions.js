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

/** An unsent record is only dropped from the outbox, so that nobody is notified of it. */
export const deleteOrDiscardRecord = ({records}, id) =>
  records.isRecordUnsent(id)
    ? records.discardRecord(id)
    : records.deleteRecord(id);
