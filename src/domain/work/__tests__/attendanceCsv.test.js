import i18next from 'i18next';
import Papa from 'papaparse';
import {initializeI18n} from '../../../i18n';
import {buildAttendanceCsv} from '../attendanceCsv';

const ENTRY = {
  userId: 'ada',
  date: '2027-07-13',
  zone: 'America/Toronto',
  checkInAt: '2027-07-13T22:30:00.000Z',
  checkOutAt: '2027-07-14T11:10:00.000Z',
  minuteCount: 760,
  flags: [],
};

const buildCsv = ({name = 'Ada', ...overrides} = {}) =>
  buildAttendanceCsv({
    entries: [ENTRY],
    leaveDays: [],
    membersById: {ada: {name, email: 'ada@test.example'}},
    nowMs: Date.parse('2027-08-01'),
    t: i18next.t,
    ...overrides,
  });

const buildRows = overrides =>
  Papa.parse(buildCsv(overrides), {header: true}).data;

beforeAll(() => initializeI18n());

it('starts with a byte order mark', () => {
  expect(buildCsv()).toMatch(/^\uFEFFName,Email,Date,/);
});

it("writes times in the member's zone and hours as a number", () => {
  expect(buildRows()).toMatchObject([
    {
      Date: '2027-07-13',
      'Check-in': '2027-07-13 18:30:00',
      'Check-out': '2027-07-14 07:10:00',
      'Time zone': 'America/Toronto',
      Hours: '12.67',
      'Total minutes': '760',
    },
  ]);
});

it.each(['=SUM(A1:A9)', '+1', '-1', '@A1', ' =1', '=1\n+1', '007', '3/4'])(
  'writes the name %j as text',
  name => {
    expect(buildRows({name})[0].Name).toBe(`'${name}`);
  },
);

it('quotes a name that a semicolon would split into a formula', () => {
  expect(buildCsv({name: 'Ada;=1+1'})).toContain('\n"Ada;=1+1",');
});

it('preserves commas, quotes and non-ASCII text', () => {
  const name = 'Marín, Sofia "ليلى"';

  expect(buildRows({name})[0].Name).toBe(name);
});

it('leaves the hours of a missing check-out empty', () => {
  const entries = [{...ENTRY, checkOutAt: undefined, minuteCount: 0}];

  expect(buildRows({entries})).toMatchObject([
    {Hours: '', Labels: 'No check-out'},
  ]);
});

it('labels an entry with a change that has not reached the server', () => {
  const entries = [{...ENTRY, unsyncedRecord: {syncState: 'failed'}}];

  expect(buildRows({entries})[0].Labels).toBe('Not sent');
});

it('lists days of leave among the entries, by date', () => {
  const leaveDays = [{userId: 'ada', date: '2027-07-12', type: 'sick'}];

  expect(buildRows({leaveDays})).toMatchObject([
    {Date: '2027-07-12', Leave: 'Sick leave'},
    {Date: '2027-07-13', Leave: ''},
  ]);
});

it('lists a deleted account as a former member', () => {
  expect(buildRows({membersById: {}})).toMatchObject([
    {Name: 'Former member', 'Member ID': 'ada'},
  ]);
});
