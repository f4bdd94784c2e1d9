import {createAnswerQueue} from './answers.js';
import {gameEvents} from './events.js';
import {createJoinQueue} from './joining.js';
import {expireGames} from './lifecycle.js';
import {gamesRouter} from './routes.js';

export const gamesModule = {
  routers: [gamesRouter],
  events: gameEvents,
  jobs: [{name: 'expire_games', schedule: '* * * * *', run: expireGames}],
  createServices: context => ({
    enqueueAnswer: createAnswerQueue(context),
    enqueueJoin: createJoinQueue(context),
  }),
};
