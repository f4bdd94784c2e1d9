import {endsOnLaterDate} from '../calendarDates';
import {getEntryState} from './attendance';
import {groupByUserId} from './collections';
import {listApprovedLeave} from '../leave';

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
    const latestEntry = entriesByUserId.get(member.userId)?.at(-1);
    const entry =
      latestEntry && isTodaysEntry(latestEntry, nowMs)
        ? latestEntry
        : undefined;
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
