import {clearTeamMembers} from '../../members/teams.js';
import {
  denyAll,
  isAdmin,
  isAuthor,
  isAuthorAndAdmin,
  matchAllMembers,
} from './rules.js';

export const ORG_POLICIES = {
  member_profile: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: isAuthor,
    canDelete: denyAll,
    uniqueBy: ['authorId'],
    isLastWriteWins: true,
  },
  team: {
    readers: matchAllMembers,
    canCreate: isAuthorAndAdmin,
    canUpdate: isAdmin,
    canDelete: isAdmin,
    isLogged: true,
    onDelete: (transaction, {record}) =>
      clearTeamMembers(transaction, record.id),
  },
};
