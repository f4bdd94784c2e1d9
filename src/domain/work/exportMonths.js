import {addToDate, getPeriod, parseDate} from '../calendarDates';

// Admins can add entries for days before the organisation was created.
const MIN_MONTH_COUNT = 3;

/** The months since the organisation's `createdAt`, newest first. */
export const listExportMonths = (today, createdAt) => {
  const ageInMonths = parseDate(today).diff(
    parseDate(createdAt),
    'months',
  ).months;
  return Array.from(
    {length: Math.max(MIN_MONTH_COUNT, Math.ceil(ageInMonths) + 1)},
    (_, index) => getPeriod(addToDate(today, {months: -index}), 'month'),
  );
};
