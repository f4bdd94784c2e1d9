import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {getErrorCode} from '../domain/appError';
import {useClient} from './useClient';

/** Runs the stable function `sendRequest` on focus and on reconnect. `response` is the last successful one. */
export const useFocusRequest = sendRequest => {
  const {realtime} = useClient();
  const [response, setResponse] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  const repeatRequest = useCallback(async () => {
    setErrorCode(null);
    try {
      setResponse(await sendRequest());
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
  }, [sendRequest]);

  useFocusEffect(
    useCallback(() => {
      repeatRequest();
      return realtime.subscribe('open', repeatRequest);
    }, [realtime, repeatRequest]),
  );

  return {response, errorCode, repeatRequest};
};
