import {addToDate, getDateInZone} from '../calendarDates';

/** The last `dayCount` days in the phone's zone, today included. */
export const buildRecentPeriod = (dayCount, nowMs) => {
  const endDate = getDateInZone(nowMs);
  return {startDate: addToDate(endDate, {days: 1 - dayCount}), endDate};
};

/** Returns `{entry, isFirstOfDay, isLastOfDay}` for each entry, by day in the phone's zone. */
export const markDayBoundaries = entries => {
  const dates = entries.map(entry => getDateInZone(entry.at));
  return entries.map((entry, index) => ({
    entry,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
};
