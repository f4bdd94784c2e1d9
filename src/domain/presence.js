import {getEntryState} from './attendance';
import {getDateInZone} from './calendarDates';
import {listApprovedLeave} from './leave';
import {groupByUserId} from './workCollections';

export const PRESENCE_STATUSES = ['in', 'out', 'leave', 'absent'];

/** "Today" is in the member's own zone, and includes the end of a night's work. */
const findTodaysEntry = (entries, nowMs) =>
  entries.findLast(entry =>
    entry.checkOutAt
      ? getDateInZone(entry.checkOutAt, entry.zone) ===
        getDateInZone(nowMs, entry.zone)
      : getEntryState(entry, nowMs) === 'open',
  );

const getStatus = (entry, isOnLeave) => {
  if (entry) {
    return entry.checkOutAt ? 'out' : 'in';
  }
  return isOnLeave ? 'leave' : 'absent';
};

/** Returns `{member, status, entry}` per member, in the order of `PRESENCE_STATUSES`. */
export const listPresence = ({
  members,
  entries,
  leaveRequests,
  nowMs,
  today,
}) => {
  const entriesByUserId = groupByUserId(entries);
  const leaveByUserId = groupByUserId(
    listApprovedLeave(leaveRequests, {startDate: today, endDate: today}),
  );
  const presences = members.map(member => {
    const entry = findTodaysEntry(
      entriesByUserId.get(member.userId) ?? [],
      nowMs,
    );
    return {
      member,
      entry,
      status: getStatus(entry, leaveByUserId.has(member.userId)),
    };
  });
  return PRESENCE_STATUSES.flatMap(status =>
    presences.filter(presence => presence.status === status),
  );
};
