import {getDateInZone} from '../../domain/calendarDates';
import {useServerTime} from '../../hooks/useServerTime';

/** The server's time, and its date in the phone's zone. */
export const useToday = () => {
  const nowMs = useServerTime(10_000);
  return {nowMs, today: getDateInZone(nowMs)};
};
