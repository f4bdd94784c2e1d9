import {getClockTime, resolveTimeRange} from '../calendarDates';

const TYPICAL_DAY_DURATION_MS = 8 * 60 * 60_000;

/** Returns the HH:mm that a form offers for an entry's check-out. */
export const suggestCheckOutTime = ({checkInAt, checkOutAt, zone}, nowMs) =>
  getClockTime(
    checkOutAt ??
      Math.min(nowMs, Date.parse(checkInAt) + TYPICAL_DAY_DURATION_MS),
    zone,
  );

/**
 * Returns the instants `{start, end}` for a form's clock times. Unchanged times keep the entry's instants,
 * because equal clock times would otherwise mean 24 hours.
 */
export const resolveCorrectedTimes = (entry, {startTime, endTime}) => {
  const {date, zone, checkInAt, checkOutAt} = entry;
  const isUnchanged =
    checkOutAt &&
    startTime === getClockTime(checkInAt, zone) &&
    endTime === getClockTime(checkOutAt, zone);
  return isUnchanged
    ? {start: checkInAt, end: checkOutAt}
    : resolveTimeRange({date, startTime, endTime, zone});
};
