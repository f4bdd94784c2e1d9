import {and, eq, ne, not, notExists} from 'drizzle-orm';
import {conversations, participants} from '../../db/schema/chat.js';
import {records} from '../../db/schema/records.js';
import {reports} from '../../db/schema/reports.js';
import {processEachRow} from '../../jobs/processEachRow.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {tombstoneRecords} from '../records/delete.js';

// Bounds the time for which the organisation's row is locked.
const BATCH_SIZE = 500;

const matchOrphanedConversations = db =>
  and(
    notExists(
      db
        .select()
        .from(participants)
        .where(eq(participants.conversationId, conversations.id)),
    ),
    notExists(
      db
        .select()
        .from(reports)
        .where(
          and(
            eq(reports.subjectId, conversations.id),
            ne(reports.status, 'closed'),
          ),
        ),
    ),
  );

/** Returns whether another batch may follow. */
const deleteNextBatch = async (transaction, conversationId) => {
  const {db, org} = transaction;
  const isOrphaned = and(
    eq(conversations.id, conversationId),
    matchOrphanedConversations(db),
  );
  if ((await db.$count(conversations, isOrphaned)) === 0) {
    return false;
  }
  const rows = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.parentId, conversationId),
        eq(records.type, 'message'),
        not(records.isDeleted),
      ),
    )
    .limit(BATCH_SIZE);
  if (rows.length === 0) {
    await db.delete(conversations).where(isOrphaned);
    return false;
  }
  await tombstoneRecords(transaction, rows, {actorId: org.ownerId});
  return true;
};

const deleteConversation = async (context, {id, orgId}) => {
  let hasMore = true;
  while (hasMore) {
    hasMore = await runOrgTransaction(context, orgId, transaction =>
      deleteNextBatch(transaction, id),
    );
  }
};

/** Deletes the conversations that nobody can read again: no participant is left and no report is pending. */
export const deleteOrphanedConversations = async context => {
  const {db, logger} = context;
  const rows = await db
    .select({id: conversations.id, orgId: conversations.orgId})
    .from(conversations)
    .where(matchOrphanedConversations(db));
  await processEachRow(logger, rows, row => deleteConversation(context, row));
};
