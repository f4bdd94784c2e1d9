import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {memberBlocks, participants} from '../../db/schema/chat.js';
import {keyGrants} from '../../db/schema/keys.js';
import {memberships, orgs} from '../../db/schema/orgs.js';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../errors.js';
import {matchActiveMembers} from '../orgs/access.js';

export const ADDRESS_PLACEHOLDERS = {
  orgId: sql.placeholder('orgId'),
  conversationId: sql.placeholder('conversationId'),
  userId: sql.placeholder('userId'),
};

/** Join condition between `participants` and `memberships`. */
export const matchActiveMembership = () =>
  and(
    matchActiveMembers(participants.orgId),
    eq(memberships.userId, participants.userId),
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
    .select({
      ...getTableColumns(participants),
      isPeerReachable: matchReachablePeer(),
      org: {id: orgs.id, isPaused: orgs.isPaused},
      member: {role: memberships.role},
    })
    .from(participants)
    .innerJoin(memberships, matchActiveMembership())
    .innerJoin(orgs, eq(orgs.id, participants.orgId))
    .where(matchParticipant(ADDRESS_PLACEHOLDERS)),
);

/**
 * `address` is `{orgId, conversationId, userId}`. Returns an active member's row, with `isPeerReachable` and
 * the `org` and `member` that `assertNotPaused` takes, or undefined.
 */
export const findParticipant = async (db, address) => {
  const [participant] = await selectParticipant(db, address);
  return participant;
};

/** Other members' conversations and unknown ids give the same error, so that ids cannot be probed. */
export const requireParticipant = async (db, address) => {
  const participant = await findParticipant(db, address);
  if (!participant) {
    throw createNotFoundError('conversationId', address.conversationId);
  }
  return participant;
};

/** Selects the participants who are active members and match the optional `condition`. */
export const buildParticipantIdsQuery = (db, condition) =>
  db
    .select({userId: participants.userId})
    .from(participants)
    .innerJoin(memberships, matchActiveMembership())
    .where(
      and(
        eq(participants.conversationId, ADDRESS_PLACEHOLDERS.conversationId),
        eq(participants.orgId, ADDRESS_PLACEHOLDERS.orgId),
        condition,
      ),
    );

const selectParticipantIds = definePreparedQuery(
  'select_participant_ids',
  buildParticipantIdsQuery,
);

export const listParticipantIds = async (db, orgId, conversationId) => {
  const rows = await selectParticipantIds(db, {orgId, conversationId});
  return rows.map(row => row.userId);
};

/** The error does not distinguish a block from a member who left or lost their keys. */
export const createUnavailableError = (parameterName, value) =>
  new ApiError(
    403,
    'recipient_unavailable',
    `${parameterName} ${value} cannot receive messages`,
  );

/** A write rule for a message or a reaction to one: the writer is a participant, with a reachable peer. */
export const assertCanSend = async ({db, member, record}) => {
  const {orgId, userId} = member;
  const conversationId = record.scopeId;
  const participant = await findParticipant(db, {
    orgId,
    conversationId,
    userId,
  });
  if (!participant) {
    throw createForbiddenError(
      `userId ${userId} is not a participant of conversationId ${conversationId}`,
    );
  }
  if (!participant.isPeerReachable) {
    throw createUnavailableError('conversationId', conversationId);
  }
};
