import {getBackoffMs} from '../../domain/backoff';

const MAX_FAILURE_COUNT = 5;
const TRANSPORT_ERROR_CODES = ['network_error', 'timeout'];
// After any of these, the server may still have committed the write.
const UNKNOWN_OUTCOME_CODES = [
  ...TRANSPORT_ERROR_CODES,
  'internal_error',
  'unknown',
];

/**
 * Returns the entries that may be sent now. Writes with the same parent go out in order.
 * A failed entry blocks only its children and later writes to the same record.
 */
export const selectSendableEntries = entries => {
  const busyOrderKeys = new Set();
  const unsentRecordIds = new Set();
  const failedRecordIds = new Set();

  return entries.filter(entry => {
    if (
      entry.errorCode ||
      failedRecordIds.has(entry.id) ||
      failedRecordIds.has(entry.parentId)
    ) {
      failedRecordIds.add(entry.id);
      return false;
    }
    const orderKey = entry.parentId ?? entry.type;
    const isSendable =
      !busyOrderKeys.has(orderKey) && !unsentRecordIds.has(entry.parentId);
    busyOrderKeys.add(orderKey);
    unsentRecordIds.add(entry.id);
    return isSendable;
  });
};

const isTransportError = error => TRANSPORT_ERROR_CODES.includes(error.code);

const shouldHold = (error, isOffline) =>
  (isTransportError(error) && isOffline) ||
  error.status === 401 ||
  error.status === 429 ||
  (error.status === 503 && error.retryAfterSec !== undefined) ||
  error.code === 'org_disconnected';

/** Returns the entry's next `{attemptCount, failureCount, errorCode}` and the `delayMs` before its next attempt. */
export const evaluateFailure = (entry, error, isOffline) => {
  const attemptCount = entry.attemptCount + 1;
  const delayMs = error.retryAfterSec
    ? error.retryAfterSec * 1000
    : getBackoffMs(attemptCount);
  if (shouldHold(error, isOffline)) {
    return {
      attemptCount,
      failureCount: entry.failureCount,
      errorCode: null,
      delayMs,
    };
  }
  const failureCount = entry.failureCount + 1;
  const canRetry =
    (isTransportError(error) ||
      (error.status >= 500 && error.code !== 'drive_full')) &&
    failureCount < MAX_FAILURE_COUNT;
  return {
    attemptCount,
    failureCount,
    errorCode: canRetry ? null : error.code || 'unknown',
    delayMs,
  };
};

export const isEntryRejected = ({errorCode}) =>
  errorCode !== null && !UNKNOWN_OUTCOME_CODES.includes(errorCode);
