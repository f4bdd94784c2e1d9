import {and, eq, not, sql} from 'drizzle-orm';
import {gamePlayers} from '../../db/schema/games.js';
import {memberships} from '../../db/schema/orgs.js';
import {matchActiveMembers} from '../orgs/access.js';
import {requireGameAccess} from './access.js';
import {serializePlayer} from './schemas.js';

/** A join that races with its member's removal leaves `hasLeft` false, so membership is checked too. */
export const listPresentUserIds = async (db, game) => {
  const [{userIds}] = await db
    .select({userIds: sql`coalesce(json_agg(${gamePlayers.userId}), '[]')`})
    .from(gamePlayers)
    .innerJoin(
      memberships,
      and(
        matchActiveMembers(game.orgId),
        eq(memberships.userId, gamePlayers.userId),
      ),
    )
    .where(and(eq(gamePlayers.gameId, game.id), not(gamePlayers.hasLeft)));
  return userIds;
};

export const reportPlayer = (
  {hub},
  game,
  player,
  recipientIds = [game.hostId],
) =>
  hub.sendToUsers(recipientIds, 'game.player', {
    orgId: game.orgId,
    gameId: game.id,
    player: serializePlayer(player),
  });

/** Returns the player's row, or undefined when the user never joined. */
export const setHasLeft = async (db, {gameId, userId}, hasLeft) => {
  const [player] = await db
    .update(gamePlayers)
    .set({hasLeft})
    .where(and(eq(gamePlayers.gameId, gameId), eq(gamePlayers.userId, userId)))
    .returning();
  return player;
};

export const leaveGame = async (context, {userId, payload: {gameId}}) => {
  const {game} = await requireGameAccess(context.db, gameId, userId);
  const player = await setHasLeft(context.db, {gameId, userId}, true);
  if (player) {
    // Another of the user's phones that is still in the game rejoins on this frame.
    reportPlayer(context, game, player, [...new Set([game.hostId, userId])]);
  }
};

export const relayReadiness = async (context, {userId, payload}) => {
  const {game} = await requireGameAccess(context.db, payload.gameId, userId);
  context.hub.sendToUsers([game.hostId], 'game.ready', {
    orgId: game.orgId,
    gameId: game.id,
    userId,
    questionIndex: payload.questionIndex,
  });
};
