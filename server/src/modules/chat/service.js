import {and, eq} from 'drizzle-orm';
import {
  conversations,
  memberBlocks,
  participants,
} from '../../db/schema/chat.js';
import {createInvalidRequestError} from '../../errors.js';
import {assertNotPaused, findMember, requireMember} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {
  createUnavailableError,
  matchParticipant,
  requireParticipant,
} from './access.js';
import {deriveDirectConversationId} from './conversationIds.js';

/** Returns the user's `{org, member}`. */
const requireMemberAndPeer = async (db, {orgId, userId, peerId}) => {
  const access = await requireMember(db, orgId, userId);
  if (peerId === userId) {
    throw createInvalidRequestError(`peerId must differ from userId ${userId}`);
  }
  if (!(await findMember(db, orgId, peerId))) {
    throw createUnavailableError('peerId', peerId);
  }
  return access;
};

const notifyOwnPhones = ({hub}, {orgId, userId}) =>
  hub.sendToUsers([userId], 'conversations.changed', {orgId});

/** Idempotent, and the same for either member. Returns the conversation's id. */
export const createDirectConversation = (context, {orgId, userId, peerId}) =>
  runOrgTransaction(context, orgId, async ({db, org}) => {
    const access = await requireMemberAndPeer(db, {orgId, userId, peerId});
    const [existing] = await db
      .select()
      .from(participants)
      .where(
        and(
          eq(participants.userId, userId),
          eq(participants.orgId, orgId),
          eq(participants.peerId, peerId),
        ),
      );
    if (existing) {
      return existing.conversationId;
    }
    assertNotPaused(access);
    const conversationId = deriveDirectConversationId(context.secrets, orgId, [
      userId,
      peerId,
    ]);
    const columns = {conversationId, orgId, joinedSequence: org.sequence};
    await db.insert(conversations).values({id: conversationId, orgId});
    await db.insert(participants).values([
      {...columns, userId, peerId},
      {...columns, userId: peerId, peerId: userId},
    ]);
    return conversationId;
  });

export const setMuted = async (context, address, isMuted) => {
  await requireParticipant(context.db, address);
  await context.db
    .update(participants)
    .set({isMuted})
    .where(matchParticipant(address));
  notifyOwnPhones(context, address);
};

export const blockMember = async (context, {orgId, userId, peerId}) => {
  await requireMemberAndPeer(context.db, {orgId, userId, peerId});
  await context.db
    .insert(memberBlocks)
    .values({orgId, blockerId: userId, blockedId: peerId})
    .onConflictDoNothing();
  notifyOwnPhones(context, {orgId, userId});
};

export const unblockMember = async (context, {orgId, userId, peerId}) => {
  await requireMember(context.db, orgId, userId);
  await context.db
    .delete(memberBlocks)
    .where(
      and(
        eq(memberBlocks.orgId, orgId),
        eq(memberBlocks.blockerId, userId),
        eq(memberBlocks.blockedId, peerId),
      ),
    );
  notifyOwnPhones(context, {orgId, userId});
};
