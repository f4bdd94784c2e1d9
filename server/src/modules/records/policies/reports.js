import {and, eq, sql} from 'drizzle-orm';
import {records} from '../../../db/schema/records.js';
import {reports} from '../../../db/schema/reports.js';
import {matchReporterOrReviewer, matchReviewer} from '../../reports/access.js';
import {denyAll, isAuthor} from './rules.js';

/** The record is in the transcript of a report that the viewer may review and that is not closed. */
export const matchTranscriptReaders = viewer => sql`exists (
  select from ${reports}
  where ${reports.subjectId} = ${records.scopeId}
    and ${reports.subjectType} = 'conversation'
    and ${reports.status} <> 'closed'
    and ${records.createdSequence} > ${reports.startSequence}
    and ${records.sequence} < ${reports.sequence}
    and ${matchReviewer(viewer)}
)`;

const matchNoteReaders = viewer => sql`exists (
  select from ${reports}
  where ${reports.id} = ${records.scopeId} and ${matchReporterOrReviewer(viewer)}
)`;

/** The reporter writes one note, the reason. The admin who closed the report writes one, the outcome. */
const canCreateNote = async write => {
  const {db, org, member, record} = write;
  const [report] = await db
    .select()
    .from(reports)
    .where(and(eq(reports.id, record.parentId), eq(reports.orgId, org.id)));
  if (!report || !isAuthor(write)) {
    return false;
  }
  const allowedCount = [
    report.reporterId,
    report.status === 'closed' && report.reviewerId,
  ].filter(userId => userId === member.userId).length;
  const noteCount = await db.$count(
    records,
    and(
      eq(records.parentId, report.id),
      eq(records.type, 'report_note'),
      eq(records.authorId, member.userId),
    ),
  );
  return noteCount < allowedCount;
};

export const REPORT_POLICIES = {
  report_note: {
    hasScopeParent: true,
    isWritableWhilePaused: true,
    readers: matchNoteReaders,
    canCreate: canCreateNote,
    canUpdate: denyAll,
    canDelete: denyAll,
  },
};
