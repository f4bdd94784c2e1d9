import {and, eq} from 'drizzle-orm';
import {
  GAME_PHASES,
  gameAnswers,
  gamePlayers,
  games,
} from '../../db/schema/games.js';
import {ApiError} from '../../errors.js';
import {requireHostedGame} from './access.js';
import {announceGame} from './lifecycle.js';
import {listPresentUserIds} from './players.js';
import {serializeGame, serializePlayer} from './schemas.js';

const FINAL_PHASES = ['finished', 'cancelled'];

const compareSteps = (first, second) =>
  first.questionIndex - second.questionIndex ||
  GAME_PHASES.indexOf(first.phase) - GAME_PHASES.indexOf(second.phase);

const matchCurrentAnswers = game =>
  and(
    eq(gameAnswers.gameId, game.id),
    eq(gameAnswers.questionIndex, game.questionIndex),
  );

/** A question's deadline is stamped once, when it opens. */
const getDeadline = (game, {phase, questionIndex, timeLimitSec}, now) => {
  if (questionIndex === game.questionIndex && game.deadlineAt) {
    return game.deadlineAt;
  }
  return phase === 'question'
    ? new Date(now.getTime() + timeLimitSec * 1000)
    : null;
};

const createStaleStateError = ({phase, questionIndex}) =>
  new ApiError(
    409,
    'stale_game_state',
    `phase ${phase} of questionIndex ${questionIndex} was superseded`,
  );

const saveStep = async (db, game, step) => {
  if (compareSteps(step, game) < 0) {
    throw createStaleStateError(step);
  }
  const now = new Date();
  const [updatedGame] = await db
    .update(games)
    .set({
      phase: step.phase,
      questionIndex: step.questionIndex,
      revision: game.revision + 1,
      deadlineAt: getDeadline(game, step, now),
      hostSeenAt: now,
      endedAt: FINAL_PHASES.includes(step.phase) ? now : null,
    })
    .where(and(eq(games.id, game.id), eq(games.revision, game.revision)))
    .returning();
  if (!updatedGame) {
    throw createStaleStateError(step);
  }
  return updatedGame;
};

/** Members outside the game see only that it opened, started or ended. */
const isVisibleChange = (previousGame, game) =>
  previousGame.revision === 0 ||
  (previousGame.phase === 'lobby' && game.phase !== 'lobby') ||
  game.endedAt !== null;

export const publishState = async (context, {userId, payload}) => {
  const {db, hub} = context;
  const previousGame = await requireHostedGame(db, payload.gameId, userId);
  const game = await saveStep(db, previousGame, payload);
  hub.sendToUsers(await listPresentUserIds(db, game), 'game.state', {
    orgId: game.orgId,
    game: serializeGame(game),
    keyId: payload.keyId,
    envelope: payload.envelope,
  });
  if (isVisibleChange(previousGame, game)) {
    await announceGame(context, game);
  }
  return {
    game: serializeGame(game),
    answerCount: await db.$count(gameAnswers, matchCurrentAnswers(game)),
  };
};

export const resumeHosting = async ({db, hub}, {userId, payload}) => {
  const game = await requireHostedGame(db, payload.gameId, userId);
  const answers = await db
    .select({userId: gameAnswers.userId})
    .from(gameAnswers)
    .where(matchCurrentAnswers(game));
  hub.sendToUsers(
    answers.map(answer => answer.userId),
    'game.resend',
    {orgId: game.orgId, gameId: game.id},
  );
  const players = await db
    .select()
    .from(gamePlayers)
    .where(eq(gamePlayers.gameId, game.id))
    .orderBy(gamePlayers.playerIndex);
  return {players: players.map(serializePlayer)};
};
