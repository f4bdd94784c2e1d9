import {sql} from 'drizzle-orm';
import {records} from '../../../db/schema/records.js';
import {matchConversationReaders} from './chat.js';
import {
  ONE_PER_MEMBER_AND_PARENT,
  denyAll,
  isAdmin,
  isAuthor,
  isAuthorAndAdmin,
  isAuthorOrAdmin,
  matchAllMembers,
  matchAuthorOrAdmin,
} from './rules.js';

const MODERATED_CONTENT = {
  readers: matchAllMembers,
  canCreate: isAuthor,
  canUpdate: isAuthor,
  canDelete: isAuthorOrAdmin,
};

export const FEED_POLICIES = {
  post: MODERATED_CONTENT,
  comment: {...MODERATED_CONTENT, parentTypes: ['post']},
  reaction: {
    ...ONE_PER_MEMBER_AND_PARENT,
    parentTypes: ['post', 'comment', 'message'],
    readers: viewer =>
      sql`(${records.scopeId} = ${records.orgId} or ${matchConversationReaders(viewer)})`,
  },
  poll_vote: {
    ...ONE_PER_MEMBER_AND_PARENT,
    parentTypes: ['post'],
    readers: matchAllMembers,
  },
  announcement: {
    parentTypes: ['post'],
    readers: matchAllMembers,
    canCreate: isAuthorAndAdmin,
    canUpdate: denyAll,
    canDelete: isAdmin,
    isLogged: true,
  },
  acknowledgement: {
    ...ONE_PER_MEMBER_AND_PARENT,
    parentTypes: ['announcement'],
    readers: matchAuthorOrAdmin,
  },
};
