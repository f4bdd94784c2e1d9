import {bodyLimit} from 'hono/body-limit';
import {except} from 'hono/combine';
import {cors} from 'hono/cors';
import {HTTPException} from 'hono/http-exception';
import {requestId} from 'hono/request-id';
import {
  ApiError,
  createInvalidRequestError,
  createNotFoundError,
  toApiError,
} from './errors.js';
import {createRouter} from './http/contract.js';
import {logRequest} from './http/logRequest.js';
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
  app.use((c, next) => {
    c.set('context', context);
    c.set('logger', context.logger.child({requestId: c.var.requestId}));
    // iOS would otherwise keep the response, and the request's token, in its unencrypted URL cache.
    c.header('Cache-Control', 'no-store');
    return next();
  });
  app.use(logRequest);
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
