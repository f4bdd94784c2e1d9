import {matchesQuery} from '../../services/sync/recordQuery';

// The child types without which a record would be shown with the wrong times or status.
const MODIFYING_CHILD_TYPES = {
  attendance: ['attendance_correction'],
  leave_request: ['leave_decision', 'leave_cancellation'],
};

/** The user's record of a type that allows one per member and parent. */
export const findOwnRecord = ({records, userId}, type, parentId) =>
  records
    .listRecords(type, parentId)
    .find(record => record.authorId === userId);

/** The records on this phone that the result of `query` lacks because they cannot be read. */
export const selectUnreadableRecords = (records, query) =>
  [query.type, ...(MODIFYING_CHILD_TYPES[query.type] ?? [])]
    .flatMap(type => records.listUnreadableRecords(type))
    .filter(record => {
      const queriedRecord =
        record.type === query.type
          ? record
          : (records.getRecord(record.parentId) ?? record);
      return (
        matchesQuery(queriedRecord, query) &&
        (!query.parentId || queriedRecord.parentId === query.parentId)
      );
    });
