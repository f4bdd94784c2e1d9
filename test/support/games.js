import {randomUUID} from 'node:crypto';
import {DateTime} from 'luxon';
import {commitRecord} from './orgActions';

/** Arrangements for live games, shared by the unit tests, the integration tests and Playwright. */

export const buildQuestion = overrides => ({
  id: randomUUID(),
  prompt: 'What is the capital of Australia?',
  answerType: 'choice',
  choices: ['Sydney', 'Canberra', 'Melbourne', 'Perth'],
  answer: 'Canberra',
  alternatives: [],
  timeLimitSec: 20,
  ...overrides,
});

export const buildTypedQuestion = overrides =>
  buildQuestion({answerType: 'text', choices: undefined, ...overrides});

export const commitGameEvent = phone => {
  const startTime = DateTime.utc().plus({hours: 1});
  const endsAt = startTime.plus({hours: 2}).toISO();
  return commitRecord(phone, {
    type: 'event',
    effectiveAt: endsAt,
    data: {title: 'Quiz night', startsAt: startTime.toISO(), endsAt},
  });
};

/** Commits an activity with its questions, in a new event unless `eventId` is given. Resolves to its record. */
export const commitActivity = async (
  phone,
  {
    eventId,
    questions = [buildQuestion()],
    hasAuthorSeenAnswers,
    ...fields
  } = {},
) => {
  const activity = await commitRecord(phone, {
    type: 'activity',
    parentId: eventId ?? (await commitGameEvent(phone)).id,
    data: {
      template: 'trivia',
      title: 'Trivia Quiz',
      questionCount: questions.length,
      timeLimitSec: 20,
      ...fields,
    },
  });
  await commitRecord(phone, {
    type: 'question_set',
    parentId: activity.id,
    data: {questions, hasAuthorSeenAnswers},
  });
  return activity;
};

/** Resolves to the first state of the zustand `store` that satisfies `predicate`. */
export const waitForState = (store, predicate) =>
  new Promise(resolve => {
    const checkState = state => {
      if (predicate(state)) {
        unsubscribe();
        resolve(state);
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });

export const getHostSession = phone =>
  phone.org.games.store.getState().hostSession;

export const getPlayerSession = phone =>
  phone.org.games.store.getState().playerSession;

/** Resolves to the player's `{game, view, playerIndex, answer}` once it has a view that satisfies `predicate`. */
export const waitForView = (phone, predicate) =>
  waitForState(
    getPlayerSession(phone).store,
    state => state.view && predicate(state),
  );

export const waitForPhase = (phone, phase) =>
  waitForView(phone, ({game}) => game.phase === phase);

/** Joins the running game, and resolves once the host has assigned a team. */
export const joinRunningGame = async phone => {
  const {games} = phone.org;
  await waitForState(phone.client.connection.store, state => state.isConnected);
  const {runningGames} = await waitForState(
    games.store,
    state => state.runningGames.length > 0,
  );
  await games.joinGame(runningGames[0].id);
  return waitForView(phone, ({view, playerIndex}) => view.players[playerIndex]);
};

export const answerQuestion = async (phone, text) => {
  await waitForPhase(phone, 'question');
  await getPlayerSession(phone).submitAnswer(text);
};
