import {useRecordSelector} from '../../../hooks/useRecords';

/** The newest announcement on the phone, whose parent is the pinned post. */
export const useAnnouncement = () =>
  useRecordSelector(records => records.listRecords('announcement').at(-1));
