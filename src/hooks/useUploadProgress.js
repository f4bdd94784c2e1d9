import {useStore} from 'zustand';
import {useOrg} from './useOrg';

/** The uploaded fraction, 0 to 1, of a pending record's media. Null before the upload starts and once it is not pending. */
export const useUploadProgress = recordId => {
  const {records} = useOrg();
  return useStore(records.store, state =>
    records.getRecord(recordId)?.syncState === 'pending'
      ? (state.uploadProgressById[recordId] ?? null)
      : null,
  );
};
