import random from 'lodash/random';
import sample from 'lodash/sample';
import {hasPack, loadPack} from '../../src/domain/activities/questionPacks';
import {runInBackground} from '../../src/services/concurrency';

const LOOKUP_PROBABILITY = 0.5;
const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 7000;

/** Frames never carry the answer, so it is looked up in the packs that ship with the app. */
const findPackAnswer = ({template, question: {assetId, clue, prompt}}) =>
  hasPack(template)
    ? loadPack(template).entries.find(entry =>
        assetId
          ? entry.id === assetId
          : (entry.clue ?? entry.prompt) === (clue ?? prompt),
      )?.answer
    : undefined;

const chooseAnswer = view =>
  (Math.random() < LOOKUP_PROBABILITY && findPackAnswer(view)) ||
  sample(view.question.choices ?? ['No idea']);

/** Joins the organisation's newest running game, and answers each question after a random delay. */
export const simulatePlayer = ({games}) => {
  let joinedGameId;
  let answerTimer;

  const scheduleAnswer = (session, {game, view}, previous) => {
    if (game?.phase !== 'question') {
      clearTimeout(answerTimer);
    } else if (
      view &&
      (previous.game?.phase !== 'question' || !previous.view)
    ) {
      answerTimer = setTimeout(
        () => runInBackground(session.submitAnswer(chooseAnswer(view))),
        random(MIN_DELAY_MS, MAX_DELAY_MS),
      );
    }
  };

  const playGame = async gameId => {
    const session = await games.joinGame(gameId);
    session.store.subscribe((state, previous) =>
      scheduleAnswer(session, state, previous),
    );
  };

  const joinNewestGame = ({runningGames}) => {
    const gameId = runningGames.at(-1)?.id;
    if (gameId && gameId !== joinedGameId) {
      joinedGameId = gameId;
      runInBackground(playGame(gameId));
    }
  };

  games.store.subscribe(joinNewestGame);
  joinNewestGame(games.store.getState());
};
