import {
  FREE_ACTIVITY_LIMIT,
  FREE_UPCOMING_EVENT_LIMIT,
} from '../../constants/limits';
import {isEventActive} from './schedule';

/** A record that the server refused with `limitErrorCode` does not count. */
const calculateQuota = ({records, plan, limit, limitErrorCode}) => {
  const usedCount = records.filter(
    record => record.errorCode !== limitErrorCode,
  ).length;
  const isLimited = plan === 'free';
  return {usedCount, isLimited, isExhausted: isLimited && usedCount >= limit};
};

/** Predicts the server's count from the events on this phone, queued ones included. */
export const getEventQuota = ({events, plan, nowMs}) =>
  calculateQuota({
    records: events.filter(event => isEventActive(event.data, nowMs)),
    plan,
    limit: FREE_UPCOMING_EVENT_LIMIT,
    limitErrorCode: 'event_limit_reached',
  });

/** `activities` are those of one event. */
export const getActivityQuota = ({activities, plan}) =>
  calculateQuota({
    records: activities,
    plan,
    limit: FREE_ACTIVITY_LIMIT,
    limitErrorCode: 'activity_limit_reached',
  });

/** Whether saving `nextData` adds one to the quota's count. `previousData` is undefined for a new event. */
export const consumesEventQuota = (previousData, nextData, nowMs) =>
  isEventActive(nextData, nowMs) &&
  !(previousData && isEventActive(previousData, nowMs));
