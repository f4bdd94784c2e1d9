import {WebSocket, WebSocketServer} from 'ws';
import {z} from 'zod';
import {
  createInvalidRequestError,
  createNotFoundError,
  createValidationError,
  toApiError,
} from '../errors.js';
import {MAX_FRAME_BYTES} from '../limits.js';
import {authenticateToken} from '../modules/auth/sessions.js';
import {EVENTS} from '../modules/index.js';
import {CLOSE_CODE_SESSION_ENDED, sendText} from './hub.js';

const PROTOCOL = 'ourfold.v1';
const HEARTBEAT_INTERVAL_MS = 30_000;

// Compiling makes validation several times faster, which counts when 1,000 players answer at once.
const FrameSchema = z.compile(
  z.object({
    type: z.string().max(64),
    requestId: z.int().optional(),
    payload: z.unknown(),
  }),
);

const validateValue = (schema, value) => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
};

const parseJson = data => {
  try {
    return JSON.parse(data);
  } catch {
    throw createInvalidRequestError('Frame is not valid JSON');
  }
};

// Sec-WebSocket-Protocol is the one request header that every WebSocket client can set.
const readToken = request =>
  request.headers['sec-websocket-protocol']?.match(/bearer\.([\w-]+)/)?.[1];

/** Serves the WebSocket at /realtime. */
export const attachGateway = (context, httpServer) => {
  const {db, hub, logger} = context;
  const eventsByType = new Map(
    EVENTS.filter(event => event.handle).map(event => [
      event.type,
      {handle: event.handle, request: z.compile(event.request)},
    ]),
  );
  const connections = new Set();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => PROTOCOL,
  });

  const handleFrame = async ({socket, userId}, data) => {
    if (socket.readyState !== WebSocket.OPEN) {
      return;
    }
    let requestId;
    try {
      const frame = validateValue(FrameSchema, parseJson(data));
      requestId = frame.requestId;
      await context.consumeRateLimit('request', userId);
      const event = eventsByType.get(frame.type);
      if (!event) {
        throw createNotFoundError('type', frame.type);
      }
      const result = await event.handle(context, {
        userId,
        payload: validateValue(event.request, frame.payload),
      });
      if (requestId !== undefined) {
        sendText(
          socket,
          JSON.stringify({type: 'ack', requestId, payload: result}),
        );
      }
    } catch (error) {
      const {status, code, message, retryAfterSec} = toApiError(error, logger);
      sendText(
        socket,
        JSON.stringify({
          type: 'error',
          requestId,
          payload: {status, code, message, retryAfterSec},
        }),
      );
    }
  };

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
