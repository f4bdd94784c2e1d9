import {Settings} from 'luxon';
import {getTimeBounds} from '../../calendarDates';
import {buildRecentPeriod, markDayBoundaries} from '../history';

beforeAll(() => {
  Settings.defaultZone = 'Europe/London';
});

it('counts today as one of the last 7 days', () => {
  expect(buildRecentPeriod(7, Date.parse('2027-06-15T23:30:00Z'))).toEqual({
    startDate: '2027-06-10',
    endDate: '2027-06-16',
  });
});

it('bounds the day on which the clocks go forward by 23 hours', () => {
  expect(
    getTimeBounds({startDate: '2027-03-28', endDate: '2027-03-28'}),
  ).toEqual({
    from: '2027-03-28T00:00:00.000Z',
    to: '2027-03-28T23:00:00.000Z',
  });
});

it("separates entries at the phone's midnight", () => {
  const entries = [
    '2027-06-16T08:00:00Z',
    '2027-06-15T23:10:00Z',
    '2027-06-15T22:50:00Z',
  ].map(at => ({at}));

  expect(markDayBoundaries(entries)).toMatchObject([
    {isFirstOfDay: true, isLastOfDay: false},
    {isFirstOfDay: false, isLastOfDay: true},
    {isFirstOfDay: true, isLastOfDay: true},
  ]);
});
