import {DateTime} from 'luxon';

const DEFAULT_START_HOUR = 18;
const DEFAULT_DURATION = {hours: 2};

const toTimestamp = dateTime => dateTime.toUTC().toISO();

const compareByStart = (first, second) =>
  Date.parse(first.data.startsAt) - Date.parse(second.data.startsAt);

export const hasEventEnded = (eventData, nowMs) =>
  Date.parse(eventData.endsAt) <= nowMs;

/** True for an event that is in the future or in progress, unless it is cancelled. */
export const isEventActive = (eventData, nowMs) =>
  !eventData.isCancelled && !hasEventEnded(eventData, nowMs);

export const isEventInProgress = (eventData, nowMs) =>
  isEventActive(eventData, nowMs) && Date.parse(eventData.startsAt) <= nowMs;

/** `upcomingEvents` is soonest first, with cancelled events last. `pastEvents` is most recent first. */
export const partitionEvents = (events, nowMs) => ({
  upcomingEvents: events
    .filter(event => !hasEventEnded(event.data, nowMs))
    .sort(
      (first, second) =>
        first.data.isCancelled - second.data.isCancelled ||
        compareByStart(first, second),
    ),
  pastEvents: events
    .filter(event => hasEventEnded(event.data, nowMs))
    .sort((first, second) => compareByStart(second, first)),
});

export const createDefaultPeriod = nowMs => {
  const start = DateTime.fromMillis(nowMs)
    .plus({days: 1})
    .set({hour: DEFAULT_START_HOUR})
    .startOf('hour');
  return {
    startsAt: toTimestamp(start),
    endsAt: toTimestamp(start.plus(DEFAULT_DURATION)),
  };
};

/** Moves the period to start at `date`, keeping its duration. */
export const setPeriodStart = ({startsAt, endsAt}, date) => {
  const start = DateTime.fromJSDate(date).startOf('minute');
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  return {
    startsAt: toTimestamp(start),
    // An end before the start was picked first, for the start that follows.
    endsAt: durationMs > 0 ? toTimestamp(start.plus(durationMs)) : endsAt,
  };
};

export const setPeriodEndDate = ({startsAt}, date) => ({
  startsAt,
  endsAt: toTimestamp(DateTime.fromJSDate(date).startOf('minute')),
});

/** For a period under a day, the end is the first such time after the start: 20:00 to 01:00 ends the next day. */
export const setPeriodEndTime = ({startsAt, endsAt}, date) => {
  const {hour, minute} = DateTime.fromJSDate(date);
  const start = DateTime.fromISO(startsAt);
  const previousEnd = DateTime.fromISO(endsAt);
  const endDay = previousEnd < start.plus({days: 1}) ? start : previousEnd;
  const end = endDay.set({hour, minute});
  return {
    startsAt,
    endsAt: toTimestamp(end > start ? end : end.plus({days: 1})),
  };
};
