import {createStore} from 'zustand/vanilla';
import {hasGameEnded, isSameStep} from '../../domain/games/hostState';
import {createSerialQueue, runInBackground} from '../../services/concurrency';
import {createGameChannel} from '../../services/games/gameChannel';

const ANSWER_KEY = 'gameAnswer';

const ANSWER_STATUS_BY_ERROR_CODE = {
  network_error: 'sending',
  timeout: 'sending',
  already_answered: 'duplicate',
  answer_late: 'late',
};

/**
 * One member's participation in a game; the host has one too. In its state, `game` is the server's routing,
 * `view` is what the host published with it, and `answer` is `{questionIndex, text, status}`, where `status`
 * is `sending`, `accepted`, `duplicate` (answered on another phone) or `late`.
 */
export const createPlayerSession = (org, gameId) => {
  const {cacheStorage, userId} = org;
  const channel = createGameChannel(org, gameId);
  const enqueueUpdate = createSerialQueue();
  const store = createStore(() => ({
    game: null,
    view: null,
    playerIndex: null,
    answer: null,
  }));

  const getCurrentAnswer = () => {
    const {answer, game} = store.getState();
    return answer?.questionIndex === game?.questionIndex ? answer : null;
  };

  const setAnswerStatus = ({questionIndex}, status) => {
    const answer = getCurrentAnswer();
    if (
      answer?.questionIndex === questionIndex &&
      answer.status === 'sending'
    ) {
      store.setState({answer: status ? {...answer, status} : null});
    }
  };

  // The same ciphertext is sent each time, so that the server recognizes it and keeps its arrival time.
  const sendAnswer = async () => {
    const answer = getCurrentAnswer();
    if (!answer?.frame) {
      return;
    }
    try {
      await channel.sendRequest('game.answer', answer.frame);
      setAnswerStatus(answer, 'accepted');
    } catch (error) {
      const status = ANSWER_STATUS_BY_ERROR_CODE[error.code];
      setAnswerStatus(answer, status);
      if (!status) {
        throw error;
      }
    }
  };

  const submitAnswer = async text => {
    const {phase, questionIndex} = store.getState().game;
    if (phase !== 'question' || getCurrentAnswer()) {
      return;
    }
    const answer = {gameId, questionIndex, text, status: 'sending'};
    store.setState({answer});
    try {
      const encrypted = await channel.encryptAnswer({...answer, userId}, text);
      store.setState({
        answer: {...answer, frame: {questionIndex, ...encrypted}},
      });
    } catch (error) {
      store.setState({answer: null});
      throw error;
    }
    await Promise.all([
      cacheStorage.setItem(ANSWER_KEY, store.getState().answer),
      sendAnswer(),
    ]);
  };

  const reportReadiness = async (questionIndex, media) => {
    // A failed download is retried by the screen, and must not delay the other players.
    await Promise.allSettled([org.media.getFileUri(media.thumbnail)]);
    await channel.sendRequest('game.ready', {questionIndex});
  };

  const isOutdated = ({revision}) => revision < store.getState().game?.revision;

  const applyStateFrame = async frame => {
    const {game} = frame;
    if (isOutdated(game)) {
      return;
    }
    const view = await channel.decryptView(frame);
    store.setState({game, view});
    if (game.phase === 'intro' && view.question?.media) {
      runInBackground(reportReadiness(game.questionIndex, view.question.media));
    }
  };

  /** Routing that is ahead of the view invalidates it, until the host publishes again. */
  const applyRouting = game => {
    const {game: previousGame, view} = store.getState();
    if (!isOutdated(game)) {
      const isViewCurrent = previousGame && isSameStep(previousGame, game);
      store.setState({game, view: isViewCurrent ? view : null});
    }
  };

  const joinGame = async () => {
    const {game, playerIndex} = await channel.sendRequest('game.join');
    store.setState({playerIndex});
    await enqueueUpdate(() => applyRouting(game));
    await sendAnswer();
  };

  runInBackground(
    enqueueUpdate(async () => {
      const answer = await cacheStorage.getItem(ANSWER_KEY);
      if (answer?.gameId === gameId) {
        store.setState({answer});
      }
    }),
  );
  channel.subscribeToConnection('open', joinGame);
  // Presence is per user, so leaving on another phone would stop this phone's frames too.
  channel.subscribeToPush(
    'game.player',
    ({player}) => player.userId === userId && player.hasLeft && joinGame(),
  );
  channel.subscribeToPush('game.resend', sendAnswer);
  channel.subscribeToPush('game.state', frame =>
    enqueueUpdate(() => applyStateFrame(frame)),
  );
  channel.subscribeToPush(
    'game.changed',
    ({game}) => hasGameEnded(game) && enqueueUpdate(() => applyRouting(game)),
  );

  return {
    gameId,
    store,
    joinGame,
    submitAnswer,
    stopSession: channel.close,
    leaveGame: () => {
      channel.close();
      runInBackground(channel.sendRequest('game.leave'));
    },
  };
};
