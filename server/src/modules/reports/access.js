import {and, eq, ne, sql} from 'drizzle-orm';
import {keyGrants} from '../../db/schema/keys.js';
import {memberships} from '../../db/schema/orgs.js';
import {reports} from '../../db/schema/reports.js';
import {ApiError, createNotFoundError} from '../../errors.js';
import {matchActiveMembers} from '../orgs/access.js';

// These rules build a SQL condition on `reports`, for the same `viewer` as the read rules of records.

export const matchKeyHolder = viewer => sql`exists (
  select from ${keyGrants}
  where ${keyGrants.keyId} = ${reports.id} and ${keyGrants.userId} = ${viewer.userId}
)`;

export const matchReporter = viewer => eq(reports.reporterId, viewer.userId);

/** The report's key is never granted to the reported member. */
export const matchReviewer = viewer =>
  sql`(${viewer.isAdmin} and ${matchKeyHolder(viewer)})`;

export const matchReporterOrReviewer = viewer =>
  sql`(${matchReporter(viewer)} or ${matchReviewer(viewer)})`;

/** Applies one of the rules above for a membership row. */
export const matchReports = (member, rule) =>
  and(
    eq(reports.orgId, member.orgId),
    rule({userId: member.userId, isAdmin: member.role === 'admin'}),
  );

/** A report that `rule` hides gives the same error as an unknown id. */
export const requireReport = async (db, member, reportId, rule) => {
  const [report] = await db
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportId), matchReports(member, rule)));
  if (!report) {
    throw createNotFoundError('reportId', reportId);
  }
  return report;
};

export const assertNotClosed = report => {
  if (report.status === 'closed') {
    throw new ApiError(409, 'report_closed', `reportId ${report.id} is closed`);
  }
};

/** The admins who may receive the report's key. */
export const listEligibleReviewerIds = async (db, {orgId, reportedUserId}) => {
  const rows = await db
    .select({userId: memberships.userId})
    .from(memberships)
    .where(
      and(
        matchActiveMembers(orgId),
        eq(memberships.role, 'admin'),
        ne(memberships.userId, reportedUserId),
      ),
    );
  return rows.map(row => row.userId);
};
