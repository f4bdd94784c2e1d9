import {NOW_MS, buildEvent} from '../../../../test/support/eventRecords';
import {consumesEventQuota, getActivityQuota, getEventQuota} from '../quota';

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
