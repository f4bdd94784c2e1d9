import {sql} from 'drizzle-orm';
import {records} from '../../../db/schema/records.js';

// Read rules build a SQL condition on `records`. `viewer.userId` and `viewer.isAdmin` are SQL expressions.

export const matchAllMembers = () => sql`true`;

export const matchAuthorOrAdmin = viewer =>
  sql`(${records.authorId} = ${viewer.userId} or ${viewer.isAdmin})`;

// Write rules take the `write` object that policies/index.js describes.

export const isAuthor = ({member, record}) => record.authorId === member.userId;

export const isAdmin = ({member}) => member.role === 'admin';

export const isAuthorOrAdmin = write => isAuthor(write) || isAdmin(write);

export const isAuthorAndAdmin = write => isAuthor(write) && isAdmin(write);

export const denyAll = () => false;
