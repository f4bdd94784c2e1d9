import mapValues from 'lodash/mapValues';
import {createStore} from 'zustand/vanilla';
import {advanceIfDue} from '../../domain/games/autoAdvance';
import {
  endGame,
  isSameStep,
  lockQuestion,
  showNextQuestion,
  skipQuestion,
  startGame,
} from '../../domain/games/hostState';
import {
  addTeam,
  assignOrgTeams,
  movePlayer,
  removeTeam,
  setHostPlaying,
  shuffleTeams,
  updatePlayers,
} from '../../domain/games/teamAssignment';
import {runInBackground} from '../../services/concurrency';
import {createGameChannel} from '../../services/games/gameChannel';
import {createHostPublisher} from './hostPublisher';

const TICK_INTERVAL_MS = 250;

const HOST_ACTIONS = {
  addTeam,
  removeTeam,
  shuffleTeams,
  assignOrgTeams,
  movePlayer,
  setHostPlaying,
  startGame,
  lockQuestion,
  skipQuestion,
  showNextQuestion,
  endGame,
};

/**
 * Runs a game on the host's phone, from a new or a restored `{state, answers}`. It has one method per
 * `HOST_ACTIONS` entry. `onEnd()` runs once the server knows that the game is over.
 */
export const createHostSession = (org, {state, answers = []}, onEnd) => {
  const {gameId} = state;
  const store = createStore(() => state);
  const channel = createGameChannel(org, gameId);
  const answersByUserId = new Map(answers);
  const readyUserIds = new Set();
  const pushedPlayers = [];

  const applyTransition = (transition, ...args) => {
    const previousState = store.getState();
    const nextState = transition(previousState, ...args);
    if (nextState === previousState) {
      return;
    }
    if (nextState.questionIndex !== previousState.questionIndex) {
      answersByUserId.clear();
      readyUserIds.clear();
    }
    store.setState(nextState, true);
    if (isSameStep(previousState, nextState)) {
      publisher.markChanged();
    } else {
      runInBackground(publisher.publishState());
    }
  };

  // Batched, so that a room joining at once renders the lobby once per tick instead of once per player.
  const flushPlayers = () => {
    if (pushedPlayers.length > 0) {
      applyTransition(updatePlayers, pushedPlayers.splice(0));
    }
  };

  const checkProgress = () => {
    flushPlayers();
    const step = publisher.getPublishedStep();
    if (step) {
      const nowMs = org.client.getServerTimeMs();
      applyTransition(advanceIfDue, {
        ...step,
        nowMs,
        elapsedMs: nowMs - step.publishedAtMs,
        answersByUserId,
        readyUserIds,
      });
    }
  };

  const isCurrentQuestion = ({questionIndex}) =>
    questionIndex === store.getState().questionIndex;

  const receiveAnswer = async frame => {
    const {userId, receivedAtMs} = frame;
    // An unreadable answer is a wrong one; the reveal must not wait for it.
    const text = await channel
      .decryptAnswer({...frame, gameId})
      .catch(() => '');
    if (isCurrentQuestion(frame) && !answersByUserId.has(userId)) {
      answersByUserId.set(userId, {text, receivedAtMs});
      publisher.markChanged();
    }
  };

  const fetchMissedFrames = async () => {
    const {players} = await channel.sendRequest('game.resume');
    pushedPlayers.push(...players);
    flushPlayers();
  };

  const stopSession = () => {
    clearInterval(tickTimer);
    channel.close();
    publisher.stopPublishing();
  };

  const publisher = createHostPublisher({
    org,
    channel,
    getState: store.getState,
    answersByUserId,
    onAnswersMissing: fetchMissedFrames,
    onEnd: () => {
      stopSession();
      onEnd();
    },
  });

  const tickTimer = setInterval(() => {
    checkProgress();
    publisher.publishIfDue();
  }, TICK_INTERVAL_MS);

  const resumeHosting = () =>
    Promise.all([fetchMissedFrames(), publisher.publishState()]);

  channel.subscribeToConnection('open', resumeHosting);
  channel.subscribeToPush('game.player', ({player}) =>
    pushedPlayers.push(player),
  );
  channel.subscribeToPush(
    'game.ready',
    frame => isCurrentQuestion(frame) && readyUserIds.add(frame.userId),
  );
  channel.subscribeToPush('game.answer', async frame => {
    await Promise.all(frame.answers.map(receiveAnswer));
    checkProgress();
  });
  runInBackground(resumeHosting());

  return {
    ...mapValues(HOST_ACTIONS, transition => (...args) => {
      flushPlayers();
      applyTransition(transition, ...args);
    }),
    gameId,
    store,
    stopSession,
  };
};
