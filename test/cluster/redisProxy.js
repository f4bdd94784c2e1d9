import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

const DEFAULT_REDIS_PORT = 6379;

/** A loopback proxy to the Redis at `redisUrl`, so that a test can cut its own connections and no others. */
export const startRedisProxy = async redisUrl => {
  const {hostname, port} = new URL(redisUrl);
  const sockets = new Set();
  let isReachable = true;

  const server = createServer(socket => {
    if (!isReachable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(port || DEFAULT_REDIS_PORT, hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(redisUrl), {
      host: `127.0.0.1:${server.address().port}`,
    }).href,
    interrupt: () => {
      isReachable = false;
      sockets.forEach(socket => socket.destroy());
    },
    restore: () => {
      isReachable = true;
    },
    close: () => once(server.close(), 'close'),
  };
};
