import {and, eq, inArray, not} from 'drizzle-orm';
import {conversations} from '../../db/schema/chat.js';
import {records} from '../../db/schema/records.js';
import {REPORT_SUBJECT_TYPES} from '../../db/schema/reports.js';
import {createInvalidRequestError, createNotFoundError} from '../../errors.js';
import {findParticipant, requireParticipant} from '../chat/access.js';
import {matchReadableRecords} from '../records/visibility.js';

/** A member who has left the team can still be reported for what they wrote. */
const hasParticipated = async (db, {orgId, conversationId, peerId}, userId) =>
  peerId === userId ||
  Boolean(await findParticipant(db, {orgId, conversationId, userId})) ||
  (await db.$count(
    records,
    and(
      eq(records.parentId, conversationId),
      eq(records.type, 'message'),
      eq(records.authorId, userId),
    ),
  )) > 0;

const resolveConversation = async (db, {orgId, userId}, input) => {
  const {conversationId, reportedUserId, sharedKeys} = input;
  const reporter = await requireParticipant(db, {
    orgId,
    conversationId,
    userId,
  });
  if (!(await hasParticipated(db, reporter, reportedUserId))) {
    throw createInvalidRequestError(
      `reportedUserId ${reportedUserId} is not a participant of conversationId ${conversationId}`,
    );
  }
  const [{teamId}] = await db
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId));
  return {
    subjectType: 'conversation',
    subjectId: conversationId,
    startSequence: reporter.joinedSequence,
    teamId,
    reportedUserId,
    sharedKeys,
  };
};

const resolveRecord = async (db, member, {recordId}) => {
  const [row] = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.id, recordId),
        inArray(records.type, REPORT_SUBJECT_TYPES),
        not(records.isDeleted),
        matchReadableRecords(member),
      ),
    );
  if (!row) {
    throw createNotFoundError('recordId', recordId);
  }
  return {
    subjectType: row.type,
    subjectId: row.id,
    reportedUserId: row.authorId,
  };
};

/** Returns the columns of `reports` that describe what `member` reports. Throws unless they may report it. */
export const resolveSubject = async (db, member, input) => {
  const subject = await (input.conversationId
    ? resolveConversation(db, member, input)
    : resolveRecord(db, member, input));
  if (subject.reportedUserId === member.userId) {
    throw createInvalidRequestError(
      `reportedUserId must differ from userId ${member.userId}`,
    );
  }
  return subject;
};
