import {useEffect, useState} from 'react';
import {getSecondsLeft} from '../../../domain/scoring';
import {useClient} from '../../../hooks/useClient';

const POLL_INTERVAL_MS = 50;

/** The countdown on the server's clock. The component renders once per second. */
export const useSecondsLeft = (deadlineMs, timeLimitSec) => {
  const {getServerTimeMs} = useClient();
  const [secondsLeft, setSecondsLeft] = useState(() =>
    getSecondsLeft({deadlineMs, timeLimitSec, nowMs: getServerTimeMs()}),
  );
  useEffect(() => {
    const timer = setInterval(
      () =>
        setSecondsLeft(
          getSecondsLeft({deadlineMs, timeLimitSec, nowMs: getServerTimeMs()}),
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadlineMs, timeLimitSec, getServerTimeMs]);
  return secondsLeft;
};
