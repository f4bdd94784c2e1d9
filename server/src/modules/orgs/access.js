import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {memberships, orgs} from '../../db/schema/orgs.js';
import {ApiError, createForbiddenError} from '../../errors.js';

export const matchActiveMembers = orgId =>
  and(eq(memberships.orgId, orgId), eq(memberships.status, 'active'));

export const matchMembership = (orgId, userId) =>
  and(eq(memberships.orgId, orgId), eq(memberships.userId, userId));

export const listMemberIds = async (db, orgId) => {
  const rows = await db
    .select({userId: memberships.userId})
    .from(memberships)
    .where(matchActiveMembers(orgId));
  return rows.map(row => row.userId);
};

export const listOwnedOrgs = (db, userId) =>
  db.select().from(orgs).where(eq(orgs.ownerId, userId));

/** Also the answer for an organisation that does not exist, so that ids cannot be probed. */
export const createNotMemberError = orgId =>
  new ApiError(403, 'not_member', `The user is not a member of orgId ${orgId}`);

export const createDisconnectedError = org =>
  new ApiError(
    409,
    'org_disconnected',
    `orgId ${org.id} is disconnected, reason ${org.disconnectReason}`,
  );

const selectMember = definePreparedQuery('select_member', db =>
  db
    .select({org: orgs, member: memberships})
    .from(memberships)
    .innerJoin(orgs, eq(orgs.id, memberships.orgId))
    .where(
      and(
        matchActiveMembers(sql.placeholder('orgId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    ),
);

/** Returns `{org, member}` for an active member, or undefined. */
export const findMember = async (db, orgId, userId) => {
  const [row] = await selectMember(db, {orgId, userId});
  return row;
};

export const requireMember = async (db, orgId, userId) => {
  const access = await findMember(db, orgId, userId);
  if (!access) {
    throw createNotMemberError(orgId);
  }
  return access;
};

export const requireAdmin = async (db, orgId, userId) => {
  const access = await requireMember(db, orgId, userId);
  if (access.member.role !== 'admin') {
    throw createForbiddenError(
      `role must be admin, received ${access.member.role}`,
    );
  }
  return access;
};

export const assertConnected = org => {
  if (org.disconnectReason) {
    throw createDisconnectedError(org);
  }
};

export const assertNotPaused = ({org, member}) => {
  if (org.isPaused && member.role !== 'admin') {
    throw new ApiError(403, 'org_paused', `orgId ${org.id} is paused`);
  }
};
