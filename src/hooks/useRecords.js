import {useStore} from 'zustand';
import {useOrg} from './useOrg';

/** Re-renders when the result of `selector(records)` changes identity. */
export const useRecordSelector = selector => {
  const {records} = useOrg();
  return useStore(records.store, () => selector(records));
};

export const useRecord = id =>
  useRecordSelector(records => {
    const record = records.getRecord(id);
    return record?.data ? record : undefined;
  });

/** The readable records of `type` on this phone, oldest first. It fetches nothing; `useRecordQuery` does. */
export const useRecords = (type, parentId) =>
  useRecordSelector(records => records.listRecords(type, parentId));
