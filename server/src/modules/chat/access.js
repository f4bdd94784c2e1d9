import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {memberBlocks, participants} from '../../db/schema/chat.js';
import {keyGrants} from '../../db/schema/keys.js';
import {memberships} from '../../db/schema/orgs.js';
import {ApiError, createNotFoundError} from '../../errors.js';

const ADDRESS_PLACEHOLDERS = {
  orgId: sql.placeholder('orgId'),
  conversationId: sql.placeholder('conversationId'),
  userId: sql.placeholder('userId'),
};

/** Join condition between `memberships` and `participantTable`, which is `participants` or an alias of it. */
export const matchActiveMembership = participantTable =>
  and(
    eq(memberships.orgId, participantTable.orgId),
    eq(memberships.userId, participantTable.userId),
    eq(memberships.status, 'active'),
  );

export const matchParticipant = ({orgId, conversationId, userId}) =>
  and(
    eq(participants.conversationId, conversationId),
    eq(participants.userId, userId),
    eq(participants.orgId, orgId),
  );

/**
 * SQL condition on `participants`: the conversation belongs to a team, or its peer holds the
 * organisation's keys and neither member blocks the other.
 */
export const matchReachablePeer = () => sql`(
  ${participants.peerId} is null or (
    exists (
      select from ${keyGrants}
      where ${keyGrants.userId} = ${participants.peerId} and ${keyGrants.keyId} = ${participants.orgId}
    ) and not exists (
      select from ${memberBlocks}
      where ${memberBlocks.orgId} = ${participants.orgId}
        and (${memberBlocks.blockerId}, ${memberBlocks.blockedId}) in (
          (${participants.userId}, ${participants.peerId}),
          (${participants.peerId}, ${participants.userId})
        )
    )
  )
)`;

const selectParticipant = definePreparedQuery('select_participant', db =>
  db
    .select({participant: participants})
    .from(participants)
    .innerJoin(memberships, matchActiveMembership(participants))
    .where(matchParticipant(ADDRESS_PLACEHOLDERS)),
);

/** `address` is `{orgId, conversationId, userId}`. Returns the row of an active member, or undefined. */
export const findParticipant = async (db, address) => {
  const [row] = await selectParticipant(db, address);
  return row?.participant;
};

/** Other members' conversations and unknown ids give the same error, so that ids cannot be probed. */
export const requireParticipant = async (db, address) => {
  const participant = await findParticipant(db, address);
  if (!participant) {
    throw createNotFoundError('conversationId', address.conversationId);
  }
  return participant;
};

/** Returns the participants who are active members and match the optional `condition`. */
export const listParticipantIds = async (
  db,
  orgId,
  conversationId,
  condition,
) => {
  const rows = await db
    .select({userId: participants.userId})
    .from(participants)
    .innerJoin(memberships, matchActiveMembership(participants))
    .where(
      and(
        eq(participants.conversationId, conversationId),
        eq(participants.orgId, orgId),
        condition,
      ),
    );
  return rows.map(row => row.userId);
};

const selectReachablePeer = definePreparedQuery('select_reachable_peer', db =>
  db
    .select({peerId: participants.peerId})
    .from(participants)
    .where(and(matchParticipant(ADDRESS_PLACEHOLDERS), matchReachablePeer())),
);

export const isPeerReachable = async (db, address) =>
  (await selectReachablePeer(db, address)).length > 0;

/** The error does not distinguish a block from a member who left or lost their keys. */
export const createUnavailableError = (parameterName, value) =>
  new ApiError(
    403,
    'recipient_unavailable',
    `${parameterName} ${value} cannot receive messages`,
  );

/** A write rule for a message or a reaction to one. */
export const assertPeerReachable = async ({db, org, member, record}) => {
  const address = {
    orgId: org.id,
    conversationId: record.scopeId,
    userId: member.userId,
  };
  if (!(await isPeerReachable(db, address))) {
    throw createUnavailableError('conversationId', record.scopeId);
  }
};
