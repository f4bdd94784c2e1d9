import {buildGameView} from '../../domain/games/gameView';
import {
  buildGameResult,
  getCurrentQuestion,
  hasGameEnded,
  isSameStep,
} from '../../domain/games/hostState';
import {HOST_HEARTBEAT_MS} from '../../domain/games/timing';
import {coalesceCalls, runInBackground} from '../../services/concurrency';

export const HOSTED_GAME_KEY = 'hostedGame';

const ENDED_ERROR_CODES = ['game_ended', 'not_found'];

/**
 * Stores the host's state on the phone and then sends its view, so that a restarted host is never behind
 * its players. Changes within a phase wait for `publishIfDue`, which bounds the frames that players receive.
 */
export const createHostPublisher = ({
  org,
  channel,
  getState,
  answersByUserId,
  onAnswersMissing,
  onEnd,
}) => {
  const {client, durableStorage, records} = org;
  let publishedStep = null;
  let lastAttemptAtMs = 0;
  let hasChanges = false;
  let isStopped = false;

  const saveResult = async state => {
    if (!records.getRecord(state.resultId)) {
      await records.saveRecord({
        id: state.resultId,
        type: 'game_result',
        parentId: state.eventId,
        effectiveAt: new Date(client.getServerTimeMs()).toISOString(),
        attributes: {gameId: state.gameId},
        data: buildGameResult(state),
      });
    }
  };

  const sendView = async (state, view) => {
    const {gameId, hostId, phase, questionIndex} = state;
    return channel.sendRequest('game.state', {
      phase,
      questionIndex,
      timeLimitSec: getCurrentQuestion(state).timeLimitSec,
      ...(await channel.encryptView(
        {id: gameId, hostId, phase, questionIndex},
        view,
      )),
    });
  };

  const finishHosting = async () => {
    if (!isStopped) {
      onEnd();
      await durableStorage.removeItem(HOSTED_GAME_KEY);
    }
  };

  const handleAck = async ({game, answerCount}) => {
    if (hasGameEnded(game)) {
      await finishHosting();
      return;
    }
    if (!publishedStep || !isSameStep(publishedStep, game)) {
      publishedStep = {...game, publishedAtMs: game.hostSeenAtMs, answerCount};
    }
    if (game.phase === 'locked' && answersByUserId.size < answerCount) {
      await onAnswersMissing();
    }
  };

  const publishState = coalesceCalls(async () => {
    if (isStopped) {
      return;
    }
    const state = getState();
    const view = buildGameView(state, answersByUserId);
    hasChanges = false;
    lastAttemptAtMs = client.getServerTimeMs();
    await durableStorage.setItem(HOSTED_GAME_KEY, {
      state,
      answers: [...answersByUserId],
    });
    if (state.phase === 'finished') {
      await saveResult(state);
    }
    try {
      await handleAck(await sendView(state, view));
    } catch (error) {
      if (!ENDED_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      await finishHosting();
    }
  });

  // No timer advances the game until the server confirms the phase again.
  channel.subscribeToConnection('close', () => {
    publishedStep = null;
  });
  channel.subscribeToPush(
    'game.changed',
    ({game}) => hasGameEnded(game) && finishHosting(),
  );

  return {
    publishState,
    markChanged: () => {
      hasChanges = true;
    },
    /** An unchanged state is repeated as a heartbeat, which also retries a failed attempt. */
    publishIfDue: () => {
      const idleMs = Math.abs(client.getServerTimeMs() - lastAttemptAtMs);
      if (hasChanges || idleMs >= HOST_HEARTBEAT_MS) {
        runInBackground(publishState());
      }
    },
    /** Returns `{publishedAtMs, deadlineMs, answerCount}` once the server has confirmed the current phase. */
    getPublishedStep: () =>
      publishedStep && isSameStep(publishedStep, getState())
        ? publishedStep
        : null,
    stopPublishing: () => {
      isStopped = true;
    },
  };
};
