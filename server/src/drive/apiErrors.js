import {ApiError} from '../errors.js';
import {DriveError} from './driveError.js';

const RETRY_AFTER_SEC = 5;

export const createDriveBusyError = (
  message,
  retryAfterSec = RETRY_AFTER_SEC,
) => new ApiError(503, 'drive_busy', message, {retryAfterSec});

/** Maps a `DriveError` that says nothing about a folder to its API error. */
export const toDriveApiError = (error, logger) => {
  if (!(error instanceof DriveError)) {
    return error;
  }
  if (error.kind === 'full') {
    return new ApiError(507, 'drive_full', error.message);
  }
  if (error.kind === 'misconfigured') {
    logger.error(
      {err: error},
      'Google rejected the project configuration or quota',
    );
  }
  return createDriveBusyError(error.message);
};
