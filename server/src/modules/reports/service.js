import {and, eq, ne} from 'drizzle-orm';
import {keyGrants, keys} from '../../db/schema/keys.js';
import {reports} from '../../db/schema/reports.js';
import {
  ApiError,
  createIdConflictError,
  createInvalidRequestError,
} from '../../errors.js';
import {addHistoryEntry} from '../history/entries.js';
import {retireKey} from '../keys/grants.js';
import {requireMember} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {
  assertNotClosed,
  listEligibleReviewerIds,
  matchReporter,
  matchReporterOrReviewer,
  matchReports,
  matchReviewer,
  requireReport,
} from './access.js';
import {resolveSubject} from './subjects.js';

const MAX_PENDING_REPORTS_PER_MEMBER = 20;

/** Existing grants are kept, so that nobody can replace another member's with an unusable one. */
const grantReportKey = async ({db}, report, grants) => {
  const eligibleIds = [
    report.reporterId,
    ...(await listEligibleReviewerIds(db, report)),
  ];
  const refused = grants.find(grant => !eligibleIds.includes(grant.userId));
  if (refused) {
    throw new ApiError(
      409,
      'key_conflict',
      `userId ${refused.userId} cannot review reportId ${report.id}`,
    );
  }
  await db
    .insert(keyGrants)
    .values(grants.map(grant => ({...grant, keyId: report.id})))
    .onConflictDoNothing();
};

/** The reported member receives no frame and cannot see the history entry. */
const publishReportChange = async (transaction, report, actorId, action) => {
  const reviewerIds = await listEligibleReviewerIds(transaction.db, report);
  await addHistoryEntry(transaction, {
    actorId,
    action,
    targetRef: report.id,
    details: {subjectType: report.subjectType},
    viewerIds: reviewerIds,
  });
  transaction.notifyOrgChanged([
    ...new Set([report.reporterId, ...reviewerIds]),
  ]);
};

const assertWithinQuota = async (db, member) => {
  const pendingCount = await db.$count(
    reports,
    and(matchReports(member, matchReporter), ne(reports.status, 'closed')),
  );
  if (pendingCount >= MAX_PENDING_REPORTS_PER_MEMBER) {
    throw new ApiError(
      403,
      'report_limit_reached',
      `userId ${member.userId} has ${pendingCount} reports that are not closed`,
    );
  }
};

const insertReportKey = async ({db, org}, id) => {
  const {rowCount} = await db
    .insert(keys)
    .values({id, orgId: org.id, scopeId: id})
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw createIdConflictError('reportId', id);
  }
};

/** Idempotent on `input.id`. It works while the organisation is paused. Returns the row. */
export const createReport = (context, orgId, userId, input) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db} = transaction;
    const {member} = await requireMember(db, orgId, userId);
    const [existing] = await db
      .select()
      .from(reports)
      .where(
        and(eq(reports.id, input.id), matchReports(member, matchReporter)),
      );
    if (existing) {
      return existing;
    }
    if (!input.grants.some(grant => grant.userId === userId)) {
      throw createInvalidRequestError(`grants must include userId ${userId}`);
    }
    const subject = await resolveSubject(db, member, input);
    await assertWithinQuota(db, member);
    await insertReportKey(transaction, input.id);
    const sequence = await transaction.allocateSequences(1);
    const [report] = await db
      .insert(reports)
      .values({...subject, id: input.id, orgId, reporterId: userId, sequence})
      .returning();
    await grantReportKey(transaction, report, input.grants);
    if (report.subjectType === 'conversation') {
      await retireKey(transaction, report.subjectId);
    }
    await publishReportChange(transaction, report, userId, 'report.created');
    return report;
  });

/** Shares a report with admins who were appointed, or reset their identity, after it was made. */
export const addReportGrants = (context, {orgId, reportId}, userId, grants) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db} = transaction;
    const {member} = await requireMember(db, orgId, userId);
    const report = await requireReport(
      db,
      member,
      reportId,
      matchReporterOrReviewer,
    );
    assertNotClosed(report);
    await grantReportKey(transaction, report, grants);
    transaction.notifyOrgChanged(grants.map(grant => grant.userId));
  });

/** Closing is final, and erases the shared keys. Repeating one's own change succeeds. Returns the row. */
export const setReportStatus = (context, {orgId, reportId}, userId, status) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db} = transaction;
    const {member} = await requireMember(db, orgId, userId);
    const report = await requireReport(db, member, reportId, matchReviewer);
    if (report.status === status && report.reviewerId === userId) {
      return report;
    }
    assertNotClosed(report);
    const [updatedReport] = await db
      .update(reports)
      .set({
        status,
        reviewerId: userId,
        ...(status === 'closed' && {closedAt: new Date(), sharedKeys: null}),
      })
      .where(eq(reports.id, reportId))
      .returning();
    await publishReportChange(transaction, report, userId, `report.${status}`);
    return updatedReport;
  });
