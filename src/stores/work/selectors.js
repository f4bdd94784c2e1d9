import {orgSettingsSchema} from '../../domain/records/work';
import {joinAttendanceRecords} from '../../domain/work/attendance';
import {joinLeaveRecords} from '../../domain/leave';
import {toShifts} from '../../domain/work/shifts';
import {matchesQuery} from '../../services/sync/recordQuery';

// Selectors read the records on this phone and fetch nothing. `filter` takes a query's fields.

const DEFAULT_SETTINGS = orgSettingsSchema.parse({});

const listMatches = (records, type, filter) =>
  records
    .listRecords(type, filter.parentId)
    .filter(record => matchesQuery(record, filter));

export const selectSettings = records =>
  records.listRecords('org_settings')[0]?.data ?? DEFAULT_SETTINGS;

export const selectAttendance = (records, filter = {}) =>
  joinAttendanceRecords(
    listMatches(records, 'attendance', filter),
    records.listRecords('attendance_correction'),
  );

export const selectLeave = (records, filter = {}) =>
  joinLeaveRecords({
    requests: listMatches(records, 'leave_request', filter),
    decisions: records.listRecords('leave_decision'),
    cancellations: records.listRecords('leave_cancellation'),
  });

export const selectShifts = (records, filter = {}) =>
  toShifts(listMatches(records, 'shift', filter));
