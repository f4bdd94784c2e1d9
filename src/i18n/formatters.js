import i18next from 'i18next';
import {DateTime} from 'luxon';

/** `time` is an ISO string or milliseconds since the epoch. */
const toDateTime = time => DateTime.fromJSDate(new Date(time));

export const formatTime = time =>
  toDateTime(time).toLocaleString(DateTime.TIME_SIMPLE, {
    locale: i18next.language,
  });

export const formatDate = time => {
  const dateTime = toDateTime(time);
  return dateTime.toFormat(
    dateTime.hasSame(DateTime.now(), 'year') ? 'ccc d LLLL' : 'd LLLL yyyy',
  );
};

/** Returns "Today", "Yesterday" or the date. */
export const formatDay = (time, nowMs) => {
  const dateTime = toDateTime(time);
  const now = toDateTime(nowMs);
  if (dateTime.hasSame(now, 'day')) {
    return i18next.t('common.time.today');
  }
  return dateTime.hasSame(now.minus({days: 1}), 'day')
    ? i18next.t('common.time.yesterday')
    : formatDate(time);
};

export const formatRelativeTime = (time, nowMs) => {
  const dateTime = toDateTime(time);
  const now = toDateTime(nowMs);
  const minuteCount = Math.floor(now.diff(dateTime).as('minutes'));
  if (minuteCount < 1) {
    return i18next.t('common.time.justNow');
  }
  if (minuteCount < 60) {
    return i18next.t('common.time.minutesAgo', {count: minuteCount});
  }
  if (dateTime.hasSame(now, 'day')) {
    return i18next.t('common.time.hoursAgo', {
      count: Math.floor(minuteCount / 60),
    });
  }
  return formatDay(time, nowMs);
};

/** Returns the sentence that the user sees for an error `code`. */
export const formatError = code =>
  i18next.t([`errors.${code}`, 'errors.unknown']);

/** Joins the truthy `details` into one line of metadata. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

/** Joins the truthy `lines`. */
export const joinLines = (...lines) => lines.filter(Boolean).join('\n');

/** Joins the truthy `paragraphs` of a dialog's body. */
export const joinParagraphs = (...paragraphs) =>
  paragraphs.filter(Boolean).join('\n\n');
