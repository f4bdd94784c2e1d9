/** Five minutes into `buildEvent(15)`. */
export const NOW_MS = Date.parse('2027-01-15T18:05Z');

/** An event from 18:00 to 21:00 on `day` of January 2027. */
export const buildEvent = (day, overrides) => ({
  data: {
    startsAt: `2027-01-${day}T18:00:00.000Z`,
    endsAt: `2027-01-${day}T21:00:00.000Z`,
    isCancelled: false,
    ...overrides,
  },
});
