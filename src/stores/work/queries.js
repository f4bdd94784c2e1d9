import {
  addToDate,
  getPeriod,
  getTimeBounds,
  toEffectiveAt,
} from '../../domain/calendarDates';

const PAGE_SIZE = 200;

export const SETTINGS_QUERY = {type: 'org_settings'};

export const PENDING_LEAVE_QUERY = {
  type: 'leave_request',
  isChildless: true,
  limit: PAGE_SIZE,
};

/** The weeks of the viewer's attendance and shifts that the Work tab loads. */
export const getNearbyWeeks = today => {
  const {startDate, endDate} = getPeriod(today, 'week');
  return {
    startDate: addToDate(startDate, {weeks: -1}),
    endDate: addToDate(endDate, {weeks: 3}),
  };
};

/** Without `userId`, an admin receives every member's entries. */
export const buildAttendanceQuery = (period, userId) => ({
  type: 'attendance',
  authorId: userId,
  from: toEffectiveAt(period.startDate),
  to: toEffectiveAt(addToDate(period.endDate, {days: 1})),
  limit: PAGE_SIZE,
});

export const buildMemberLeaveQuery = userId => ({
  type: 'leave_request',
  authorId: userId,
  limit: PAGE_SIZE,
});

/**
 * Every request that can touch `period`: a request is indexed by its end date and lasts a year at most.
 * The bounds are whole months, so that neighbouring periods share one query.
 */
export const buildPeriodLeaveQuery = ({startDate, endDate}) => ({
  type: 'leave_request',
  from: toEffectiveAt(getPeriod(startDate, 'month').startDate),
  to: toEffectiveAt(
    addToDate(getPeriod(endDate, 'month').startDate, {years: 1, months: 1}),
  ),
  limit: PAGE_SIZE,
});

/** The shifts that start within `period` in the phone's zone. */
export const buildShiftQuery = (period, {teamId, userId} = {}) => ({
  type: 'shift',
  parentId: teamId,
  authorId: userId,
  ...getTimeBounds(period),
  limit: PAGE_SIZE,
});
