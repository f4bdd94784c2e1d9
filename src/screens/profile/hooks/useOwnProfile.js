import {deriveRecordId} from '../../../domain/records';
import {useOrg} from '../../../hooks/useOrg';
import {useRecord} from '../../../hooks/useRecords';

/** The user's `member_profile` record in the open organisation. Undefined until it has loaded. */
export const useOwnProfile = () => {
  const {orgId, userId} = useOrg();
  return useRecord(
    deriveRecordId(orgId, {type: 'member_profile', authorId: userId}),
  );
};
