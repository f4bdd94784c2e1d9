import {and, eq, not, notInArray} from 'drizzle-orm';
import {teamMembers} from '../../db/schema/orgs.js';
import {records} from '../../db/schema/records.js';
import {createNotFoundError} from '../../errors.js';
import {addHistoryEntry} from '../history/entries.js';
import {runHooks} from '../hooks.js';
import {listMemberIds, requireAdmin} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';

const listUserIds = rows => rows.map(row => row.userId);

const insertTeamMembers = ({db, org}, teamId, userIds) =>
  userIds.length === 0
    ? []
    : db
        .insert(teamMembers)
        .values(userIds.map(userId => ({orgId: org.id, teamId, userId})))
        .onConflictDoNothing()
        .returning();

const deleteTeamMembers = ({db, org}, teamId, retainedUserIds) =>
  db
    .delete(teamMembers)
    .where(
      and(
        eq(teamMembers.orgId, org.id),
        eq(teamMembers.teamId, teamId),
        notInArray(teamMembers.userId, retainedUserIds),
      ),
    )
    .returning();

const publishTeamChange = async (transaction, teamId) => {
  await runHooks('onTeamMembersChanged', transaction, {teamId});
  transaction.notifyOrgChanged();
};

const assertTeamExists = async ({db, org}, teamId) => {
  const teamCount = await db.$count(
    records,
    and(
      eq(records.id, teamId),
      eq(records.orgId, org.id),
      eq(records.type, 'team'),
      not(records.isDeleted),
    ),
  );
  if (teamCount === 0) {
    throw createNotFoundError('teamId', teamId);
  }
};

const assertActiveMembers = async ({db, org}, userIds) => {
  const memberIds = new Set(await listMemberIds(db, org.id));
  const unknownId = userIds.find(userId => !memberIds.has(userId));
  if (unknownId) {
    throw createNotFoundError('userId', unknownId);
  }
};

/** Runs in the transaction that deletes the team's record. */
export const clearTeamMembers = async (transaction, teamId) => {
  await deleteTeamMembers(transaction, teamId, []);
  await publishTeamChange(transaction, teamId);
};

export const setTeamMembers = (context, {orgId, teamId}, actorId, userIds) =>
  runOrgTransaction(context, orgId, async transaction => {
    await requireAdmin(transaction.db, orgId, actorId);
    await assertTeamExists(transaction, teamId);
    await assertActiveMembers(transaction, userIds);
    const removedUserIds = listUserIds(
      await deleteTeamMembers(transaction, teamId, userIds),
    );
    const addedUserIds = listUserIds(
      await insertTeamMembers(transaction, teamId, userIds),
    );
    const changes = [
      ['team.members_removed', removedUserIds],
      ['team.members_added', addedUserIds],
    ].filter(([, changedUserIds]) => changedUserIds.length > 0);
    for (const [action, changedUserIds] of changes) {
      await addHistoryEntry(transaction, {
        actorId,
        action,
        targetRef: teamId,
        details: {userIds: changedUserIds},
      });
    }
    if (changes.length > 0) {
      await publishTeamChange(transaction, teamId);
    }
  });
