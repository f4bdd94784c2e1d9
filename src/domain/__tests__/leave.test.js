import {Settings} from 'luxon';
import {formatPeriod} from '../../i18n/workFormatters';
import {toEffectiveAt} from '../calendarDates';
import {parseAllowanceText} from '../records/work';
import {
  calculateLeaveBalance,
  canCancelLeave,
  findLeaveDatesError,
  findOverlappingLeave,
  forecastLeaveBalances,
  joinLeaveRecords,
} from '../leave';

const SETTINGS = {annualLeaveDayCount: 25, workingWeekdays: [1, 2, 3, 4, 5]};

const buildRequest = overrides => ({
  id: 'existing',
  userId: 'ada',
  type: 'annual',
  startDate: '2027-05-17',
  endDate: '2027-05-21',
  status: 'approved',
  ...overrides,
});

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe('findOverlappingLeave', () => {
  const approved = buildRequest();
  const pending = buildRequest({id: 'new', status: 'pending'});

  it.each([
    ['2027-05-21', '2027-05-24'],
    ['2027-05-10', '2027-05-17'],
    ['2027-05-18', '2027-05-18'],
    ['2027-05-01', '2027-05-31'],
  ])('returns the approved request for %s to %s', (startDate, endDate) => {
    expect(
      findOverlappingLeave({...pending, startDate, endDate}, [approved]),
    ).toBe(approved);
  });

  it.each([
    {status: 'pending'},
    {status: 'rejected'},
    {status: 'cancelled'},
    {userId: 'ben'},
    {id: 'new'},
    {startDate: '2027-05-22', endDate: '2027-05-23'},
    {startDate: '2027-05-10', endDate: '2027-05-16'},
  ])('ignores an existing request with %j', overrides => {
    expect(
      findOverlappingLeave(pending, [buildRequest(overrides)]),
    ).toBeUndefined();
  });

  it('compares requests without ids', () => {
    const existing = buildRequest({id: undefined});

    expect(findOverlappingLeave({...pending, id: undefined}, [existing])).toBe(
      existing,
    );
  });
});

describe('leave dates', () => {
  it.each([
    ['2027-05-18', undefined],
    ['2027-05-17', 'leave_ends_before_start'],
    ['2028-05-18', 'leave_too_long'],
  ])('from 2027-05-18 to %s have the error %s', (endDate, expectedCode) => {
    expect(findLeaveDatesError({startDate: '2027-05-18', endDate})).toBe(
      expectedCode,
    );
  });

  it.each(['America/Toronto', 'Pacific/Auckland'])(
    'read the same in %s',
    zone => {
      Settings.defaultZone = zone;

      expect(
        formatPeriod({startDate: '2027-05-18', endDate: '2027-05-18'}),
      ).toMatch(/^Tue 18 May/);
    },
  );
});

describe('the balance', () => {
  it('counts working days up to today as taken and later ones as booked', () => {
    const requests = [buildRequest({endDate: '2027-05-25'})];

    expect(calculateLeaveBalance(requests, '2027-05-18', SETTINGS)).toEqual({
      takenDayCount: 2,
      bookedDayCount: 5,
      remainingDayCount: 18,
    });
  });

  it('counts only approved annual leave', () => {
    const requests = [
      buildRequest({type: 'sick'}),
      buildRequest({status: 'pending'}),
    ];

    expect(
      calculateLeaveBalance(requests, '2027-06-01', SETTINGS).remainingDayCount,
    ).toBe(25);
  });

  it("follows the organisation's working days, without an allowance", () => {
    const settings = {annualLeaveDayCount: null, workingWeekdays: [5, 6, 7]};
    const requests = [buildRequest({endDate: '2027-05-23'})];

    expect(
      calculateLeaveBalance(requests, '2027-06-01', settings),
    ).toMatchObject({
      takenDayCount: 3,
      remainingDayCount: null,
    });
  });

  it('splits a request over New Year between both allowances', () => {
    const request = buildRequest({
      status: 'pending',
      startDate: '2026-12-28',
      endDate: '2027-01-04',
    });

    expect(forecastLeaveBalances(request, [request], SETTINGS)).toEqual([
      {year: 2026, remainingDayCount: 21},
      {year: 2027, remainingDayCount: 23},
    ]);
  });

  it('counts a request once in its forecast after it is approved', () => {
    const request = buildRequest();

    expect(forecastLeaveBalances(request, [request], SETTINGS)).toEqual([
      {year: 2027, remainingDayCount: 20},
    ]);
  });

  it.each([
    [' 25 ', 25],
    ['22,5', 22.5],
    ['', null],
    ['-1', undefined],
    ['367', undefined],
    ['ten', undefined],
  ])('parses the allowance %j as %s', (text, expected) => {
    expect(parseAllowanceText(text).data).toBe(expected);
  });
});

it.each([
  {today: '2027-05-16', isAdmin: false, expected: true},
  {today: '2027-05-17', isAdmin: false, expected: false},
  {today: '2027-05-17', isAdmin: true, expected: true},
])(
  'canCancelLeave is $expected on $today with isAdmin $isAdmin',
  ({expected, ...viewer}) => {
    expect(canCancelLeave(buildRequest(), {userId: 'ada', ...viewer})).toBe(
      expected,
    );
  },
);

it('skips a request whose effectiveAt is not its endDate', () => {
  const record = {
    id: 'request',
    effectiveAt: toEffectiveAt('2020-01-01'),
    data: buildRequest(),
  };

  expect(
    joinLeaveRecords({requests: [record], decisions: [], cancellations: []}),
  ).toEqual([]);
});
