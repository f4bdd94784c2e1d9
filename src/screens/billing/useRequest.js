import {useEffect, useState} from 'react';
import {useIsOffline} from '../../hooks/useClient';

const LOADING_STATE = {data: undefined, errorCode: null};

/** Runs the stable function `sendRequest` on mount, on `retryRequest()` and when connectivity changes. */
export const useRequest = sendRequest => {
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    let isCurrent = true;
    const updateState = changes =>
      isCurrent && setState(previous => ({...previous, ...changes}));
    sendRequest().then(
      data => updateState({data, errorCode: null}),
      error => updateState({errorCode: error.code ?? 'unknown'}),
    );
    return () => {
      isCurrent = false;
    };
  }, [sendRequest, attemptCount, isOffline]);

  const retryRequest = () => {
    setState(LOADING_STATE);
    setAttemptCount(count => count + 1);
  };

  return {...state, retryRequest};
};
