import {eq} from 'drizzle-orm';
import {gamePlayers, games} from '../../db/schema/games.js';
import {requireGameAccess} from './access.js';
import {createBatchQueue} from './batchQueue.js';
import {reportPlayer} from './players.js';
import {serializeGame} from './schemas.js';

/** Adds new players and marks returning ones as present. Resolves to one row per element of `userIds`. */
const savePlayers = async (db, gameId, userIds) => {
  // The lock makes each `playerIndex` unique across instances.
  await db
    .select({id: games.id})
    .from(games)
    .where(eq(games.id, gameId))
    .for('no key update');
  const earlierPlayers = await db
    .select({userId: gamePlayers.userId})
    .from(gamePlayers)
    .where(eq(gamePlayers.gameId, gameId))
    .orderBy(gamePlayers.playerIndex);
  const userIdsInJoinOrder = [
    ...new Set([...earlierPlayers.map(player => player.userId), ...userIds]),
  ];
  const buildPlayer = userId => ({
    gameId,
    userId,
    playerIndex: userIdsInJoinOrder.indexOf(userId),
    hasLeft: false,
  });
  await db
    .insert(gamePlayers)
    .values([...new Set(userIds)].map(buildPlayer))
    .onConflictDoUpdate({
      target: [gamePlayers.gameId, gamePlayers.userId],
      set: {hasLeft: false},
    });
  return userIds.map(buildPlayer);
};

export const createJoinQueue = ({db}) =>
  createBatchQueue((gameId, userIds) =>
    db.transaction(transaction => savePlayers(transaction, gameId, userIds)),
  );

export const joinGame = async (context, {userId, payload: {gameId}}) => {
  const {game} = await requireGameAccess(context.db, gameId, userId);
  if (game.endedAt) {
    return {game: serializeGame(game), playerIndex: null};
  }
  const player = await context.enqueueJoin(gameId, userId);
  reportPlayer(context, game, player);
  return {game: serializeGame(game), playerIndex: player.playerIndex};
};
