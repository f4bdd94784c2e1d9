import {routePath} from 'hono/route';
import {ApiError} from '../errors.js';

/** Logs the route's pattern instead of the URL, which may hold an OAuth code or a peer's id. */
export const logRequest = async (c, next) => {
  const startMs = performance.now();
  await next();
  const {status} = c.res;
  // The message of a 4xx names the request's values, and `toApiError` logs an unexpected error.
  const hasLoggableCause = status >= 500 && c.error instanceof ApiError;
  c.var.logger.info(
    {
      method: c.req.method,
      route: routePath(c, -1),
      status,
      cause: hasLoggableCause ? c.error.message : undefined,
      durationMs: Math.round(performance.now() - startMs),
    },
    'request',
  );
};
