import {and, eq, inArray, notInArray, sql} from 'drizzle-orm';
import {conversations, participants} from '../../db/schema/chat.js';
import {memberships, teamMembers} from '../../db/schema/orgs.js';
import {deleteScopeGrants, retireKey} from '../keys/grants.js';
import {deriveTeamConversationId} from './conversationIds.js';

const listUserIds = rows => rows.map(row => row.userId);

/** Returns the number of participants added. They read only what is written from now on. */
const addParticipants = async ({db, org}, conversation, userIds) => {
  if (userIds.length === 0) {
    return 0;
  }
  await db.insert(conversations).values(conversation).onConflictDoNothing();
  const {rowCount} = await db
    .insert(participants)
    .values(
      userIds.map(userId => ({
        conversationId: conversation.id,
        orgId: org.id,
        userId,
        joinedSequence: org.sequence,
      })),
    )
    .onConflictDoNothing();
  return rowCount;
};

/** Returns the number of participants removed. Their new `accessVersion` makes their phones drop the messages. */
const removeParticipants = async (
  transaction,
  conversationId,
  retainedUserIds,
) => {
  const {db, org} = transaction;
  const userIds = listUserIds(
    await db
      .delete(participants)
      .where(
        and(
          eq(participants.conversationId, conversationId),
          notInArray(participants.userId, retainedUserIds),
        ),
      )
      .returning(),
  );
  await deleteScopeGrants(transaction, conversationId, userIds);
  await db
    .update(memberships)
    .set({accessVersion: sql`${memberships.accessVersion} + 1`})
    .where(
      and(eq(memberships.orgId, org.id), inArray(memberships.userId, userIds)),
    );
  return userIds.length;
};

/** Makes the participants of the team's conversation equal to the team's members. */
export const updateTeamConversation = async (transaction, teamId) => {
  const {db, org} = transaction;
  const id = deriveTeamConversationId(org.id, teamId);
  const memberIds = listUserIds(
    await db
      .select()
      .from(teamMembers)
      .where(
        and(eq(teamMembers.orgId, org.id), eq(teamMembers.teamId, teamId)),
      ),
  );
  const removedCount = await removeParticipants(transaction, id, memberIds);
  const addedCount = await addParticipants(
    transaction,
    {id, orgId: org.id, teamId},
    memberIds,
  );
  if (removedCount + addedCount > 0) {
    await retireKey(transaction, id);
  }
};
