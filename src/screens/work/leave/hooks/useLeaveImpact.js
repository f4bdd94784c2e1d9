import {
  arePeriodsOverlapping,
  padPeriod,
} from '../../../../domain/calendarDates';
import {
  findOverlappingLeave,
  listApprovedLeave,
} from '../../../../domain/leave';
import {getShiftPeriod} from '../../../../domain/work/shifts';
import {
  combineQueries,
  useMemberLeave,
  usePeriodLeave,
  useShifts,
} from '../../hooks/useWorkQueries';

/** What a decision on `request` affects, with the fields of `combineQueries`. */
export const useLeaveImpact = request => {
  const memberLeave = useMemberLeave(request.userId);
  const periodLeave = usePeriodLeave(request);
  const schedule = useShifts(padPeriod(request), {userId: request.userId});

  return {
    ...combineQueries(memberLeave, periodLeave, schedule),
    memberRequests: memberLeave.requests,
    overlappingLeave: findOverlappingLeave(request, memberLeave.requests),
    colleagueLeave: listApprovedLeave(periodLeave.requests, request).filter(
      other => other.userId !== request.userId,
    ),
    shifts: schedule.shifts.filter(shift =>
      arePeriodsOverlapping(getShiftPeriod(shift), request),
    ),
  };
};
