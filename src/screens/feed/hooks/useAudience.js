import {useMemo} from 'react';
import {partitionAudience} from '../../../domain/feed/posts';
import {useMembers} from '../../../hooks/useMembers';
import {useRecords} from '../../../hooks/useRecords';

/** Returns the `{acknowledged, pending}` members. Only an admin's phone holds everyone's acknowledgements. */
export const useAudience = announcement => {
  const members = useMembers();
  const acknowledgements = useRecords('acknowledgement', announcement.id);
  return useMemo(
    () => partitionAudience(announcement, acknowledgements, members),
    [announcement, acknowledgements, members],
  );
};
