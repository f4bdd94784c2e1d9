import {AppError} from '../../domain/appError';
import {
  getDateInZone,
  getLocalZone,
  toEffectiveAt,
} from '../../domain/calendarDates';
import {listLeaveDays} from '../../domain/leave';
import {deriveRecordId} from '../../domain/records';
import {getCommittedVersion} from '../../domain/syncState';
import {buildAttendanceCsv} from '../../domain/work/attendanceCsv';
import {runInBackground} from '../../services/concurrency';
import {assertRecordExists} from '../records/assertRecordExists';
import {selectUnreadableRecords} from '../records/selectors';
import {
  SETTINGS_QUERY,
  buildAttendanceQuery,
  buildPeriodLeaveQuery,
} from './queries';
import {selectAttendance, selectLeave, selectSettings} from './selectors';

const CONFLICT_CODES = ['version_conflict', 'already_checked_out'];

export const createAttendanceActions = org => {
  const {client, records} = org;

  const readClock = async () => ({
    instant: new Date(
      await client.heartbeat.measureServerTimeMs(),
    ).toISOString(),
    source: client.connection.store.getState().isOffline ? 'offline' : 'online',
  });

  /** The member's other phone recorded the same action first, so its time stands. */
  const discardOnConflict = id =>
    records
      .waitUntilSynced(id)
      .catch(
        error =>
          CONFLICT_CODES.includes(error.code) && records.discardRecord(id),
      );

  // An offline time can differ from the other phone's by hours, so its conflict stays visible.
  const saveClockedRecord = async (record, source) => {
    const id = await records.saveRecord(record);
    if (source === 'online') {
      runInBackground(discardOnConflict(id));
    }
    return id;
  };

  const checkIn = async () => {
    const {instant, source} = await readClock();
    const date = getDateInZone(instant);
    const routing = {
      type: 'attendance',
      authorId: org.userId,
      effectiveAt: toEffectiveAt(date),
    };
    if (records.getRecord(deriveRecordId(org.orgId, routing))) {
      throw new AppError(
        'already_checked_in',
        `date ${date} already has a check-in`,
      );
    }
    return saveClockedRecord(
      {
        ...routing,
        data: {zone: getLocalZone(), checkInAt: instant, checkInSource: source},
      },
      source,
    );
  };

  const saveCheckOut = async ({record}, {instant, source}) => {
    assertRecordExists(records, record.id);
    return saveClockedRecord(
      {
        type: 'attendance',
        id: record.id,
        data: {...record.data, checkOutAt: instant, checkOutSource: source},
      },
      source,
    );
  };

  const correctAttendance = async (entry, correction) => {
    const {checkInAt, checkOutAt} = entry;
    assertRecordExists(records, entry.id);
    return records.saveRecord({
      type: 'attendance_correction',
      parentId: entry.id,
      authorId: entry.userId,
      expectedVersion: entry.correction
        ? getCommittedVersion(entry.correction)
        : 0,
      data: {...correction, previous: checkInAt && {checkInAt, checkOutAt}},
    });
  };

  /** An admin's entry for a day without a check-in. The correction records which admin added it. */
  const addAttendance = async ({userId, date, zone}, correction) => {
    const id = await records.saveRecord({
      type: 'attendance',
      authorId: userId,
      effectiveAt: toEffectiveAt(date),
      expectedVersion: 0,
      data: {zone, checkInAt: correction.checkInAt, checkInSource: 'manual'},
    });
    return correctAttendance({id, userId}, correction);
  };

  /** Resolves to `{text, unreadableCount}`: the CSV, and the number of damaged records that it may lack. */
  const buildMonthExport = async (month, t) => {
    const attendanceQuery = buildAttendanceQuery(month);
    const leaveQuery = buildPeriodLeaveQuery(month);
    await records.pullChanges();
    await Promise.all(
      [attendanceQuery, leaveQuery, SETTINGS_QUERY].map(query =>
        records.loadAllPages(query),
      ),
    );
    return {
      text: buildAttendanceCsv({
        entries: selectAttendance(records, attendanceQuery),
        leaveDays: listLeaveDays(
          selectLeave(records),
          month,
          selectSettings(records).workingWeekdays,
        ),
        membersById: org.members.store.getState().membersById,
        nowMs: client.getServerTimeMs(),
        t,
      }),
      unreadableCount: [attendanceQuery, leaveQuery].flatMap(query =>
        selectUnreadableRecords(records, query),
      ).length,
    };
  };

  return {
    checkIn,
    checkOut: async entry => saveCheckOut(entry, await readClock()),
    addMissingCheckOut: (entry, instant) =>
      saveCheckOut(entry, {instant, source: 'manual'}),
    correctAttendance,
    addAttendance,
    buildMonthExport,
  };
};
