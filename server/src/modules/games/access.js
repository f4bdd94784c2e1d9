import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {games} from '../../db/schema/games.js';
import {memberships, orgs} from '../../db/schema/orgs.js';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../errors.js';
import {assertNotPaused, matchActiveMembers} from '../orgs/access.js';

const selectGameAccess = definePreparedQuery('select_game_access', db =>
  db
    .select({game: games, org: orgs, member: memberships})
    .from(games)
    .innerJoin(orgs, eq(orgs.id, games.orgId))
    .innerJoin(memberships, matchActiveMembers(games.orgId))
    .where(
      and(
        eq(games.id, sql.placeholder('gameId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    ),
);

/** Returns `{game, org, member}` for a member who may send frames for the game. */
export const requireGameAccess = async (db, gameId, userId) => {
  const [access] = await selectGameAccess(db, {gameId, userId});
  if (!access) {
    throw createNotFoundError('gameId', gameId);
  }
  assertNotPaused(access);
  return access;
};

export const requireHostedGame = async (db, gameId, userId) => {
  const {game} = await requireGameAccess(db, gameId, userId);
  if (game.hostId !== userId) {
    throw createForbiddenError(
      `userId ${userId} is not the host of gameId ${gameId}`,
    );
  }
  if (game.endedAt) {
    throw new ApiError(410, 'game_ended', `gameId ${gameId} has ended`);
  }
  return game;
};
