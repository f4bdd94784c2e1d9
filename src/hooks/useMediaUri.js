import {useEffect, useState} from 'react';
import {getErrorCode} from '../domain/appError';
import {getBackoffMs} from '../domain/backoff';
import {useIsOffline} from './useClient';
import {useOrg} from './useOrg';

const MAX_ATTEMPT_COUNT = 4;
const LOADING_STATE = {uri: null, errorCode: null};

/** Returns `{uri, errorCode}` for the decrypted `file`. Both are null while it loads, or without a file. */
export const useMediaUri = file => {
  const {media} = useOrg();
  const isOffline = useIsOffline();
  const [result, setResult] = useState(null);

  // `isOffline` is a dependency so that a failed download is retried on reconnect.
  useEffect(() => {
    let isCurrent = true;
    let retryTimer;
    const loadFile = async attemptCount => {
      const outcome = await media.getFileUri(file).then(
        uri => ({uri, errorCode: null}),
        error => ({uri: null, errorCode: getErrorCode(error)}),
      );
      if (isCurrent) {
        setResult({...outcome, ref: file.ref});
        if (
          outcome.errorCode &&
          outcome.errorCode !== 'media_damaged' &&
          attemptCount < MAX_ATTEMPT_COUNT
        ) {
          retryTimer = setTimeout(
            () => loadFile(attemptCount + 1),
            getBackoffMs(attemptCount),
          );
        }
      }
    };
    if (file) {
      loadFile(1);
    }
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [file, media, isOffline]);

  return file && result?.ref === file.ref ? result : LOADING_STATE;
};
