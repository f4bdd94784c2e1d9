import {getDateInZone} from '../../../domain/calendarDates';
import {useServerTime} from '../../../hooks/useServerTime';

/** The server's time, and its date in the phone's zone. */
export const useToday = (intervalMs = 10_000) => {
  const nowMs = useServerTime(intervalMs);
  return {nowMs, today: getDateInZone(nowMs)};
};
