import {useEffect, useState} from 'react';
import {useClient} from './useClient';

/** The server's time in milliseconds, refreshed every `intervalMs` and when the connection state changes. */
export const useServerTime = (intervalMs = 60_000) => {
  const {getServerTimeMs, connection} = useClient();
  const [nowMs, setNowMs] = useState(getServerTimeMs);

  useEffect(() => {
    const updateTime = () => setNowMs(getServerTimeMs());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = connection.store.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [connection, getServerTimeMs, intervalMs]);

  return nowMs;
};
