import {and, eq, sql} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {keyGrants} from '../../db/schema/keys.js';
import {memberships, orgs, teamMembers} from '../../db/schema/orgs.js';
import {listGrants, listScopeKeys} from '../keys/grants.js';
import {requireMember} from './access.js';

const getStatus = org => {
  if (org.disconnectReason) {
    return 'disconnected';
  }
  return org.isPaused ? 'paused' : 'active';
};

const serializeSummary = ({org, role, memberCount}) => ({
  id: org.id,
  name: org.name,
  ownerId: org.ownerId,
  plan: org.plan,
  status: getStatus(org),
  disconnectReason: org.disconnectReason,
  role,
  memberCount,
  createdAt: org.createdAt,
});

export const listOrgs = async ({db}, userId) => {
  const rows = await db
    .select({
      org: orgs,
      role: memberships.role,
      memberCount: sql`(select count(*)::int from ${memberships} m where m.org_id = ${orgs.id} and m.status = 'active')`,
    })
    .from(memberships)
    .innerJoin(orgs, eq(orgs.id, memberships.orgId))
    .where(
      and(eq(memberships.userId, userId), eq(memberships.status, 'active')),
    )
    .orderBy(memberships.joinedAt);
  return rows.map(serializeSummary);
};

/** Selects the snapshot's entries for the members that match the optional `condition`. */
export const selectMembers = (db, orgId, condition) =>
  db
    .select({
      userId: memberships.userId,
      displayName: users.displayName,
      email: sql`case when ${memberships.status} = 'active' then ${users.email} end`,
      role: memberships.role,
      status: memberships.status,
      hasKeys: sql`${keyGrants.keyId} is not null`,
      teamIds: sql`array_remove(array_agg(${teamMembers.teamId} order by ${teamMembers.teamId}), null)`,
      // Formatted here, because parsing and serializing a Date per member is slow.
      joinedAt: sql`to_char(${memberships.joinedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    // The id of an organisation's first key is the organisation's id.
    .leftJoin(
      keyGrants,
      and(eq(keyGrants.userId, memberships.userId), eq(keyGrants.keyId, orgId)),
    )
    .leftJoin(
      teamMembers,
      and(
        eq(teamMembers.orgId, orgId),
        eq(teamMembers.userId, memberships.userId),
      ),
    )
    .where(and(eq(memberships.orgId, orgId), condition))
    .groupBy(memberships.orgId, memberships.userId, users.id, keyGrants.keyId)
    .orderBy(memberships.joinedAt, memberships.userId);

const readSnapshot = async (db, orgId, userId) => {
  const {org, member} = await requireMember(db, orgId, userId);
  const members = await selectMembers(db, orgId);
  const grants = await listGrants(db, orgId, userId);
  const grantedKeyIds = new Set(grants.map(grant => grant.keyId));
  const orgKeys = await listScopeKeys(db, orgId, orgId);
  const snapshot = {
    ...serializeSummary({
      org,
      role: member.role,
      memberCount: members.filter(({status}) => status === 'active').length,
    }),
    isPaused: org.isPaused,
    isDriveFull: org.isDriveFull,
    driveFolderId: org.ownerId === userId ? org.driveFolderId : null,
    historyRetentionDays: org.historyRetentionDays,
    sequence: org.sequence,
    accessVersion: member.accessVersion,
    needsInvite: orgKeys.some(key => !grantedKeyIds.has(key.id)),
    members,
    keyGrants: grants,
  };
  return {org, snapshot};
};

export const getSnapshot = async ({db, orgStorage}, orgId, userId) => {
  const {org, snapshot} = await db.transaction(
    transaction => readSnapshot(transaction, orgId, userId),
    {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    },
  );
  orgStorage.monitorFolder(org);
  return snapshot;
};
