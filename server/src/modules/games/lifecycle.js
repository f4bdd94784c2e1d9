import {and, eq, gt, inArray, isNull, lt, not, or, sql} from 'drizzle-orm';
import {gameAnswers, gamePlayers, games} from '../../db/schema/games.js';
import {records} from '../../db/schema/records.js';
import {DAY_MS} from '../../durations.js';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../errors.js';
import {
  assertConnected,
  assertNotPaused,
  listMemberIds,
  requireMember,
} from '../orgs/access.js';
import {requireGameAccess} from './access.js';
import {serializeGame} from './schemas.js';

const MINUTE_MS = 60_000;
const FIRST_STATE_TIMEOUT_MS = 2 * MINUTE_MS;
export const HOST_TIMEOUT_MS = 30 * MINUTE_MS;
// The row authorizes the result, which may wait in the outbox of an offline host.
const ENDED_GAME_TTL_MS = 30 * DAY_MS;

const isRunning = isNull(games.endedAt);
const isUnpublished = eq(games.revision, 0);

const matchOlderThan = (column, ageMs) =>
  lt(column, new Date(Date.now() - ageMs));

export const matchHostedGames = (orgId, userId) =>
  and(eq(games.orgId, orgId), eq(games.hostId, userId), isRunning);

export const announceGame = async ({db, hub}, game) =>
  hub.sendToUsers(await listMemberIds(db, game.orgId), 'game.changed', {
    orgId: game.orgId,
    game: serializeGame(game),
  });

export const listRunningGames = async ({db}, orgId, userId) => {
  await requireMember(db, orgId, userId);
  const rows = await db
    .select()
    .from(games)
    .where(and(eq(games.orgId, orgId), isRunning, gt(games.revision, 0)))
    .orderBy(games.createdAt);
  return rows.map(serializeGame);
};

export const createGame = async ({db}, {orgId, userId, activityId}) => {
  const access = await requireMember(db, orgId, userId);
  assertConnected(access.org);
  assertNotPaused(access);
  const [activity] = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.id, activityId),
        eq(records.orgId, orgId),
        eq(records.type, 'activity'),
        not(records.isDeleted),
      ),
    );
  if (!activity) {
    throw createNotFoundError('activityId', activityId);
  }

  // An unpublished game remains from an attempt whose response was lost.
  await db
    .delete(games)
    .where(and(matchHostedGames(orgId, userId), isUnpublished));
  const [game] = await db
    .insert(games)
    .values({
      orgId,
      activityId,
      eventId: activity.parentId,
      hostId: userId,
      hostSeenAt: new Date(),
    })
    .onConflictDoNothing()
    .returning();
  if (game) {
    return serializeGame(game);
  }
  if ((await db.$count(games, matchHostedGames(orgId, userId))) > 0) {
    throw new ApiError(
      409,
      'already_hosting',
      `userId ${userId} already hosts a running game`,
    );
  }
  throw new ApiError(
    409,
    'game_running',
    `activityId ${activityId} already has a running game`,
  );
};

/** Cancels the running games that match `condition`, and returns their rows. */
const markGamesCancelled = (db, condition) =>
  db
    .update(games)
    .set({
      phase: 'cancelled',
      revision: sql`${games.revision} + 1`,
      endedAt: new Date(),
    })
    .where(and(isRunning, condition))
    .returning();

const cancelGames = async (context, condition) => {
  for (const game of await markGamesCancelled(context.db, condition)) {
    await announceGame(context, game);
  }
};

/** Cancels the organisation's running games that match `condition`, and announces each after the commit. */
export const cancelGamesInTransaction = async (
  {db, org, afterCommit},
  condition,
) => {
  const rows = await markGamesCancelled(
    db,
    and(eq(games.orgId, org.id), condition),
  );
  rows.forEach(game => afterCommit(context => announceGame(context, game)));
};

/** The `onDelete` of an event or an activity, whose deletion takes the game's media with it. */
export const cancelGamesOfRecord = (transaction, {record}) =>
  cancelGamesInTransaction(
    transaction,
    or(eq(games.eventId, record.id), eq(games.activityId, record.id)),
  );

export const cancelGame = async (context, gameId, userId) => {
  const {game, member} = await requireGameAccess(context.db, gameId, userId);
  if (game.hostId !== userId && member.role !== 'admin') {
    throw createForbiddenError(
      `userId ${userId} is neither an admin nor the host of gameId ${gameId}`,
    );
  }
  await cancelGames(context, eq(games.id, gameId));
};

export const expireGames = async context => {
  const {db} = context;
  await cancelGames(
    context,
    or(
      matchOlderThan(games.hostSeenAt, HOST_TIMEOUT_MS),
      and(
        isUnpublished,
        matchOlderThan(games.hostSeenAt, FIRST_STATE_TIMEOUT_MS),
      ),
    ),
  );
  const endedGameIds = db
    .select({id: games.id})
    .from(games)
    .where(not(isRunning));
  for (const table of [gameAnswers, gamePlayers]) {
    await db.delete(table).where(inArray(table.gameId, endedGameIds));
  }
  await db
    .delete(games)
    .where(matchOlderThan(games.endedAt, ENDED_GAME_TTL_MS));
};
