import {isAuthor, isAuthorOrAdmin, matchAllMembers} from './rules.js';

export const FEED_POLICIES = {
  post: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: isAuthor,
    canDelete: isAuthorOrAdmin,
  },
};
