import {bodyLimit} from 'hono/body-limit';
import {except} from 'hono/combine';
import {cors} from 'hono/cors';
import {HTTPException} from 'hono/http-exception';
import {requestId} from 'hono/request-id';
import {routePath} from 'hono/route';
import {
  ApiError,
  createInvalidRequestError,
  createNotFoundError,
  toApiError,
} from './errors.js';
import {createRouter} from './http/contract.js';
import {MAX_BODY_BYTES} from './limits.js';
import {ROUTERS} from './modules/index.js';

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError(
      413,
      'too_large',
      `Request body exceeds ${MAX_BODY_BYTES} bytes`,
    );
  },
});

const sendError = (error, c) => {
  const {status, code, message, retryAfterSec} =
    error instanceof HTTPException && error.status < 500
      ? createInvalidRequestError(error.message)
      : toApiError(error, c.var.logger);
  if (retryAfterSec) {
    c.header('Retry-After', String(retryAfterSec));
  }
  return c.json({code, message}, status);
};

/** Builds the HTTP application from the dependencies in `context`. */
export const createApp = context => {
  const app = createRouter();

  app.use(requestId());
  app.use(async (c, next) => {
    const startMs = performance.now();
    c.set('context', context);
    c.set('logger', context.logger.child({requestId: c.var.requestId}));
    await next();
    // The route pattern is logged instead of the URL, whose query may hold an OAuth code.
    c.var.logger.info(
      {
        method: c.req.method,
        route: routePath(c, -1),
        status: c.res.status,
        durationMs: Math.round(performance.now() - startMs),
      },
      'request',
    );
  });
  app.use(
    cors({
      origin: context.config.CORS_ORIGINS,
      exposeHeaders: ['Retry-After'],
      maxAge: 600,
    }),
  );
  app.use(except('/media', limitBodySize));

  ROUTERS.forEach(router => app.route('/', router));

  app.notFound(c => sendError(createNotFoundError('path', c.req.path), c));
  app.onError(sendError);
  return app;
};
