import {
  arePeriodsOverlapping,
  containsDate,
  countDays,
  getPeriod,
  getWeekday,
  listDates,
  parseDate,
  toEffectiveAt,
} from './calendarDates';
import {findUnsyncedRecord} from './syncState';
import {indexByParentId} from './work/collections';

export const LEAVE_TYPES = ['annual', 'sick', 'other'];

const MAX_LEAVE_DAY_COUNT = 366;

/** Returns an error code, or undefined for valid dates. */
export const findLeaveDatesError = period => {
  if (period.endDate < period.startDate) {
    return 'leave_ends_before_start';
  }
  return countDays(period) > MAX_LEAVE_DAY_COUNT ? 'leave_too_long' : undefined;
};

export const listApprovedLeave = (requests, period) =>
  requests.filter(
    request =>
      request.status === 'approved' && arePeriodsOverlapping(request, period),
  );

/** Returns the same member's other approved request that shares a date with `request`, or undefined. */
export const findOverlappingLeave = (request, existingRequests) =>
  listApprovedLeave(existingRequests, request).find(
    existing =>
      existing.userId === request.userId &&
      (request.id === undefined || existing.id !== request.id),
  );

export const findLeaveOnDate = (requests, userId, date) =>
  findOverlappingLeave({userId, startDate: date, endDate: date}, requests);

export const listWorkingDates = (period, workingWeekdays) =>
  listDates(period).filter(date => workingWeekdays.includes(getWeekday(date)));

/** Returns `{userId, date, type}` for each working day of approved leave within `period`. */
export const listLeaveDays = (requests, period, workingWeekdays) =>
  listApprovedLeave(requests, period).flatMap(request =>
    listWorkingDates(request, workingWeekdays)
      .filter(date => containsDate(period, date))
      .map(date => ({userId: request.userId, date, type: request.type})),
  );

/** Counts one member's annual leave in the year of `today`. `remainingDayCount` is null without an allowance. */
export const calculateLeaveBalance = (requests, today, settings) => {
  const {annualLeaveDayCount, workingWeekdays} = settings;
  const days = listLeaveDays(
    requests,
    getPeriod(today, 'year'),
    workingWeekdays,
  ).filter(day => day.type === 'annual');
  const takenDayCount = days.filter(day => day.date <= today).length;
  return {
    takenDayCount,
    bookedDayCount: days.length - takenDayCount,
    remainingDayCount:
      annualLeaveDayCount === null
        ? null
        : Number((annualLeaveDayCount - days.length).toFixed(2)),
  };
};

/** Returns `{year, remainingDayCount}` for each year that `request` would draw on once approved. */
export const forecastLeaveBalances = (request, requests, settings) => {
  if (request.type !== 'annual' || settings.annualLeaveDayCount === null) {
    return [];
  }
  const forecastRequests = [
    ...requests.filter(other => other.id !== request.id),
    {...request, status: 'approved'},
  ];
  const yearStartDates = new Set(
    [request.startDate, request.endDate].map(
      date => getPeriod(date, 'year').startDate,
    ),
  );
  return [...yearStartDates].map(date => ({
    year: parseDate(date).year,
    remainingDayCount: calculateLeaveBalance(forecastRequests, date, settings)
      .remainingDayCount,
  }));
};

/** An admin declines another member's pending request instead. Once leave has begun, only an admin can cancel it. */
export const canCancelLeave = (request, {userId, isAdmin, today}) =>
  (request.status === 'pending' && request.userId === userId) ||
  (request.status === 'approved' && (isAdmin || request.startDate > today));

const omitFailed = record =>
  record?.syncState === 'failed' ? undefined : record;

const toLeaveRequest = (record, decisionRecord, cancellationRecord) => {
  const decision = omitFailed(decisionRecord);
  const cancellation = omitFailed(cancellationRecord);
  return {
    ...record.data,
    id: record.id,
    userId: record.authorId,
    version: record.version,
    requestedAt: record.createdAt,
    status: cancellation ? 'cancelled' : (decision?.data.status ?? 'pending'),
    decidedBy: decision?.updatedBy,
    decision,
    cancellation,
    unsyncedRecord: findUnsyncedRecord([
      record,
      decisionRecord,
      cancellationRecord,
    ]),
  };
};

/** Joins the three record types into leave requests, ordered by start date. */
export const joinLeaveRecords = ({requests, decisions, cancellations}) => {
  const decisionsByRequestId = indexByParentId(decisions);
  const cancellationsByRequestId = indexByParentId(cancellations);
  return (
    requests
      // A request indexed under another date would be missing from date queries.
      .filter(
        ({effectiveAt, data}) => effectiveAt === toEffectiveAt(data.endDate),
      )
      .map(record =>
        toLeaveRequest(
          record,
          decisionsByRequestId.get(record.id),
          cancellationsByRequestId.get(record.id),
        ),
      )
      .sort(
        (first, second) =>
          Date.parse(first.startDate) - Date.parse(second.startDate),
      )
  );
};
