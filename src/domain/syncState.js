const PERMANENT_ERROR_CODES = [
  'edit_window_closed',
  'parent_not_found',
  'record_deleted',
];

export const canRetryWrite = errorCode =>
  !PERMANENT_ERROR_CODES.includes(errorCode);

/** Whether the server has accepted the record's first write. */
export const isCommitted = record => record.sequence !== undefined;

/** Undefined for an unsent write, whose version is only a prediction, and without a record. */
export const getCommittedVersion = record =>
  record?.syncState === 'synced' ? record.version : undefined;

/** Returns the first of `records` that is pending or failed. Undefined items are skipped. */
export const findUnsyncedRecord = records =>
  records.find(record => record && record.syncState !== 'synced');

export const findFailedRecord = records =>
  records.find(record => record?.syncState === 'failed');
