import {useEffect, useState} from 'react';
import {getErrorCode} from '../../../domain/appError';
import {useOrg} from '../../../hooks/useOrg';

/** Joins `gameId`, or hosts `activityId`, until the screen closes. Returns `{session, errorCode, retryOpening}`. */
export const usePlayerSession = ({gameId, activityId, previousResultId}) => {
  const {games, records} = useOrg();
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const opening = gameId
      ? games.joinGame(gameId)
      : games.hostGame(activityId, records.getRecord(previousResultId)?.data);
    opening.then(
      session => isCurrent && setOutcome({session}),
      error => isCurrent && setOutcome({errorCode: getErrorCode(error)}),
    );
    return () => {
      isCurrent = false;
      games.leaveGame();
      setOutcome({});
    };
  }, [games, records, gameId, activityId, previousResultId, attemptCount]);

  return {...outcome, retryOpening: () => setAttemptCount(count => count + 1)};
};
