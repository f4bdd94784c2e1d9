import {useMemo} from 'react';
import {padPeriod} from '../../../../domain/calendarDates';
import {listApprovedLeave} from '../../../../domain/leave';
import {useOrg} from '../../../../hooks/useOrg';
import {
  combineQueries,
  usePeriodLeave,
  useShifts,
} from '../../hooks/useWorkQueries';
import {useConflictFinder} from './useConflictFinder';

/** The week of `team`, or without one, the viewer's own. */
export const useWeekSchedule = ({week, team, today}) => {
  const {userId} = useOrg();
  const shiftFilter = team ? {teamId: team.id} : {userId};
  const shiftQuery = useShifts(week, shiftFilter);
  const leaveQuery = usePeriodLeave(padPeriod(week));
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
    shifts: shiftQuery.shifts,
    findConflict: useConflictFinder(week.startDate),
  };
};
