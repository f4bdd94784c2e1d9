import {buildEnvelope} from '../support/factories.js';
import {bindGameSocket, createActivity, postGame} from '../support/games.js';
import {assertSuccess} from '../support/testServer.js';
import {
  ALLOWED,
  MEMBERS,
  UNPAUSED_MEMBERS,
  expectForMembers,
  refuseWhilePaused,
} from './actors.js';

const PLAYERS = refuseWhilePaused(expectForMembers(ALLOWED, 'not_found'));
const HOST_ONLY = refuseWhilePaused(expectForMembers('forbidden', 'not_found'));

/** The owner hosts an open question, and the member has joined. */
const arrangeGame = async ({org, owner, member}) => {
  const game = assertSuccess(
    await postGame(owner, await createActivity(org, owner)),
  );
  const host = bindGameSocket(await owner.connectSocket(), org, game);
  const player = bindGameSocket(await member.connectSocket(), org, game);
  await player.sendGameFrame('game.join');
  await host.publishState('question', {timeLimitSec: 60});
  return {gameId: game.id};
};

// Each event's schema keeps only its own fields.
const defineEventCase = expected => ({
  expected,
  arrange: arrangeGame,
  buildPayload: ({org, gameId}) => ({
    gameId,
    phase: 'locked',
    questionIndex: 0,
    timeLimitSec: 60,
    keyId: org.id,
    envelope: buildEnvelope(),
  }),
});

export const GAME_ROUTE_CASES = {
  'GET /orgs/{orgId}/games': {expected: MEMBERS},
  'POST /orgs/{orgId}/games': {
    expected: UNPAUSED_MEMBERS,
    arrange: async ({org, owner}) => ({
      activity: await createActivity(org, owner),
    }),
    sendRequest: ({actor, activity}) => postGame(actor, activity),
  },
  'DELETE /games/{gameId}': {
    expected: {...HOST_ONLY, admin: ALLOWED},
    arrange: arrangeGame,
  },
};

export const GAME_EVENT_CASES = {
  'game.join': defineEventCase(PLAYERS),
  'game.leave': defineEventCase(PLAYERS),
  'game.ready': defineEventCase(PLAYERS),
  'game.answer': defineEventCase(
    refuseWhilePaused(expectForMembers(ALLOWED, 'forbidden')),
  ),
  'game.state': defineEventCase(HOST_ONLY),
  'game.resume': defineEventCase(HOST_ONLY),
};
