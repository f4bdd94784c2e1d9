import {WebSocket} from 'ws';
import {z} from 'zod';
import {
  createInvalidRequestError,
  createNotFoundError,
  createValidationError,
  toApiError,
} from '../errors.js';
import {EVENTS} from '../modules/index.js';
import {sendText} from './hub.js';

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

/** Returns `handleFrame(connection, data)`, which runs the frame's event and answers with `ack` or `error`. */
export const createFrameHandler = context => {
  const eventsByType = new Map(
    EVENTS.filter(event => event.handle).map(event => [
      event.type,
      {handle: event.handle, request: z.compile(event.request)},
    ]),
  );

  return async ({socket, userId}, data) => {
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
      const {status, code, message, retryAfterSec} = toApiError(
        error,
        context.logger,
      );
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
};
