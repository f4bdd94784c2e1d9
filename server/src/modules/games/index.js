import {createAnswerQueue} from './answers.js';
import {gameEvents} from './events.js';
import {expireGames} from './lifecycle.js';
import {gamesRouter} from './routes.js';

export const gamesModule = {
  routers: [gamesRouter],
  events: gameEvents,
  jobs: [{name: 'expire_games', schedule: '* * * * *', run: expireGames}],
  createServices: context => ({enqueueAnswer: createAnswerQueue(context)}),
};
