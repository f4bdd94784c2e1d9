import {isConnectionError} from './db/connection.js';

/** An error that is safe to return to the client as `{code, message}`. */
export class ApiError extends Error {
  constructor(status, code, message, {retryAfterSec} = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

export const createInvalidRequestError = message =>
  new ApiError(400, 'invalid_request', message);

export const createValidationError = zodError =>
  createInvalidRequestError(
    zodError.issues
      .slice(0, 5)
      .map(issue => `${issue.path.join('.')}: ${issue.message}`)
      .join('; '),
  );

export const createForbiddenError = message =>
  new ApiError(403, 'forbidden', message);

export const createNotFoundError = (parameterName, value) =>
  new ApiError(404, 'not_found', `${parameterName} ${value} was not found`);

export const createIdConflictError = (parameterName, value) =>
  new ApiError(
    409,
    'id_conflict',
    `${parameterName} ${value} is already in use`,
  );

/** Logs an unexpected error and replaces it with one that reveals nothing. */
export const toApiError = (error, logger) => {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionError(error)) {
    logger.warn({err: error}, 'database unavailable');
    return new ApiError(
      503,
      'database_unavailable',
      'PostgreSQL is unreachable',
      {retryAfterSec: 2},
    );
  }
  logger.error({err: error}, 'unhandled error');
  return new ApiError(500, 'internal_error', 'Internal server error');
};
