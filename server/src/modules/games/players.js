import {and, eq, not} from 'drizzle-orm';
import {gamePlayers, games} from '../../db/schema/games.js';
import {requireGameAccess} from './access.js';
import {serializeGame, serializePlayer} from './schemas.js';

export const listPresentUserIds = async (db, gameId) => {
  const rows = await db
    .select({userId: gamePlayers.userId})
    .from(gamePlayers)
    .where(and(eq(gamePlayers.gameId, gameId), not(gamePlayers.hasLeft)));
  return rows.map(row => row.userId);
};

const sendToHost = ({hub}, game, type, payload) =>
  hub.sendToUsers([game.hostId], type, {
    orgId: game.orgId,
    gameId: game.id,
    ...payload,
  });

export const reportPlayer = (context, game, player) =>
  sendToHost(context, game, 'game.player', {player: serializePlayer(player)});

/** Returns the player's row, or undefined when the user never joined. */
export const setHasLeft = async (db, {gameId, userId}, hasLeft) => {
  const [player] = await db
    .update(gamePlayers)
    .set({hasLeft})
    .where(and(eq(gamePlayers.gameId, gameId), eq(gamePlayers.userId, userId)))
    .returning();
  return player;
};

const insertPlayer = (context, {gameId, userId}) =>
  context.db.transaction(async db => {
    // The lock makes the row count a unique `playerIndex`.
    await db
      .select({id: games.id})
      .from(games)
      .where(eq(games.id, gameId))
      .for('no key update');
    const playerIndex = db.$count(gamePlayers, eq(gamePlayers.gameId, gameId));
    const [player] = await db
      .insert(gamePlayers)
      .values({gameId, userId, playerIndex})
      .onConflictDoUpdate({
        target: [gamePlayers.gameId, gamePlayers.userId],
        set: {hasLeft: false},
      })
      .returning();
    return player;
  });

export const joinGame = async (context, {userId, payload: {gameId}}) => {
  const {game} = await requireGameAccess(context.db, gameId, userId);
  if (game.endedAt) {
    return {game: serializeGame(game), playerIndex: null};
  }
  const player =
    (await setHasLeft(context.db, {gameId, userId}, false)) ??
    (await insertPlayer(context, {gameId, userId}));
  await reportPlayer(context, game, player);
  return {game: serializeGame(game), playerIndex: player.playerIndex};
};

export const leaveGame = async (context, {userId, payload: {gameId}}) => {
  const {game} = await requireGameAccess(context.db, gameId, userId);
  const player = await setHasLeft(context.db, {gameId, userId}, true);
  if (player) {
    await reportPlayer(context, game, player);
  }
};

export const relayReadiness = async (context, {userId, payload}) => {
  const {game} = await requireGameAccess(context.db, payload.gameId, userId);
  await sendToHost(context, game, 'game.ready', {
    userId,
    questionIndex: payload.questionIndex,
  });
};
