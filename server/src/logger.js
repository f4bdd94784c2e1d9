import {DrizzleQueryError} from 'drizzle-orm';
import pino from 'pino';

// DrizzleQueryError's message and stack include the bound parameters.
const serializeError = error =>
  error instanceof DrizzleQueryError
    ? {
        type: 'DrizzleQueryError',
        query: error.query,
        sqlState: error.cause?.code,
        constraint: error.cause?.constraint,
      }
    : {type: error.name, message: error.message, stack: error.stack};

export const createLogger = (level, destination) =>
  pino({level, serializers: {err: serializeError}}, destination);
