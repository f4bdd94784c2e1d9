import i18next from 'i18next';
import {Settings} from 'luxon';
import {initializeI18n} from '../../../../../i18n';
import {
  describeCorrectionChange,
  describeSettingsChange,
  describeShiftChange,
} from '../workChanges';

const DATE = '2027-06-17';

beforeAll(() => {
  initializeI18n();
  Settings.defaultZone = 'utc';
  Settings.now = () => Date.parse(DATE);
});

describe('an entry that was corrected twice', () => {
  const buildTimes = time => ({
    checkInAt: `${DATE}T${time}Z`,
    checkOutAt: `${DATE}T17:00Z`,
  });
  const entry = {
    date: DATE,
    zone: 'utc',
    record: {data: buildTimes('10:00')},
    correction: {
      version: 2,
      data: {...buildTimes('12:00'), previous: buildTimes('11:00')},
    },
  };

  it.each([
    [1, '10:00–17:00', '11:00–17:00'],
    [2, '11:00–17:00', '12:00–17:00'],
  ])('describes version %i as %s to %s', (version, previousValue, value) => {
    expect(describeCorrectionChange(entry, version).change).toEqual({
      previousValue,
      value,
    });
  });

  it('strikes nothing through when only the reason changed', () => {
    const times = buildTimes('11:00');
    const correction = {version: 2, data: {...times, previous: times}};

    expect(describeCorrectionChange({...entry, correction}, 2)).toEqual({
      detail: 'Thu 17 June · 11:00–17:00',
    });
  });
});

describe('a shift at version 3', () => {
  const buildTimes = (date, time) => ({
    start: `${date}T${time}Z`,
    end: `${date}T18:00Z`,
  });
  const buildRecord = previous => ({
    version: 3,
    data: {...buildTimes(DATE, '11:00'), previous},
  });

  it.each([
    [
      3,
      {
        detail: 'Thu 17 June',
        change: {previousValue: '10:00–18:00', value: '11:00–18:00'},
      },
    ],
    [2, {detail: 'Thu 17 June · 10:00–18:00'}],
    [1, {}],
  ])('describes what it holds of version %i', (version, expected) => {
    expect(
      describeShiftChange(buildRecord(buildTimes(DATE, '10:00')), version),
    ).toEqual(expected);
  });

  it('names both dates of a move to another day', () => {
    const record = buildRecord(buildTimes('2027-06-16', '11:00'));

    expect(describeShiftChange(record, 3).change).toEqual({
      previousValue: 'Wed 16 Jun, 11:00–18:00',
      value: 'Thu 17 Jun, 11:00–18:00',
    });
  });
});

describe('leave settings', () => {
  const previous = {annualLeaveDayCount: null, workingWeekdays: [1, 2]};
  const record = {
    version: 2,
    data: {annualLeaveDayCount: 25, workingWeekdays: [2, 1], previous},
  };

  it('shows only the value that changed', () => {
    expect(describeSettingsChange(record, 2, i18next.t).change).toEqual({
      previousValue: 'No allowance',
      value: '25 days a year',
    });
  });

  it('shows no values for an entry without a version', () => {
    expect(describeSettingsChange(record, undefined, i18next.t)).toEqual({
      detail: '',
    });
  });
});
