import {DAY_MS} from '../../../durations.js';
import {createInvalidRequestError} from '../../../errors.js';
import {addHistoryEntry} from '../../history/entries.js';
import {findMember} from '../../orgs/access.js';
import {isAdmin} from './rules.js';

export const hasParentAuthor = ({record, parent}) =>
  record.authorId === parent.authorId;

export const isAdminForParentAuthor = write =>
  isAdmin(write) && hasParentAuthor(write);

export const isAdminForActiveMember = async write =>
  isAdmin(write) &&
  Boolean(await findMember(write.db, write.org.id, write.record.authorId));

export const assertCalendarDate = ({effectiveAt}) => {
  if (effectiveAt.getTime() % DAY_MS !== 0) {
    throw createInvalidRequestError(
      `effectiveAt must be midnight UTC, received ${effectiveAt.toISOString()}`,
    );
  }
};

export const logWorkChange = (
  transaction,
  {member, record},
  {details, ...entry},
) =>
  addHistoryEntry(transaction, {
    ...entry,
    actorId: member.userId,
    details: {
      ...details,
      authorId: record.authorId,
      userIds: [record.authorId],
    },
  });
