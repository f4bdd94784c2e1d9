import {DateTime} from 'luxon';

// A date is a yyyy-MM-dd string without a zone, and a period is an inclusive `{startDate, endDate}`.
// An instant is an ISO string in UTC or epoch milliseconds. An omitted `zone` is the phone's.

const MINUTE_MS = 60_000;
const UTC_DAY_MS = 24 * 60 * MINUTE_MS;

export const parseDate = date => DateTime.fromISO(date, {zone: 'utc'});

/** The one spelling of a date as a record's `effectiveAt`. */
export const toEffectiveAt = date => `${date}T00:00:00.000Z`;

export const addToDate = (date, duration) =>
  parseDate(date).plus(duration).toISODate();

export const getWeekday = date => parseDate(date).weekday;

/** `unit` is `week` (Monday to Sunday), `month` or `year`. */
export const getPeriod = (date, unit) => ({
  startDate: parseDate(date).startOf(unit).toISODate(),
  endDate: parseDate(date).endOf(unit).toISODate(),
});

/** Widens a period enough to cover overnight work in any other zone. */
export const padPeriod = ({startDate, endDate}) => ({
  startDate: addToDate(startDate, {days: -2}),
  endDate: addToDate(endDate, {days: 2}),
});

// Every downloaded leave request is validated with this, and Luxon's `diff` would be most of that cost.
export const countDays = ({startDate, endDate}) =>
  (Date.parse(endDate) - Date.parse(startDate)) / UTC_DAY_MS + 1;

export const listDates = period =>
  Array.from({length: countDays(period)}, (_, days) =>
    addToDate(period.startDate, {days}),
  );

/** Splits `period` into weeks. The first and the last may be partial. */
export const listWeeksWithin = period =>
  listDates(period)
    .filter((date, index) => index === 0 || getWeekday(date) === 1)
    .map(startDate => {
      const {endDate} = getPeriod(startDate, 'week');
      return {
        startDate,
        endDate: endDate < period.endDate ? endDate : period.endDate,
      };
    });

export const containsDate = (period, date) =>
  period.startDate <= date && date <= period.endDate;

export const arePeriodsOverlapping = (first, second) =>
  first.startDate <= second.endDate && second.startDate <= first.endDate;

export const getLocalZone = () => DateTime.local().zoneName;

export const toZonedTime = (instant, zone) =>
  DateTime.fromJSDate(new Date(instant), {zone});

export const getDateInZone = (instant, zone) =>
  toZonedTime(instant, zone).toISODate();

export const endsOnLaterDate = (start, end, zone) =>
  getDateInZone(end, zone) > getDateInZone(start, zone);

/** Returns HH:mm. */
export const getClockTime = (instant, zone) =>
  toZonedTime(instant, zone).toFormat('HH:mm');

export const toInstant = (date, clockTime, zone) =>
  DateTime.fromISO(`${date}T${clockTime}`, {zone}).toUTC().toISO();

/** Returns the instants `{from, to}` that bound a period in the phone's zone. `to` is exclusive. */
export const getTimeBounds = ({startDate, endDate}) => ({
  from: toInstant(startDate, '00:00'),
  to: toInstant(addToDate(endDate, {days: 1}), '00:00'),
});

/** Returns the instants `{start, end}`. An `endTime` at or before `startTime` falls on the next day. */
export const resolveTimeRange = ({date, startTime, endTime, zone}) => ({
  start: toInstant(date, startTime, zone),
  end: toInstant(
    endTime > startTime ? date : addToDate(date, {days: 1}),
    endTime,
    zone,
  ),
});

/** Seconds are dropped first, so that a duration agrees with the two clock times shown beside it. */
export const countMinutes = (start, end) =>
  Math.max(
    0,
    Math.floor(new Date(end) / MINUTE_MS) -
      Math.floor(new Date(start) / MINUTE_MS),
  );
