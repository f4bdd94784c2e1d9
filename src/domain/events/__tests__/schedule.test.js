import {Settings} from 'luxon';
import {consumesEventQuota, getActivityQuota, getEventQuota} from '../quota';
import {
  isEventInProgress,
  partitionEvents,
  setPeriodEndTime,
  setPeriodStart,
} from '../schedule';

Settings.defaultZone = 'Europe/London';

const NOW_MS = Date.parse('2027-01-15T18:05Z');

const buildEvent = (day, overrides) => ({
  data: {
    startsAt: `2027-01-${day}T18:00:00.000Z`,
    endsAt: `2027-01-${day}T21:00:00.000Z`,
    isCancelled: false,
    ...overrides,
  },
});

describe('partitionEvents', () => {
  it('puts an 18:00 to 21:00 event first, in progress, at 18:05', () => {
    const [later, current] = [buildEvent(16), buildEvent(15)];

    const {upcomingEvents} = partitionEvents([later, current], NOW_MS);

    expect(upcomingEvents).toEqual([current, later]);
    expect(
      upcomingEvents.map(event => isEventInProgress(event.data, NOW_MS)),
    ).toEqual([true, false]);
  });

  it('puts a cancelled event after the other upcoming events', () => {
    const [cancelled, later] = [
      buildEvent(16, {isCancelled: true}),
      buildEvent(20),
    ];

    expect(partitionEvents([cancelled, later], NOW_MS).upcomingEvents).toEqual([
      later,
      cancelled,
    ]);
  });

  it('lists past events most recent first', () => {
    const [older, newer] = [buildEvent(10), buildEvent(14)];

    expect(partitionEvents([older, newer], NOW_MS).pastEvents).toEqual([
      newer,
      older,
    ]);
  });
});

describe('editing a period', () => {
  const period = buildEvent(15).data;

  it('keeps the duration when the start moves', () => {
    expect(setPeriodStart(period, new Date('2027-02-01T09:30:42Z'))).toEqual({
      startsAt: '2027-02-01T09:30:00.000Z',
      endsAt: '2027-02-01T12:30:00.000Z',
    });
  });

  it.each([
    [
      'moves an earlier end time to the next day',
      '2027-01-15T21:00Z',
      '01:00',
      '2027-01-16',
    ],
    [
      'returns an overnight end to the start day',
      '2027-01-16T01:00Z',
      '23:00',
      '2027-01-15',
    ],
    [
      'keeps the last day of a longer event',
      '2027-01-18T21:00Z',
      '10:00',
      '2027-01-18',
    ],
  ])('%s', (_description, endsAt, time, expectedDate) => {
    const result = setPeriodEndTime(
      {...period, endsAt},
      new Date(`2027-01-15T${time}Z`),
    );

    expect(result.endsAt).toBe(`${expectedDate}T${time}:00.000Z`);
  });
});

describe('the activity quota', () => {
  const activities = Array.from({length: 5}, () => ({}));

  it.each([
    ['free', true],
    ['pro', false],
  ])(
    'at five activities on the %s plan has isExhausted %s',
    (plan, isExhausted) => {
      expect(getActivityQuota({activities, plan}).isExhausted).toBe(
        isExhausted,
      );
    },
  );

  it('omits an activity that the server refused for the limit', () => {
    const refusedActivities = [{errorCode: 'activity_limit_reached'}];

    expect(
      getActivityQuota({activities: refusedActivities, plan: 'free'}).usedCount,
    ).toBe(0);
  });
});

describe('the event quota', () => {
  it('counts neither past, cancelled nor refused events', () => {
    const events = [
      buildEvent(14),
      buildEvent(15),
      buildEvent(16),
      buildEvent(17, {isCancelled: true}),
      {...buildEvent(18), errorCode: 'event_limit_reached'},
    ];

    expect(getEventQuota({events, plan: 'free', nowMs: NOW_MS}).usedCount).toBe(
      2,
    );
  });

  it.each([
    ['free', true],
    ['pro', false],
  ])('with 3 events on the %s plan has isExhausted %s', (plan, expected) => {
    const events = [16, 17, 18].map(day => buildEvent(day));

    expect(getEventQuota({events, plan, nowMs: NOW_MS}).isExhausted).toBe(
      expected,
    );
  });

  it.each([
    ['is consumed by a new upcoming event', undefined, true],
    ['is consumed by moving a past event ahead', buildEvent(10).data, true],
    ['is not consumed by postponing an event', buildEvent(16).data, false],
  ])('%s', (_description, previousData, expected) => {
    expect(consumesEventQuota(previousData, buildEvent(20).data, NOW_MS)).toBe(
      expected,
    );
  });
});
