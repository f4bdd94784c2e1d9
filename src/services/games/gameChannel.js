import {runInBackground} from '../concurrency';
import {createFrameCipher} from './frameCipher';

/** The WebSocket, limited to the frames of one game. Listeners may be asynchronous. */
export const createGameChannel = (org, gameId) => {
  const {realtime} = org.client;
  const subscriptions = [];

  const addListener = (type, listener) =>
    subscriptions.push(
      realtime.subscribe(type, payload =>
        runInBackground(Promise.resolve(listener(payload))),
      ),
    );

  return {
    ...createFrameCipher(org),
    sendRequest: (type, payload) =>
      realtime.sendRequest(type, {gameId, ...payload}),
    subscribeToPush: (type, listener) =>
      addListener(
        type,
        payload =>
          (payload.gameId ?? payload.game.id) === gameId && listener(payload),
      ),
    subscribeToConnection: addListener,
    close: () => subscriptions.splice(0).forEach(unsubscribe => unsubscribe()),
  };
};
