import {EventEmitter} from 'node:events';

/** The `PubSub` interface for a single instance. Messages are JSON-serializable values. */
export const createLocalPubSub = () => {
  const emitter = new EventEmitter();
  return {
    publish: (channel, message) => {
      emitter.emit(channel, message);
    },
    subscribe: async (channel, listener) => {
      emitter.on(channel, listener);
    },
    close: async () => {
      emitter.removeAllListeners();
    },
  };
};
