import {useMemo} from 'react';
import {joinLeaveRecords} from '../../../domain/leave';
import {joinAttendanceRecords} from '../../../domain/work/attendance';
import {toShifts} from '../../../domain/work/shifts';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {useRecordSelector, useRecords} from '../../../hooks/useRecords';
import {
  PENDING_LEAVE_QUERY,
  SETTINGS_QUERY,
  buildAttendanceQuery,
  buildMemberLeaveQuery,
  buildPeriodLeaveQuery,
  buildShiftQuery,
} from '../../../stores/work/queries';
import {selectSettings} from '../../../stores/work/selectors';

// Each hook returns the result of `useRecordQuery` plus its records as domain objects.
// Totals need every record, so each query is bounded and loads all of its pages.
const useCompleteQuery = queryFields => {
  const query = useRecordQuery(queryFields, {loadsAllPages: true});
  // Another screen may have completed the query since it failed here.
  return {...query, errorCode: query.isLoaded ? null : query.errorCode};
};

export const useAttendance = (period, userId) => {
  const query = useCompleteQuery(buildAttendanceQuery(period, userId));
  const corrections = useRecords('attendance_correction');
  const entries = useMemo(
    () => joinAttendanceRecords(query.records, corrections),
    [query.records, corrections],
  );
  return {...query, entries};
};

export const useLeave = queryFields => {
  const query = useCompleteQuery(queryFields);
  const decisions = useRecords('leave_decision');
  const cancellations = useRecords('leave_cancellation');
  const requests = useMemo(
    () => joinLeaveRecords({requests: query.records, decisions, cancellations}),
    [query.records, decisions, cancellations],
  );
  return {...query, requests};
};

export const useMemberLeave = userId => useLeave(buildMemberLeaveQuery(userId));

const useActiveMemberLeave = queryFields => {
  const query = useLeave(queryFields);
  const members = useMembers();
  const requests = useMemo(() => {
    const activeIds = new Set(members.map(member => member.userId));
    return query.requests.filter(request => activeIds.has(request.userId));
  }, [members, query.requests]);
  return {...query, requests};
};

/** An admin receives every active member's requests; a member, only their own. */
export const usePeriodLeave = period =>
  useActiveMemberLeave(buildPeriodLeaveQuery(period));

/** Other active members' pending requests, of any age, and those with `retainedIds`. Empty for a member. */
export const useApprovalQueue = (retainedIds = []) => {
  const {userId} = useOrg();
  const query = useActiveMemberLeave(PENDING_LEAVE_QUERY);
  return {
    ...query,
    requests: query.requests.filter(
      request =>
        request.userId !== userId &&
        (request.status === 'pending' || retainedIds.includes(request.id)),
    ),
  };
};

/** `filter` is `{teamId}`, `{userId}` or undefined. */
export const useShifts = (period, filter) => {
  const query = useCompleteQuery(buildShiftQuery(period, filter));
  const shifts = useMemo(() => toShifts(query.records), [query.records]);
  return {...query, shifts};
};

export const useWorkSettings = () => ({
  ...useCompleteQuery(SETTINGS_QUERY),
  settings: useRecordSelector(selectSettings),
});

export const combineQueries = (...queries) => ({
  isLoaded: queries.every(query => query.isLoaded),
  errorCode: queries.find(query => query.errorCode)?.errorCode,
  loadMore: () => Promise.all(queries.map(query => query.loadMore())),
});
