import {createHeartbeat} from '../heartbeat';
import {createRealtimeConnection} from '../realtimeConnection';

const startConnection = () => {
  const sockets = [];
  class FakeWebSocket {
    send = jest.fn();
    close = jest.fn();
    createdAtMs = Date.now();
    constructor() {
      sockets.push(this);
    }
  }
  const realtime = createRealtimeConnection({
    apiUrl: 'http://localhost',
    WebSocket: FakeWebSocket,
    getToken: () => 'token',
  });
  realtime.start();
  return {realtime, sockets};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reconnects after 1, 2, 4, 8 and 16 s, then every 30 s', () => {
  const {sockets} = startConnection();

  for (let failureCount = 0; failureCount < 7; failureCount++) {
    sockets.at(-1).onclose();
    jest.advanceTimersToNextTimer();
  }

  const delaysSec = sockets
    .slice(1)
    .map(
      (socket, index) =>
        (socket.createdAtMs - sockets[index].createdAtMs) / 1000,
    );
  expect(delaysSec).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it('drops a socket whose ping has no answer within 15 s', async () => {
  const {realtime, sockets} = startConnection();
  createHeartbeat(realtime);
  sockets[0].onopen();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(realtime.isOpen()).toBe(false);
});
