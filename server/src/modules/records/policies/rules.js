import {eq, or, sql} from 'drizzle-orm';
import {records} from '../../../db/schema/records.js';

// Read rules build a SQL condition on `records`. `viewer.userId` and `viewer.isAdmin` are SQL expressions.

export const matchAllMembers = () => sql`true`;

export const matchAnyRule =
  (...rules) =>
  viewer =>
    or(...rules.map(rule => rule(viewer)));

export const matchAuthor = viewer => eq(records.authorId, viewer.userId);

export const matchAuthorOrAdmin = matchAnyRule(
  matchAuthor,
  viewer => viewer.isAdmin,
);

// Write rules take the `write` object that policies/index.js describes.

export const isAuthor = ({member, record}) => record.authorId === member.userId;

export const isAdmin = ({member}) => member.role === 'admin';

export const isAuthorOrAdmin = write => isAuthor(write) || isAdmin(write);

export const isAuthorAndAdmin = write => isAuthor(write) && isAdmin(write);

export const denyAll = () => false;

/** Policy fields of a record that each member may set once on a parent, and change. */
export const ONE_PER_MEMBER_AND_PARENT = {
  canCreate: isAuthor,
  canUpdate: isAuthor,
  canDelete: isAuthor,
  uniqueBy: ['parentId', 'authorId'],
  isLastWriteWins: true,
};
