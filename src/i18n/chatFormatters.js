import i18next from 'i18next';
import {DateTime} from 'luxon';
import {formatTime} from './formatters';

const DAYS_PER_WEEK = 7;
const LEFT_TO_RIGHT_MARK = '\u200E';

const countDaysAgo = (timeMs, nowMs) =>
  DateTime.fromMillis(nowMs)
    .startOf('day')
    .diff(DateTime.fromMillis(timeMs).startOf('day'), 'days').days;

/** The time today, then "Yesterday", the weekday, and the date. `time` is an ISO string. */
export const formatRowTime = (time, nowMs) => {
  const dateTime = DateTime.fromISO(time);
  const dayCount = countDaysAgo(dateTime.toMillis(), nowMs);
  if (dayCount <= 1) {
    return dayCount < 1 ? formatTime(time) : i18next.t('common.time.yesterday');
  }
  if (dayCount < DAYS_PER_WEEK) {
    return dateTime.toFormat('ccc');
  }
  const isThisYear = dateTime.hasSame(DateTime.fromMillis(nowMs), 'year');
  return dateTime.toFormat(isThisYear ? 'd LLL' : 'd LLL yyyy');
};

/** Keeps a right-to-left `name` from reordering the sentence that it starts. */
export const formatLeadingName = name => `${LEFT_TO_RIGHT_MARK}${name}`;

/** One line that stands for a message. */
export const formatMessageSummary = ({body, media}) =>
  body.replace(/\s+/g, ' ') ||
  i18next.t('chat.photoCount', {count: media.length});

/** Returns the `{icon, label}` that stand for a deleted or unreadable message. */
export const describeContentlessMessage = ({isDeleted}, isOwn) =>
  isDeleted
    ? {
        icon: 'cancel',
        label: i18next.t(isOwn ? 'chat.deletedOwn' : 'chat.deleted'),
      }
    : {icon: 'alert-circle-outline', label: i18next.t('chat.unreadable')};
