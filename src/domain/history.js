import {DateTime} from 'luxon';

/** A date range is `{firstDate, lastDate}`: inclusive ISO dates in the phone's zone. */
export const buildRecentDateRange = (dayCount, nowMs) => {
  const today = DateTime.fromMillis(nowMs);
  return {
    firstDate: today.minus({days: dayCount - 1}).toISODate(),
    lastDate: today.toISODate(),
  };
};

/** Returns the UTC instants `{from, to}` that bound a date range. `to` is exclusive. */
export const getTimeBounds = ({firstDate, lastDate}) => ({
  from: DateTime.fromISO(firstDate).toUTC().toISO(),
  to: DateTime.fromISO(lastDate).plus({days: 1}).toUTC().toISO(),
});

/** Returns `{entry, isFirstOfDay, isLastOfDay}` for each entry, by day in the phone's zone. */
export const markDayBoundaries = entries => {
  const dates = entries.map(entry => DateTime.fromISO(entry.at).toISODate());
  return entries.map((entry, index) => ({
    entry,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
};
