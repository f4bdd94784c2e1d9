import {createStore} from 'zustand/vanilla';
import {AppError} from '../../domain/appError';
import {createHostState, hasGameEnded} from '../../domain/games/hostState';
import {coalesceCalls, runInBackground} from '../../services/concurrency';
import {generateId} from '../../services/crypto/primitives';
import {HOSTED_GAME_KEY} from './hostPublisher';
import {createHostSession} from './hostSession';
import {loadRound} from './loadRound';
import {createPlayerSession} from './playerSession';

const assertNotAborted = (signal, activityId) => {
  if (signal?.aborted) {
    throw new AppError(
      'game_ended',
      `Opening the game of activityId ${activityId} was aborted`,
    );
  }
};

/** The organisation's running games, and the sessions of the one that this phone hosts and the one that it shows. */
export const createGameStore = org => {
  const {orgId} = org;
  const {api} = org.client;
  const store = createStore(() => ({
    runningGames: [],
    hostSession: null,
    playerSession: null,
  }));
  let pushCount = 0;

  const refreshGames = coalesceCalls(async () => {
    let initialPushCount;
    let games;
    // A push that arrives during the request may be newer than the response.
    do {
      initialPushCount = pushCount;
      ({games} = await api.listRunningGames(orgId));
    } while (initialPushCount !== pushCount);
    store.setState({runningGames: games});
  });

  const startHosting = hostedGame => {
    store.getState().hostSession?.stopSession();
    store.setState({
      hostSession: createHostSession(org, hostedGame, () =>
        store.setState({hostSession: null}),
      ),
    });
  };

  /** A hosted game keeps running. */
  const leaveGame = () => {
    store.getState().playerSession?.leaveGame();
    store.setState({playerSession: null});
  };

  /** Resolves to the player session. */
  const joinGame = async gameId => {
    if (store.getState().playerSession?.gameId !== gameId) {
      leaveGame();
      store.setState({playerSession: createPlayerSession(org, gameId)});
    }
    const {playerSession} = store.getState();
    await playerSession.joinGame();
    return playerSession;
  };

  const createGame = async (activityId, {previousResult, signal}) => {
    const game = await api.createGame(orgId, activityId);
    try {
      const round = await loadRound(org, activityId, {
        isRematch: previousResult !== undefined,
      });
      assertNotAborted(signal, activityId);
      startHosting({
        state: createHostState({
          ...round,
          game,
          resultId: generateId(),
          previousTeams: previousResult?.teams,
        }),
      });
    } catch (error) {
      runInBackground(api.cancelGame(game.id));
      throw error;
    }
    return game;
  };

  /**
   * Hosts the activity, or joins its game if one is running, and resolves to the player session.
   * `options.previousResult` makes it a rematch. After `options.signal` aborts, no game is announced or joined.
   */
  const hostGame = async (activityId, options = {}) => {
    await refreshGames();
    assertNotAborted(options.signal, activityId);
    const game =
      store
        .getState()
        .runningGames.find(other => other.activityId === activityId) ??
      (await createGame(activityId, options));
    return joinGame(game.id);
  };

  org.subscribeToPush('game.changed', ({game}) => {
    pushCount += 1;
    store.setState(({runningGames}) => ({
      runningGames: [
        ...runningGames.filter(other => other.id !== game.id),
        ...(hasGameEnded(game) ? [] : [game]),
      ],
    }));
  });
  org.onClose(() => {
    store.getState().hostSession?.stopSession();
    store.getState().playerSession?.stopSession();
  });

  return {
    store,
    hostGame,
    joinGame,
    leaveGame,
    cancelGame: api.cancelGame,
    synchronize: refreshGames,
    load: async () => {
      const hostedGame = await org.durableStorage.getItem(HOSTED_GAME_KEY);
      if (hostedGame && !org.isClosed) {
        startHosting(hostedGame);
      }
    },
  };
};
