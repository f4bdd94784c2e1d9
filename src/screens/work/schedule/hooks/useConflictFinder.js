import {useMemo} from 'react';
import {getPeriod, padPeriod} from '../../../../domain/calendarDates';
import {createConflictFinder, toShifts} from '../../../../domain/work/shifts';
import {useRecords} from '../../../../hooks/useRecords';
import {matchesQuery} from '../../../../services/sync/recordQuery';
import {buildShiftQuery} from '../../../../stores/work/queries';
import {usePeriodLeave} from '../../hooks/useWorkQueries';

/** Returns `findConflict(shift)` for the week of `date`. It knows only the shifts on this phone; saving checks the rest. */
export const useConflictFinder = date => {
  const period = useMemo(() => padPeriod(getPeriod(date, 'week')), [date]);
  const {requests} = usePeriodLeave(period);
  const records = useRecords('shift');
  return useMemo(() => {
    const query = buildShiftQuery(period);
    return createConflictFinder({
      shifts: toShifts(records.filter(record => matchesQuery(record, query))),
      leaveRequests: requests,
    });
  }, [period, records, requests]);
};
