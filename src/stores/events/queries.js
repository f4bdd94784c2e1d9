import {DateTime} from 'luxon';

const OLDER_EVENTS_PAGE_SIZE = 20;

// The phone remembers each distinct query, so the boundary between the two moves only once a month.
const getBoundary = nowMs =>
  DateTime.fromMillis(nowMs, {zone: 'utc'}).startOf('month').toISO();

/** Events that end this month or later, which include every upcoming event. */
export const buildRecentEventsQuery = nowMs => ({
  type: 'event',
  from: getBoundary(nowMs),
  includeChildren: false,
});

export const buildOlderEventsQuery = nowMs => ({
  type: 'event',
  to: getBoundary(nowMs),
  includeChildren: false,
  limit: OLDER_EVENTS_PAGE_SIZE,
});
