import {AppError} from '../../domain/appError';
import {toEffectiveAt} from '../../domain/calendarDates';
import {findOverlappingLeave} from '../../domain/leave';
import {createSerialQueue} from '../../services/concurrency';
import {buildMemberLeaveQuery} from './queries';
import {selectLeave} from './selectors';

export const createLeaveActions = org => {
  const {records} = org;
  // Each decision names the number of earlier ones, so they commit one at a time.
  const enqueueDecision = createSerialQueue();

  const assertNoOverlap = request => {
    const overlappingRequest = findOverlappingLeave(
      request,
      selectLeave(records, {authorId: request.userId}),
    );
    if (overlappingRequest) {
      throw new AppError(
        'leave_overlap',
        `${request.startDate} to ${request.endDate} overlaps approved leave_request ${overlappingRequest.id}`,
      );
    }
  };

  const assertPending = id => {
    const status = selectLeave(records, {id})[0]?.status;
    if (status !== 'pending') {
      throw new AppError(
        'leave_not_pending',
        `leave_request ${id} must be pending, received ${status}`,
      );
    }
  };

  const countDecisions = userId =>
    [
      ...records.listRecords('leave_decision'),
      ...records.listUnreadableRecords('leave_decision'),
    ].filter(
      record => record.authorId === userId && record.syncState === 'synced',
    ).length;

  /** With `id` and `version`, edits a pending request. */
  const saveLeaveRequest = async ({id, version, unsyncedRecord, ...fields}) => {
    if (id) {
      assertPending(id);
    }
    assertNoOverlap({...fields, id, userId: org.userId});
    return records.saveRecord({
      type: 'leave_request',
      id,
      // The version of an unsent request is only a prediction.
      expectedVersion: unsyncedRecord ? undefined : version,
      effectiveAt: toEffectiveAt(fields.endDate),
      data: fields,
    });
  };

  const commitDecision = async (request, {status, note}) => {
    await records.pullChanges();
    await records.loadAllPages(buildMemberLeaveQuery(request.userId));
    if (status === 'approved') {
      assertNoOverlap(request);
    }
    const id = await records.saveRecord({
      type: 'leave_decision',
      parentId: request.id,
      authorId: request.userId,
      attributes: {
        status,
        requestVersion: request.version,
        decisionCount: countDecisions(request.userId),
      },
      data: {status, note},
    });
    try {
      await records.waitUntilSynced(id);
    } catch (error) {
      // A retry must repeat the checks above, so the write does not stay in the outbox.
      await records.discardRecord(id);
      throw error;
    }
  };

  return {
    saveLeaveRequest,
    /** Needs a connection, and resolves once committed. `request` is the version that the admin saw. */
    decideLeave: (request, decision) =>
      enqueueDecision(() => commitDecision(request, decision)),
    cancelLeave: request =>
      records.saveRecord({
        type: 'leave_cancellation',
        parentId: request.id,
        authorId: request.userId,
        data: {},
      }),
  };
};
