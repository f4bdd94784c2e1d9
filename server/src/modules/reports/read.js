import {and, desc, eq, gt, inArray, lt, ne, not, or, sql} from 'drizzle-orm';
import {memberships} from '../../db/schema/orgs.js';
import {records} from '../../db/schema/records.js';
import {reports} from '../../db/schema/reports.js';
import {createInvalidRequestError} from '../../errors.js';
import {matchActiveMembers, requireMember} from '../orgs/access.js';
import {
  listDescendants,
  loadRecords,
  requireReadAccess,
} from '../records/read.js';
import {
  assertNotClosed,
  matchKeyHolder,
  matchReporter,
  matchReporterOrReviewer,
  matchReports,
  matchReviewer,
  requireReport,
} from './access.js';
import {serializeReport} from './schemas.js';

const RULE_BY_ROLE = {reporter: matchReporter, reviewer: matchReviewer};

const listNotes = (db, reportIds) =>
  db
    .select()
    .from(records)
    .where(
      and(
        inArray(records.parentId, reportIds),
        eq(records.type, 'report_note'),
        not(records.isDeleted),
      ),
    );

/** Returns one page, newest first. The `sequence` of its last report is the next `query.before`. */
export const listReports = async (context, orgId, userId, query) => {
  const {role, id, status, before, limit} = query;
  const {org, member} = await requireReadAccess(context, orgId, userId);
  const rows = await context.db
    .select()
    .from(reports)
    .where(
      and(
        matchReports(member, RULE_BY_ROLE[role] ?? matchReporterOrReviewer),
        id && eq(reports.id, id),
        status && eq(reports.status, status),
        before && lt(reports.sequence, before),
      ),
    )
    .orderBy(desc(reports.sequence))
    .limit(limit + 1);
  const pageRows = rows.slice(0, limit);
  const noteRows = await listNotes(
    context.db,
    pageRows.map(row => row.id),
  );
  return {
    reports: pageRows.map(serializeReport),
    notes: await loadRecords(context, org, noteRows),
    hasMore: rows.length > limit,
  };
};

const listMissingGrants = (db, member) =>
  db
    .select({
      reportId: reports.id,
      userIds: sql`array_agg(${memberships.userId})`,
    })
    .from(reports)
    .innerJoin(
      memberships,
      and(matchActiveMembers(member.orgId), eq(memberships.role, 'admin')),
    )
    .where(
      and(
        matchReports(member, matchReporterOrReviewer),
        matchKeyHolder(member),
        ne(reports.status, 'closed'),
        ne(memberships.userId, reports.reportedUserId),
        not(matchKeyHolder(memberships)),
      ),
    )
    .groupBy(reports.id);

export const getReportSummary = async ({db}, orgId, userId) => {
  const {member} = await requireMember(db, orgId, userId);
  return {
    openCount: await db.$count(
      reports,
      and(matchReports(member, matchReviewer), eq(reports.status, 'open')),
    ),
    missingGrants: await listMissingGrants(db, member),
  };
};

/** Includes messages deleted after the report, so that reviewers see that something was removed. */
const listReportedMessages = (db, report, {before = report.sequence, limit}) =>
  db
    .select()
    .from(records)
    .where(
      and(
        eq(records.parentId, report.subjectId),
        eq(records.type, 'message'),
        gt(records.createdSequence, report.startSequence),
        lt(records.createdSequence, Math.min(before, report.sequence)),
        or(not(records.isDeleted), gt(records.sequence, report.sequence)),
      ),
    )
    .orderBy(desc(records.createdSequence))
    .limit(limit + 1);

/** Reviewers read a conversation only here, so it never enters their change feed or their phone's cache. */
export const getTranscript = async (context, params, userId, query) => {
  const {db} = context;
  const {org, member} = await requireReadAccess(context, params.orgId, userId);
  const report = await requireReport(
    db,
    member,
    params.reportId,
    matchReviewer,
  );
  assertNotClosed(report);
  if (report.subjectType !== 'conversation') {
    throw createInvalidRequestError(
      `subjectType must be conversation, received ${report.subjectType}`,
    );
  }
  const rows = await listReportedMessages(db, report, query);
  const hasMore = rows.length > query.limit;
  const messages = rows.slice(0, query.limit);
  const reactions = await listDescendants(
    db,
    messages,
    and(
      eq(records.scopeId, report.subjectId),
      lt(records.sequence, report.sequence),
    ),
  );
  const loaded = await loadRecords(context, org, [...messages, ...reactions]);
  return {
    sharedKeys: report.sharedKeys,
    records: loaded.map(record =>
      record.sequence < report.sequence ? record : {...record, envelope: null},
    ),
    cursor: hasMore ? messages.at(-1).createdSequence : 0,
    hasMore,
  };
};
