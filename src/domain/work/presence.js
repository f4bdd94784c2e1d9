import sortBy from 'lodash/sortBy';
import {endsOnLaterDate} from '../calendarDates';
import {listApprovedLeave} from '../leave';
import {getEntryState} from './attendance';
import {groupByUserId} from './collections';

export const PRESENCE_STATUSES = ['in', 'out', 'leave', 'absent'];

/** "Today" is in the member's own zone, and includes the end of a night's work. */
const isTodaysEntry = (entry, nowMs) =>
  entry.checkOutAt
    ? !endsOnLaterDate(entry.checkOutAt, nowMs, entry.zone)
    : getEntryState(entry, nowMs) === 'open';

const getStatus = (entry, isOnLeave) => {
  if (entry) {
    return entry.checkOutAt ? 'out' : 'in';
  }
  return isOnLeave ? 'leave' : 'absent';
};

/**
 * Returns `{member, status, entry, shift, isOverdue}` per member. `shift` is an absent member's current or next
 * shift today, and `isOverdue` is whether it has started. Overdue members come first, then the rest in the order of
 * `PRESENCE_STATUSES`.
 */
export const listPresence = ({
  members,
  entries,
  leaveRequests,
  shifts = [],
  nowMs,
  today,
}) => {
  const entriesByUserId = groupByUserId(entries);
  const leaveByUserId = groupByUserId(
    listApprovedLeave(leaveRequests, {startDate: today, endDate: today}),
  );
  const shiftsByUserId = groupByUserId(
    shifts.filter(
      shift => shift.date <= today && Date.parse(shift.end) > nowMs,
    ),
  );
  const presences = members.map(member => {
    const latestEntry = entriesByUserId.get(member.userId)?.at(-1);
    const entry =
      latestEntry && isTodaysEntry(latestEntry, nowMs)
        ? latestEntry
        : undefined;
    const status = getStatus(entry, leaveByUserId.has(member.userId));
    const shift =
      status === 'absent' ? shiftsByUserId.get(member.userId)?.[0] : undefined;
    const isOverdue = Boolean(shift) && Date.parse(shift.start) <= nowMs;
    return {member, entry, status, shift, isOverdue};
  });
  return sortBy(presences, [
    ({isOverdue}) => !isOverdue,
    ({status}) => PRESENCE_STATUSES.indexOf(status),
    ({shift}) => !shift,
  ]);
};
