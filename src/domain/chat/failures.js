import {canRetryWrite, isCommitted} from '../syncState';

const getWriteKind = record => {
  if (record.type === 'reaction') {
    return 'reaction';
  }
  if (record.isDeletionFailed) {
    return 'deletion';
  }
  return isCommitted(record) ? 'edit' : 'message';
};

/** Returns `{kind, errorCode, canRetry}` for a failed message or reaction. */
export const describeFailure = record => {
  const kind = getWriteKind(record);
  // An author is forbidden to delete a message only after its edit window.
  const errorCode =
    kind === 'deletion' && record.errorCode === 'forbidden'
      ? 'edit_window_closed'
      : record.errorCode;
  return {
    kind,
    errorCode,
    canRetry: canRetryWrite(errorCode),
  };
};
