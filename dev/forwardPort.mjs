import {once} from 'node:events';
import {connect, createServer, isIPv4} from 'node:net';
import {pipeline} from 'node:stream';

const LOOPBACK_ADDRESS = '127.0.0.1';
const WILDCARD_ADDRESS = '0.0.0.0';

/** Relays connections from `host`:`port` to the same port on loopback. Resolves to the listening server. */
export const forwardPort = async (host, port) => {
  if (!isIPv4(host) || [LOOPBACK_ADDRESS, WILDCARD_ADDRESS].includes(host)) {
    throw new Error(
      `host must be an IPv4 address of this computer other than ${LOOPBACK_ADDRESS}, received ${JSON.stringify(host)}`,
    );
  }
  const server = createServer({noDelay: true}, socket => {
    const upstream = connect({host: LOOPBACK_ADDRESS, port, noDelay: true});
    // An error on either socket closes both, which is how the client learns of it.
    pipeline(socket, upstream, socket, () => {});
  });
  await once(server.listen(port, host), 'listening');
  return server;
};
