import {
  addToDate,
  getDateInZone,
  getPeriod,
  padPeriod,
} from '../../domain/calendarDates';
import {getCommittedVersion} from '../../domain/syncState';
import {groupByUserId} from '../../domain/work/collections';
import {
  createConflictFinder,
  hasSameTimes,
  planWeekCopy,
} from '../../domain/work/shifts';
import {assertRecordExists} from '../records/assertRecordExists';
import {buildPeriodLeaveQuery, buildShiftQuery} from './queries';
import {selectLeave, selectShifts} from './selectors';

// Above this, one query for the organisation's week takes fewer requests than one per member.
const MAX_MEMBER_QUERY_COUNT = 12;

/** A draft is a shift before it is saved: `{teamId, userId, start, end, zone}`, with `id` when it replaces one. */
export const createShiftActions = ({records}) => {
  /** Resolves to the new ids once every write is in the outbox. */
  const addShifts = async drafts => {
    drafts.forEach(draft => assertRecordExists(records, draft.teamId));
    return Promise.all(
      [...groupByUserId(drafts).values()].flatMap(memberDrafts =>
        memberDrafts.map(({teamId, userId, start, end, zone}, index) =>
          records.saveRecord({
            type: 'shift',
            parentId: teamId,
            authorId: userId,
            effectiveAt: start,
            data: {start, end, zone, batch: {index, size: memberDrafts.length}},
          }),
        ),
      ),
    );
  };

  const moveShift = (shift, {start, end}) =>
    records.saveRecord({
      type: 'shift',
      id: shift.id,
      expectedVersion: getCommittedVersion(shift),
      effectiveAt: start,
      data: {
        start,
        end,
        zone: shift.zone,
        previous: {start: shift.start, end: shift.end},
      },
    });

  /** A shift's member never changes: when no draft has its id, it is deleted in favour of the others. */
  const replaceShift = async (shift, drafts) => {
    assertRecordExists(records, shift.id);
    const editedDraft = drafts.find(draft => draft.id === shift.id);
    await addShifts(drafts.filter(draft => draft !== editedDraft));
    if (!editedDraft) {
      await records.deleteRecord(shift.id);
    } else if (!hasSameTimes(shift, editedDraft)) {
      await moveShift(shift, editedDraft);
    }
  };

  /**
   * Checks drafts of one week against every team's shifts and against approved leave.
   * Resolves to `{conflicts, isComplete}`; when a query fails, only the records on this phone are checked.
   */
  const checkShiftConflicts = async drafts => {
    const period = padPeriod(getPeriod(getDateInZone(drafts[0].start), 'week'));
    const userIds = [...groupByUserId(drafts).keys()];
    const shiftQueries =
      userIds.length > MAX_MEMBER_QUERY_COUNT
        ? [buildShiftQuery(period)]
        : userIds.map(userId => buildShiftQuery(period, {userId}));
    const results = await Promise.allSettled(
      [...shiftQueries, buildPeriodLeaveQuery(period)].map(query =>
        records.loadAllPages(query),
      ),
    );
    const findConflict = createConflictFinder({
      shifts: selectShifts(records, buildShiftQuery(period)),
      leaveRequests: selectLeave(records),
    });
    return {
      conflicts: drafts.map(findConflict).filter(Boolean),
      isComplete: results.every(result => result.status === 'fulfilled'),
    };
  };

  /** Resolves to the drafts that repeat the team's previous week in `week`. */
  const prepareWeekCopy = async (team, week) => {
    const previousWeek = getPeriod(
      addToDate(week.startDate, {weeks: -1}),
      'week',
    );
    const sourceQuery = buildShiftQuery(previousWeek, {teamId: team.id});
    const targetQuery = buildShiftQuery(week, {teamId: team.id});
    await Promise.all([
      records.loadAllPages(sourceQuery),
      records.loadAllPages(targetQuery),
    ]);
    return planWeekCopy({
      sourceShifts: selectShifts(records, sourceQuery),
      existingShifts: selectShifts(
        records,
        buildShiftQuery(padPeriod(week), {teamId: team.id}),
      ),
      memberIds: team.memberIds,
    });
  };

  return {addShifts, replaceShift, checkShiftConflicts, prepareWeekCopy};
};
