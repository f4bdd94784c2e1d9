import EventEmitter from 'eventemitter3';
import {AppError} from '../../domain/appError';
import {getBackoffMs} from '../../domain/backoff';
import {REQUEST_TIMEOUT_MS} from '../api/httpClient';

const PROTOCOL = 'ourfold.v1';

/**
 * The session's WebSocket. It reconnects with backoff, and emits `open`, `close` (with `{wasOpen}`)
 * and the type of every frame that the server pushes.
 */
export const createRealtimeConnection = ({apiUrl, WebSocket, getToken}) => {
  const emitter = new EventEmitter();
  const pendingRequests = new Map();
  let socket = null;
  let isStarted = false;
  let isOpen = false;
  let failureCount = 0;
  let nextRequestId = 1;
  // Either the handshake timeout or the reconnect delay.
  let timer;

  const handleFrame = ({type, requestId, payload}) => {
    if (type === 'ack') {
      pendingRequests.get(requestId)?.resolve(payload);
    } else if (type === 'error') {
      pendingRequests
        .get(requestId)
        ?.reject(new AppError(payload.code, payload.message, payload));
    } else {
      emitter.emit(type, payload);
    }
  };

  const closeSocket = () => {
    clearTimeout(timer);
    if (!socket) {
      return;
    }
    const closingSocket = socket;
    socket = null;
    isOpen = false;
    Object.assign(closingSocket, {
      onopen: null,
      onmessage: null,
      onclose: null,
    });
    closingSocket.close();
    pendingRequests.forEach(({reject}) =>
      reject(new AppError('network_error', 'The WebSocket closed')),
    );
  };

  const handleDisconnect = () => {
    const wasOpen = isOpen;
    closeSocket();
    failureCount += 1;
    timer = setTimeout(openSocket, getBackoffMs(failureCount));
    emitter.emit('close', {wasOpen});
  };

  const openSocket = () => {
    closeSocket();
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/realtime`, [
      PROTOCOL,
      `bearer.${getToken()}`,
    ]);
    timer = setTimeout(handleDisconnect, REQUEST_TIMEOUT_MS);
    socket.onopen = () => {
      clearTimeout(timer);
      isOpen = true;
      failureCount = 0;
      emitter.emit('open');
    };
    socket.onmessage = event => handleFrame(JSON.parse(event.data));
    socket.onclose = handleDisconnect;
    // Every error is followed by a close event.
    socket.onerror = () => {};
  };

  /** Resolves to the payload of the server's `ack`. */
  const sendRequest = (type, payload) => {
    if (!isOpen) {
      return Promise.reject(
        new AppError(
          'network_error',
          `Cannot send ${type}: the WebSocket is closed`,
        ),
      );
    }
    const requestId = nextRequestId++;
    let timeoutTimer;
    return new Promise((resolve, reject) => {
      pendingRequests.set(requestId, {resolve, reject});
      timeoutTimer = setTimeout(
        () =>
          reject(
            new AppError(
              'timeout',
              `No ack for ${type} within ${REQUEST_TIMEOUT_MS} ms`,
            ),
          ),
        REQUEST_TIMEOUT_MS,
      );
      socket.send(JSON.stringify({type, requestId, payload}));
    }).finally(() => {
      clearTimeout(timeoutTimer);
      pendingRequests.delete(requestId);
    });
  };

  return {
    sendRequest,
    isOpen: () => isOpen,
    /** Sends a frame that needs no answer. It is dropped while the socket is closed. */
    sendEvent: (type, payload) => {
      if (isOpen) {
        socket.send(JSON.stringify({type, payload}));
      }
    },
    /** Returns the function that unsubscribes. */
    subscribe: (type, listener) => {
      emitter.on(type, listener);
      return () => {
        emitter.off(type, listener);
      };
    },
    start: () => {
      isStarted = true;
      openSocket();
    },
    stop: () => {
      const wasOpen = isOpen;
      isStarted = false;
      failureCount = 0;
      closeSocket();
      if (wasOpen) {
        emitter.emit('close', {wasOpen});
      }
    },
    /** Skips the remaining backoff delay. */
    reconnectNow: () => {
      if (isStarted && !socket) {
        openSocket();
      }
    },
    /** Treats the socket as dead. */
    dropConnection: () => {
      if (socket) {
        handleDisconnect();
      }
    },
  };
};
