import {Settings} from 'luxon';
import {
  formatEventDays,
  formatEventPeriod,
  formatUpcomingTime,
} from '../eventFormatters';
import {initializeI18n} from '..';

const NOW_MS = Date.parse('2027-06-17T12:00Z');
const PARTY = {startsAt: '2027-06-18T16:00Z', endsAt: '2027-06-18T21:00Z'};

beforeAll(() => {
  initializeI18n();
  Settings.now = () => NOW_MS;
});

beforeEach(() => {
  Settings.defaultZone = 'Europe/London';
});

it.each([
  ['Europe/London', 'Friday 18 June, 17:00–22:00'],
  ['America/Toronto', 'Friday 18 June, 12:00–17:00'],
])('formats a period in the zone %s', (zone, expected) => {
  Settings.defaultZone = zone;

  expect(formatEventPeriod(PARTY, NOW_MS)).toBe(expected);
});

it.each([
  ['2027-06-17T12:00Z', 'Tomorrow · 17:00'],
  ['2027-06-17T23:30Z', 'Today · 17:00'],
  ['2027-06-18T16:05Z', 'On now · Until 22:00'],
])('describes the start at %s as "%s"', (now, expected) => {
  expect(formatUpcomingTime(PARTY, Date.parse(now))).toBe(expected);
});

it.each([
  ['2027-05-27T19:00Z', '2027-05-28T01:00Z', 'Thu 27 May'],
  ['2027-06-11T09:00Z', '2027-06-13T15:00Z', '11–13 June'],
  ['2026-05-30T09:00Z', '2026-06-01T15:00Z', '30 May – 1 June 2026'],
])('formats the days from %s to %s as "%s"', (startsAt, endsAt, expected) => {
  expect(formatEventDays({startsAt, endsAt}, NOW_MS)).toBe(expected);
});
