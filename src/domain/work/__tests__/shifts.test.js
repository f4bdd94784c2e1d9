import {Settings} from 'luxon';
import {
  addToDate,
  countMinutes,
  getPeriod,
  listWeeksWithin,
  resolveTimeRange,
} from '../../calendarDates';
import {
  buildShiftDrafts,
  copyShiftToNextWeek,
  createConflictFinder,
  planWeekCopy,
} from '../shifts';

const zone = 'Europe/London';

const buildShift = (date, startTime = '09:00', endTime = '17:00') => ({
  teamId: 'desk',
  userId: 'ada',
  zone,
  ...resolveTimeRange({date, startTime, endTime, zone}),
});

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe('weeks', () => {
  it('follows the week of 21 December 2026 with 28 December to 3 January', () => {
    expect(getPeriod(addToDate('2026-12-21', {week: 1}), 'week')).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
    });
  });

  it("clips a month's first and last weeks", () => {
    const weeks = listWeeksWithin(getPeriod('2027-06-17', 'month'));

    expect([weeks[0], weeks.at(-1)]).toEqual([
      {startDate: '2027-06-01', endDate: '2027-06-06'},
      {startDate: '2027-06-28', endDate: '2027-06-30'},
    ]);
  });
});

describe('when the clocks go forward in London', () => {
  it.each([zone, 'America/Toronto'])(
    'an admin in %s copies 09:00 as 09:00',
    adminZone => {
      Settings.defaultZone = adminZone;

      expect(copyShiftToNextWeek(buildShift('2027-03-22'))).toMatchObject({
        start: '2027-03-29T08:00:00.000Z',
        end: '2027-03-29T16:00:00.000Z',
      });
    },
  );

  it('a shift from 22:00 to 06:00 lasts 7 hours', () => {
    const {start, end} = buildShift('2027-03-27', '22:00', '06:00');

    expect(countMinutes(start, end)).toBe(7 * 60);
  });

  it('the copy of that shift lasts 8 hours', () => {
    const {start, end} = copyShiftToNextWeek(
      buildShift('2027-03-27', '22:00', '06:00'),
    );

    expect(countMinutes(start, end)).toBe(8 * 60);
  });
});

describe('planWeekCopy', () => {
  const sourceShifts = [buildShift('2027-06-14'), buildShift('2027-06-15')];

  it('skips shifts that already exist', () => {
    const existingShifts = [buildShift('2027-06-21')];

    expect(
      planWeekCopy({sourceShifts, existingShifts, memberIds: ['ada']}),
    ).toEqual([buildShift('2027-06-22')]);
  });

  it('skips people who left the team', () => {
    expect(
      planWeekCopy({sourceShifts, existingShifts: [], memberIds: ['ben']}),
    ).toEqual([]);
  });
});

describe('conflicts', () => {
  const nightShift = {
    ...buildShift('2027-06-14', '22:00', '06:00'),
    id: 'night',
    teamId: 'other',
  };
  const findConflict = createConflictFinder({
    shifts: [nightShift],
    leaveRequests: [
      {
        userId: 'ada',
        status: 'approved',
        startDate: '2027-06-18',
        endDate: '2027-06-18',
      },
    ],
  });

  it.each([
    [
      "starts during another team's night shift",
      buildShift('2027-06-15', '05:00'),
      'overlap',
    ],
    [
      'starts as the night shift ends',
      buildShift('2027-06-15', '06:00'),
      undefined,
    ],
    ['is the stored shift itself', nightShift, undefined],
    [
      "is another member's",
      {...nightShift, id: 'second', userId: 'ben'},
      undefined,
    ],
    [
      'runs into a day of leave',
      buildShift('2027-06-17', '22:00', '06:00'),
      'leave',
    ],
    [
      'ends as the leave begins',
      buildShift('2027-06-17', '16:00', '00:00'),
      undefined,
    ],
  ])('classifies a shift that %s', (_, shift, expectedKind) => {
    expect(findConflict(shift)?.kind).toBe(expectedKind);
  });
});

it("builds a draft per member and day, one of them with the edited shift's id", () => {
  Settings.defaultZone = zone;
  const values = {
    teamId: 'desk',
    date: '2027-06-15',
    extraWeekdays: [1],
    startTime: '09:00',
    endTime: '17:00',
    userIds: ['ada', 'ben'],
  };

  expect(buildShiftDrafts(values, {id: 'edited', userId: 'ada', zone})).toEqual(
    [
      buildShift('2027-06-14'),
      {...buildShift('2027-06-14'), userId: 'ben'},
      {...buildShift('2027-06-15'), id: 'edited'},
      {...buildShift('2027-06-15'), userId: 'ben'},
    ],
  );
});
