import {useMemo} from 'react';
import {createSearchMatcher} from '../../../domain/search';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';

/** The other members whose name matches `searchText`. */
export const useMemberSearch = searchText => {
  const {userId} = useOrg();
  const members = useMembers();
  return useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    return members.filter(
      member => member.userId !== userId && matchesSearch(member.name),
    );
  }, [members, searchText, userId]);
};
