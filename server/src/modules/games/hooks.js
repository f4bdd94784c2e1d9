import {and, eq, isNull} from 'drizzle-orm';
import {games} from '../../db/schema/games.js';
import {cancelGamesInTransaction, matchHostedGames} from './lifecycle.js';
import {reportPlayer, setHasLeft} from './players.js';

const leaveRunningGames = async ({db, org, afterCommit}, userId) => {
  const runningGames = await db
    .select()
    .from(games)
    .where(and(eq(games.orgId, org.id), isNull(games.endedAt)));
  for (const game of runningGames) {
    const player = await setHasLeft(db, {gameId: game.id, userId}, true);
    if (player) {
      afterCommit(context => reportPlayer(context, game, player));
    }
  }
};

export const gamesHooks = {
  onMemberRemoved: async (transaction, {userId}) => {
    await cancelGamesInTransaction(
      transaction,
      matchHostedGames(transaction.org.id, userId),
    );
    await leaveRunningGames(transaction, userId);
  },
};
