import {findOwnRecord} from '../stores/records/selectors';
import {useOrg} from './useOrg';
import {useRecordSelector} from './useRecords';

export const useOwnRecord = (type, parentId) => {
  const org = useOrg();
  return useRecordSelector(() => findOwnRecord(org, type, parentId));
};
