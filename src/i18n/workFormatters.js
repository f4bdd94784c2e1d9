import i18next from 'i18next';
import {DateTime, Info} from 'luxon';
import {
  addToDate,
  getDateInZone,
  parseDate,
  toZonedTime,
} from '../domain/calendarDates';
import {joinDetails} from './formatters';

const MAX_LISTED_NAME_COUNT = 4;

// Keeps AM and PM on the line of their time.
const NO_BREAK_SPACE = '\u00A0';

const getYearToken = dateTime =>
  dateTime.year === DateTime.now().year ? '' : ' yyyy';

export const formatCalendarDate = date => {
  const dateTime = parseDate(date);
  return dateTime.toFormat(`ccc d LLLL${getYearToken(dateTime)}`);
};

export const formatLongDate = date => parseDate(date).toFormat('cccc d LLLL');

/** `weekdays` are ISO weekdays, in any order. */
export const formatWeekdays = weekdays =>
  Info.weekdays('short')
    .filter((_, index) => weekdays.includes(index + 1))
    .join(', ');

export const formatMonth = date => parseDate(date).toFormat('LLLL yyyy');

export const formatUpcomingDate = (date, today) => {
  if (date <= today) {
    return i18next.t('common.time.today');
  }
  return date === addToDate(today, {days: 1})
    ? i18next.t('work.tomorrow')
    : formatCalendarDate(date);
};

export const formatPeriod = ({startDate, endDate}) => {
  if (startDate === endDate) {
    return formatCalendarDate(startDate);
  }
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  const yearToken = getYearToken(end);
  return start.hasSame(end, 'month')
    ? `${start.day}–${end.toFormat(`d LLLL${yearToken}`)}`
    : `${start.toFormat('d LLL')} – ${end.toFormat(`d LLL${yearToken}`)}`;
};

export const formatClockTime = (instant, zone) =>
  toZonedTime(instant, zone)
    .toLocaleString(DateTime.TIME_SIMPLE, {
      locale: i18next.language,
    })
    .replace(' ', NO_BREAK_SPACE);

/** Names the zone when its offset differs from the phone's. */
export const formatZonedTime = (instant, zone) => {
  const time = toZonedTime(instant, zone);
  const text = formatClockTime(instant, zone);
  return time.offset === toZonedTime(instant).offset
    ? text
    : `${text} ${time.toFormat("'GMT'Z")}`;
};

export const formatTimeRange = ({start, end}, zone) =>
  `${formatClockTime(start, zone)}–${formatZonedTime(end, zone)}`;

export const formatAttendanceTimes = ({checkInAt, checkOutAt}, zone) =>
  checkOutAt
    ? formatTimeRange({start: checkInAt, end: checkOutAt}, zone)
    : i18next.t('work.attendance.inAt', {
        time: formatZonedTime(checkInAt, zone),
      });

export const formatInstantDate = (instant, zone) =>
  formatCalendarDate(getDateInZone(instant, zone));

export const formatDateAndTime = (instant, zone) =>
  `${formatInstantDate(instant, zone)}, ${formatZonedTime(instant, zone)}`;

/** "New York" for America/New_York. */
export const formatZoneName = zone =>
  zone.split('/').at(-1).replaceAll('_', ' ');

export const formatShift = shift => {
  const start = toZonedTime(shift.start);
  return `${start.toFormat(`ccc d LLL${getYearToken(start)}`)}, ${formatTimeRange(shift)}`;
};

export const formatLeave = request =>
  joinDetails(
    i18next.t(`work.leave.shortTypes.${request.type}`),
    formatPeriod(request),
  );

export const formatDuration = minuteCount => {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (minutes === 0) {
    return i18next.t('work.wholeHours', {hours});
  }
  return hours === 0
    ? i18next.t('work.minutesOnly', {minutes})
    : i18next.t('work.duration', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
};

/** "Tom", "Tom and Aisha", or "Tom, Aisha, Niamh and 5 others". */
export const formatNames = names => {
  const items =
    names.length > MAX_LISTED_NAME_COUNT
      ? [
          ...names.slice(0, MAX_LISTED_NAME_COUNT - 1),
          i18next.t('work.otherCount', {
            count: names.length - MAX_LISTED_NAME_COUNT + 1,
          }),
        ]
      : names;
  return items.length === 1
    ? items[0]
    : i18next.t('work.nameList', {
        names: items.slice(0, -1).join(', '),
        lastName: items.at(-1),
      });
};
