import {WebSocketServer} from 'ws';
import {createNotFoundError, toApiError} from '../errors.js';
import {MAX_FRAME_BYTES} from '../limits.js';
import {authenticateToken} from '../modules/auth/sessions.js';
import {createFrameHandler} from './frameHandler.js';
import {CLOSE_CODE_SESSION_ENDED} from './hub.js';

const PROTOCOL = 'ourfold.v1';
const HEARTBEAT_INTERVAL_MS = 30_000;

// Sec-WebSocket-Protocol is the one request header that every WebSocket client can set.
const readToken = request =>
  request.headers['sec-websocket-protocol']?.match(/bearer\.([\w-]+)/)?.[1];

/** Serves the WebSocket at /realtime. */
export const attachGateway = (context, httpServer) => {
  const {db, hub, logger} = context;
  const handleFrame = createFrameHandler(context);
  const connections = new Set();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => PROTOCOL,
  });

  const acceptConnection = (socket, session) => {
    const connection = {socket, session, userId: session.userId, isAlive: true};
    connections.add(connection);
    hub.addConnection(connection);
    socket.on('message', data => handleFrame(connection, data));
    socket.on('pong', () => {
      connection.isAlive = true;
    });
    socket.on('error', error => logger.debug({err: error}, 'WebSocket error'));
    socket.on('close', () => {
      connections.delete(connection);
      hub.removeConnection(connection);
    });
  };

  httpServer.on('upgrade', async (request, tcpSocket, head) => {
    tcpSocket.on('error', () => tcpSocket.destroy());
    try {
      if (request.url !== '/realtime') {
        throw createNotFoundError('path', request.url);
      }
      const {session} = await authenticateToken(db, readToken(request));
      webSocketServer.handleUpgrade(request, tcpSocket, head, socket =>
        acceptConnection(socket, session),
      );
    } catch (error) {
      const {status, code} = toApiError(error, logger);
      tcpSocket.end(
        `HTTP/1.1 ${status} ${code}\r\nConnection: close\r\n\r\n`,
        () => tcpSocket.destroy(),
      );
    }
  });

  const checkConnection = connection => {
    if (!connection.isAlive) {
      connection.socket.terminate();
    } else if (connection.session.expiresAt <= new Date()) {
      connection.socket.close(CLOSE_CODE_SESSION_ENDED);
    } else {
      connection.isAlive = false;
      connection.socket.ping();
    }
  };
  const heartbeatTimer = setInterval(
    () => connections.forEach(checkConnection),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    close: () => {
      clearInterval(heartbeatTimer);
      webSocketServer.close();
      connections.forEach(({socket}) => socket.terminate());
    },
  };
};
