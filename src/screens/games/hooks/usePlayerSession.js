import {useEffect, useState} from 'react';
import {getErrorCode} from '../../../domain/appError';
import {useOrg} from '../../../hooks/useOrg';

/** Joins `gameId`, or hosts `activityId`, until the screen closes. Returns `{session, errorCode, retryOpening}`. */
export const usePlayerSession = ({gameId, activityId, previousResultId}) => {
  const {games, records} = useOrg();
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const opening = gameId
      ? games.joinGame(gameId)
      : games.hostGame(activityId, {
          previousResult: records.getRecord(previousResultId)?.data,
          signal,
        });
    opening.then(
      session => !signal.aborted && setOutcome({session}),
      error => !signal.aborted && setOutcome({errorCode: getErrorCode(error)}),
    );
    return () => {
      controller.abort();
      games.leaveGame();
      setOutcome({});
    };
  }, [games, records, gameId, activityId, previousResultId, attemptCount]);

  return {...outcome, retryOpening: () => setAttemptCount(count => count + 1)};
};
