/**
 * The `PushGateway` of the first release, which is wired to no push service.
 *
 * - `register(token)`: starts delivery to this phone for the session `token`, first of a tap that launched the app
 * - `onNotification(handler)`: calls `handler({orgId, recordId}, {isTapped})`, and returns the function that unsubscribes
 * - `unregister()`: stops delivery
 */
export const pushGateway = {
  register: async () => {},
  onNotification: () => () => {},
  unregister: async () => {},
};
