import {Settings} from 'luxon';
import {NOW_MS, buildEvent} from '../../../../test/support/eventRecords';
import {
  isEventInProgress,
  partitionEvents,
  setPeriodEndTime,
  setPeriodStart,
} from '../schedule';

Settings.defaultZone = 'Europe/London';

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
