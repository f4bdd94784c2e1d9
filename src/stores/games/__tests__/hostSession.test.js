import {
  buildLobbyState,
  buildPlayer,
} from '../../../../test/support/hostStates';
import {createHostSession} from '../hostSession';

const createPendingPromise = () => new Promise(() => {});

/** A lobby that holds only the host, on a phone whose requests are never answered. */
const createLobbyFixture = () => {
  const state = buildLobbyState(1);
  const listenersByType = {};
  const realtime = {
    sendRequest: createPendingPromise,
    subscribe: (type, listener) => {
      listenersByType[type] = listener;
    },
  };
  const session = createHostSession(
    {
      client: {realtime, getServerTimeMs: Date.now},
      durableStorage: {setItem: createPendingPromise},
    },
    {state},
  );
  const pushPlayer = playerIndex =>
    listenersByType['game.player']({
      gameId: state.gameId,
      player: buildPlayer(playerIndex),
    });
  return {session, pushPlayer};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('adds 499 players who join within one tick in one state change', () => {
  const {session, pushPlayer} = createLobbyFixture();
  const playerCounts = [];
  session.store.subscribe(({players}) => playerCounts.push(players.length));

  for (let playerIndex = 1; playerIndex < 500; playerIndex++) {
    pushPlayer(playerIndex);
  }
  jest.advanceTimersToNextTimer();

  expect(playerCounts).toEqual([500]);
});

it('starts with a player who joined since the last tick', () => {
  const {session, pushPlayer} = createLobbyFixture();
  pushPlayer(1);

  session.startGame();

  expect(session.store.getState().phase).toBe('intro');
});
