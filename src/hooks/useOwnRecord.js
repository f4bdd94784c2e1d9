import {useOrg} from './useOrg';
import {useRecordSelector} from './useRecords';

/** The member's record of a type that allows one per member and parent. */
export const useOwnRecord = (type, parentId) => {
  const {userId} = useOrg();
  return useRecordSelector(records =>
    records
      .listRecords(type, parentId)
      .find(record => record.authorId === userId),
  );
};
