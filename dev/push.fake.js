import {z} from 'zod';

const payloadSchema = z.strictObject({orgId: z.uuid(), recordId: z.uuid()});

/** A `PushGateway` that fires test notifications. */
export const createFakePushGateway = () => {
  const handlers = new Set();
  let registeredToken = null;

  return {
    register: async token => {
      registeredToken = token;
    },
    unregister: async () => {
      registeredToken = null;
    },
    onNotification: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    getRegisteredToken: () => registeredToken,
    /** Delivers `payload` while registered. Throws when it holds anything but ids. */
    fireNotification: (payload, {isTapped = false} = {}) => {
      payloadSchema.parse(payload);
      if (registeredToken) {
        handlers.forEach(handler => handler(payload, {isTapped}));
      }
    },
  };
};
