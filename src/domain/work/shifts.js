import {
  addToDate,
  countMinutes,
  getClockTime,
  getDateInZone,
  getLocalZone,
  getPeriod,
  getWeekday,
  listDates,
  resolveTimeRange,
} from '../calendarDates';
import {groupByUserId} from './collections';
import {findOverlappingLeave} from '../leave';

/** `date` is the day on which the shift starts in the phone's zone. */
const toShift = record => ({
  ...record.data,
  id: record.id,
  teamId: record.parentId,
  userId: record.authorId,
  version: record.version,
  syncState: record.syncState,
  errorCode: record.errorCode,
  date: getDateInZone(record.data.start),
  minuteCount: countMinutes(record.data.start, record.data.end),
});

/** Returns shifts ordered by start. */
export const toShifts = records =>
  records
    .map(toShift)
    .sort(
      (first, second) => Date.parse(first.start) - Date.parse(second.start),
    );

export const hasSameTimes = (first, second) =>
  first.start === second.start && first.end === second.end;

export const areShiftsOverlapping = (first, second) =>
  Date.parse(first.start) < Date.parse(second.end) &&
  Date.parse(second.start) < Date.parse(first.end);

/** The dates that a shift touches in its own zone. One that ends at midnight does not touch the next. */
export const getShiftPeriod = ({start, end, zone}) => ({
  startDate: getDateInZone(start, zone),
  endDate: getDateInZone(Date.parse(end) - 1, zone),
});

/**
 * Returns `findConflict(shift)`, whose result is `{kind: 'leave', shift}`,
 * `{kind: 'overlap', shift, otherShift}` or undefined.
 */
export const createConflictFinder = ({shifts, leaveRequests}) => {
  const shiftsByUserId = groupByUserId(shifts);
  const requestsByUserId = groupByUserId(leaveRequests);
  return shift => {
    const {userId} = shift;
    const requests = requestsByUserId.get(userId);
    if (
      requests &&
      findOverlappingLeave({userId, ...getShiftPeriod(shift)}, requests)
    ) {
      return {kind: 'leave', shift};
    }
    const otherShift = shiftsByUserId
      .get(userId)
      ?.find(
        other => other.id !== shift.id && areShiftsOverlapping(other, shift),
      );
    return otherShift && {kind: 'overlap', shift, otherShift};
  };
};

/**
 * Returns one draft per member and day, from a form's values in the phone's zone.
 * The draft that replaces `editedShift` has its id.
 */
export const buildShiftDrafts = (values, editedShift) => {
  const {teamId, userIds, extraWeekdays} = values;
  const zone = editedShift?.zone ?? getLocalZone();
  return listDates(getPeriod(values.date, 'week'))
    .filter(
      date => date === values.date || extraWeekdays.includes(getWeekday(date)),
    )
    .flatMap(date => {
      const times = resolveTimeRange({...values, date});
      return userIds.map(userId => ({
        ...times,
        id:
          userId === editedShift?.userId && date === values.date
            ? editedShift.id
            : undefined,
        teamId,
        userId,
        zone,
      }));
    });
};

/** Keeps the clock times in the shift's own zone, whatever daylight saving does in between. */
export const copyShiftToNextWeek = ({teamId, userId, start, end, zone}) => ({
  teamId,
  userId,
  zone,
  ...resolveTimeRange({
    date: addToDate(getDateInZone(start, zone), {weeks: 1}),
    startTime: getClockTime(start, zone),
    endTime: getClockTime(end, zone),
    zone,
  }),
});

/** Skips people who left the team and shifts that already exist, so copying twice adds nothing. */
export const planWeekCopy = ({sourceShifts, existingShifts, memberIds}) => {
  const existingByUserId = groupByUserId(existingShifts);
  return sourceShifts
    .filter(shift => memberIds.includes(shift.userId))
    .map(copyShiftToNextWeek)
    .filter(
      copy =>
        countMinutes(copy.start, copy.end) > 0 &&
        !existingByUserId
          .get(copy.userId)
          ?.some(shift => hasSameTimes(shift, copy)),
    );
};

/** Returns the shift in progress, or else the next one. `shifts` are ordered by start. */
export const findNextShift = (shifts, nowMs) =>
  shifts.find(shift => Date.parse(shift.end) > nowMs);
