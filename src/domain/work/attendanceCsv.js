import Papa from 'papaparse';
import {toZonedTime} from '../calendarDates';
import {getEntryState} from './attendance';
import {groupByUserId} from './collections';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a value with a line break or leading spaces.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
// LibreOffice, and Excel in much of Europe, also split an unquoted value at these, and run the rest as a formula.
const OTHER_DELIMITER_PATTERN = /[;\t]/;
// A name such as 007 or 3/4, which a spreadsheet would turn into a number or a date.
const NUMERIC_NAME_PATTERN = /^[^\p{L}]*\d[^\p{L}]*$/u;

const COLUMNS = [
  'name',
  'email',
  'date',
  'checkIn',
  'checkOut',
  'zone',
  'hours',
  'minutes',
  'leave',
  'flags',
  'note',
  'memberId',
];

const nameCollator = new Intl.Collator();

const formatInstant = (instant, zone) =>
  instant && toZonedTime(instant, zone).toFormat('yyyy-MM-dd HH:mm:ss');

const escapeNumericName = name =>
  NUMERIC_NAME_PATTERN.test(name) ? `'${name}` : name;

const buildEntryRow = (entry, nowMs, t) => {
  const state = getEntryState(entry, nowMs);
  const flags = [
    state !== 'complete' && state,
    ...entry.flags,
    entry.unsyncedRecord && 'unsent',
  ].filter(Boolean);
  return {
    userId: entry.userId,
    date: entry.date,
    checkIn: formatInstant(entry.checkInAt, entry.zone),
    checkOut: formatInstant(entry.checkOutAt, entry.zone),
    zone: entry.zone,
    ...(state === 'complete' && {
      hours: Number((entry.minuteCount / 60).toFixed(2)),
      minutes: entry.minuteCount,
    }),
    flags: flags.map(flag => t(`work.attendance.flags.${flag}`)).join(', '),
    note: entry.correction?.data.note,
  };
};

/**
 * One row per attendance entry and per day of leave, by member name and then date.
 * `membersById` lacks deleted accounts; `t` translates the headings and labels.
 */
export const buildAttendanceCsv = ({
  entries,
  leaveDays,
  membersById,
  nowMs,
  t,
}) => {
  const rowsByUserId = groupByUserId(
    [
      ...entries.map(entry => buildEntryRow(entry, nowMs, t)),
      ...leaveDays.map(day => ({
        ...day,
        leave: t(`work.leave.types.${day.type}`),
      })),
    ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date)),
  );
  const rows = [...rowsByUserId.keys()]
    .map(memberId => ({
      memberId,
      name: membersById[memberId]?.name ?? t('common.formerMember'),
      email: membersById[memberId]?.email,
    }))
    .sort((first, second) => nameCollator.compare(first.name, second.name))
    .flatMap(member =>
      rowsByUserId.get(member.memberId).map(row => ({
        ...row,
        ...member,
        name: escapeNumericName(member.name),
      })),
    );
  const table = {
    fields: COLUMNS.map(column => t(`work.export.columns.${column}`)),
    data: rows.map(row => COLUMNS.map(column => row[column])),
  };
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(table, {
      escapeFormulae: FORMULA_PATTERN,
      quotes: value => OTHER_DELIMITER_PATTERN.test(value),
    })
  );
};
