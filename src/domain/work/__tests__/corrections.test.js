import {resolveCorrectedTimes, suggestCheckOutTime} from '../corrections';

const ENTRY = {
  date: '2027-01-12',
  zone: 'Europe/London',
  checkInAt: '2027-01-12T22:00:10.000Z',
};

it.each([
  ['2027-01-14T12:00Z', '06:00'],
  ['2027-01-13T01:30Z', '01:30'],
])(
  'at %s, suggests %s as the end of a night from 22:00',
  (now, expectedTime) => {
    expect(suggestCheckOutTime(ENTRY, Date.parse(now))).toBe(expectedTime);
  },
);

it('does not turn a check-in and check-out within one minute into 24 hours', () => {
  const entry = {...ENTRY, checkOutAt: '2027-01-12T22:00:40.000Z'};

  expect(
    resolveCorrectedTimes(entry, {startTime: '22:00', endTime: '22:00'}),
  ).toEqual({start: entry.checkInAt, end: entry.checkOutAt});
});
