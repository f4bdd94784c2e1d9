import {and, eq, inArray, isNull, not, notExists} from 'drizzle-orm';
import {participants} from '../../db/schema/chat.js';
import {keyGrants, keys} from '../../db/schema/keys.js';
import {updateTeamConversation} from './teamConversations.js';

const matchUserParticipants = (org, userId) =>
  and(eq(participants.userId, userId), eq(participants.orgId, org.id));

const retireConversationKeys = ({db, org}, {userId}) =>
  db
    .update(keys)
    .set({isRetired: true})
    .where(
      and(
        eq(keys.orgId, org.id),
        not(keys.isRetired),
        inArray(
          keys.scopeId,
          db
            .select({id: participants.conversationId})
            .from(participants)
            .where(matchUserParticipants(org, userId)),
        ),
      ),
    );

/** A returning member has lost their grants, so the messages that they can no longer decrypt are not listed. */
const hideUnreadableMessages = ({db, org}, userId) => {
  const conversationGrants = db
    .select({keyId: keys.id})
    .from(keyGrants)
    .innerJoin(keys, eq(keys.id, keyGrants.keyId))
    .where(
      and(
        eq(keyGrants.userId, userId),
        eq(keys.scopeId, participants.conversationId),
      ),
    );
  return db
    .update(participants)
    .set({joinedSequence: org.sequence})
    .where(
      and(matchUserParticipants(org, userId), notExists(conversationGrants)),
    );
};

export const chatHooks = {
  onIdentityReset: retireConversationKeys,
  onMemberJoined: async (transaction, {userId}) => {
    await retireConversationKeys(transaction, {userId});
    await hideUnreadableMessages(transaction, userId);
  },
  // Direct conversations stay, so that the other member keeps their messages.
  onMemberRemoved: async (transaction, {userId}) => {
    await retireConversationKeys(transaction, {userId});
    await transaction.db
      .delete(participants)
      .where(
        and(
          matchUserParticipants(transaction.org, userId),
          isNull(participants.peerId),
        ),
      );
  },
  onTeamMembersChanged: (transaction, {teamId}) =>
    updateTeamConversation(transaction, teamId),
};
