import i18next from 'i18next';
import {DateTime} from 'luxon';
import {isEventInProgress} from '../domain/events/schedule';
import {formatDate, formatDay, formatTime, joinDetails} from './formatters';

const lastsUnderOneDay = ({startsAt, endsAt}) =>
  DateTime.fromISO(endsAt) < DateTime.fromISO(startsAt).plus({days: 1});

const formatUpcomingDay = (timestamp, now) =>
  DateTime.fromISO(timestamp).hasSame(now.plus({days: 1}), 'day')
    ? i18next.t('events.time.tomorrow')
    : formatDay(timestamp, now.toMillis());

/** "Tomorrow · 17:00", or "On now · Until 21:00". */
export const formatUpcomingTime = (eventData, nowMs) => {
  const {startsAt, endsAt} = eventData;
  const now = DateTime.fromMillis(nowMs);
  if (!isEventInProgress(eventData, nowMs)) {
    return joinDetails(formatUpcomingDay(startsAt, now), formatTime(startsAt));
  }
  const endsWithinOneDay = DateTime.fromISO(endsAt) < now.plus({days: 1});
  return joinDetails(
    i18next.t('events.time.inProgress'),
    i18next.t('events.time.until', {
      end: endsWithinOneDay ? formatTime(endsAt) : formatDate(endsAt),
    }),
  );
};

/** "Thu 27 May", or "11–13 June". */
export const formatEventDays = (eventData, nowMs) => {
  const {startsAt, endsAt} = eventData;
  const start = DateTime.fromISO(startsAt);
  const end = DateTime.fromISO(endsAt);
  if (lastsUnderOneDay(eventData)) {
    return formatDate(startsAt);
  }
  const endText = end.toFormat(
    end.hasSame(DateTime.fromMillis(nowMs), 'year') ? 'd LLLL' : 'd LLLL yyyy',
  );
  return start.hasSame(end, 'month')
    ? `${start.day}–${endText}`
    : `${start.toFormat('d LLLL')} – ${endText}`;
};

/** "Friday 18 June, 17:00–22:00", in the phone's zone. */
export const formatEventPeriod = (eventData, nowMs) => {
  const {startsAt, endsAt} = eventData;
  if (!lastsUnderOneDay(eventData)) {
    return [startsAt, endsAt]
      .map(timestamp => `${formatDate(timestamp)}, ${formatTime(timestamp)}`)
      .join(' –\n');
  }
  const start = DateTime.fromISO(startsAt);
  const day = start.toFormat(
    start.hasSame(DateTime.fromMillis(nowMs), 'year')
      ? 'cccc d LLLL'
      : 'cccc d LLLL yyyy',
  );
  return `${day}, ${formatTime(startsAt)}–${formatTime(endsAt)}`;
};

/** "The Boathouse" for "The Boathouse, Clevedon". */
export const formatVenue = location => location.split(/[,،，、]/)[0];

/** "31 going · The Boathouse". */
export const formatAttendance = ({isCancelled, location}, goingCount) =>
  joinDetails(
    !isCancelled &&
      goingCount > 0 &&
      i18next.t('events.rsvp.goingCount', {count: goingCount}),
    formatVenue(location),
  );

/** "Going · 31", or "Going" while `count` is unknown. */
export const formatResponse = (response, count) => {
  const label = i18next.t(`events.rsvp.${response}`);
  return count === undefined
    ? label
    : i18next.t('events.rsvp.withCount', {label, count});
};
