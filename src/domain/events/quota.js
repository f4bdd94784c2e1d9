import {FREE_UPCOMING_EVENT_LIMIT} from '../../constants/limits';
import {isEventActive} from './schedule';

/** Predicts the server's count from the events on this phone, queued ones included. */
export const getEventQuota = ({events, plan, nowMs}) => {
  const usedCount = events.filter(
    event =>
      isEventActive(event.data, nowMs) &&
      event.errorCode !== 'event_limit_reached',
  ).length;
  const isLimited = plan === 'free';
  return {
    usedCount,
    isLimited,
    isExhausted: isLimited && usedCount >= FREE_UPCOMING_EVENT_LIMIT,
  };
};

/** Whether saving `nextData` adds one to the quota's count. `previousData` is undefined for a new event. */
export const consumesEventQuota = (previousData, nextData, nowMs) =>
  isEventActive(nextData, nowMs) &&
  !(previousData && isEventActive(previousData, nowMs));
