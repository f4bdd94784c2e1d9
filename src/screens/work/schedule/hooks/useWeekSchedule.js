import {useMemo} from 'react';
import {containsDate, padPeriod} from '../../../../domain/calendarDates';
import {listApprovedLeave} from '../../../../domain/leave';
import {useOrg} from '../../../../hooks/useOrg';
import {
  buildMemberLeaveQuery,
  buildPeriodLeaveQuery,
  getNearbyWeeks,
} from '../../../../stores/work/queries';
import {combineQueries, useLeave, useShifts} from '../../hooks/useWorkQueries';
import {useConflictFinder} from './useConflictFinder';

/** The week of `team`, or without one, the viewer's own. */
export const useWeekSchedule = ({week, team, today}) => {
  const {userId} = useOrg();
  const shiftFilter = team ? {teamId: team.id} : {userId};
  // The viewer's own weeks share the Work tab's queries, so that they open offline.
  const nearbyWeeks = getNearbyWeeks(today);
  const isPreloaded = !team && containsDate(nearbyWeeks, week.startDate);
  const shiftQuery = useShifts(isPreloaded ? nearbyWeeks : week, shiftFilter);
  const leaveQuery = useLeave(
    team
      ? buildPeriodLeaveQuery(padPeriod(week))
      : buildMemberLeaveQuery(userId),
  );
  const approvedLeave = useMemo(
    () => listApprovedLeave(leaveQuery.requests, week),
    [leaveQuery.requests, week],
  );

  return {
    ...combineQueries(shiftQuery, leaveQuery),
    week,
    team,
    today,
    approvedLeave,
    shiftFilter,
    shifts: shiftQuery.shifts.filter(shift => containsDate(week, shift.date)),
    findConflict: useConflictFinder(week.startDate),
  };
};
