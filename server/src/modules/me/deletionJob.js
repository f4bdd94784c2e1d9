import {and, eq, inArray, isNull, not, notExists} from 'drizzle-orm';
import {deletedUsers, users} from '../../db/schema/accounts.js';
import {memberships} from '../../db/schema/orgs.js';
import {media, records, unreferencedFiles} from '../../db/schema/records.js';
import {processEachRow} from '../../jobs/processEachRow.js';
import {deleteDriveItem, deleteOrg} from '../admin/orgDeletion.js';
import {endAllSessions} from '../auth/sessions.js';
import {addHistoryEntry} from '../history/entries.js';
import {deleteMedia} from '../media/attachments.js';
import {endMembership} from '../members/removal.js';
import {findMember, listOwnedOrgs, matchMembership} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {tombstoneRecords} from '../records/delete.js';
import {matchDueDeletions} from './deletionRequest.js';
import {revokeDriveAccess} from './driveAccess.js';

/** Deleted with their author's account. Work records, events, results and reports belong to the organisation. */
const PERSONAL_RECORD_TYPES = [
  'member_profile',
  'post',
  'comment',
  'reaction',
  'poll_vote',
  'acknowledgement',
  'message',
  'rsvp',
  'gallery_item',
  'photo_submission',
];
// Bounds the time for which the organisation's lock is held.
const RECORD_BATCH_SIZE = 200;

const selectMemberships = (db, userId) =>
  db.select().from(memberships).where(eq(memberships.userId, userId));

/** Resolves to the number of the user's records that it deleted. */
const deleteRecordBatch = async (transaction, userId) => {
  const rows = await transaction.db
    .select()
    .from(records)
    .where(
      and(
        eq(records.orgId, transaction.org.id),
        eq(records.authorId, userId),
        inArray(records.type, PERSONAL_RECORD_TYPES),
        not(records.isDeleted),
      ),
    )
    .limit(RECORD_BATCH_SIZE);
  if (rows.length > 0) {
    await tombstoneRecords(transaction, rows, {actorId: userId});
  }
  return rows.length;
};

const deleteMembership = async (transaction, userId) => {
  const {db, org} = transaction;
  if (await findMember(db, org.id, userId)) {
    await endMembership(transaction, userId);
  }
  await deleteMedia(
    transaction,
    and(eq(media.uploaderId, userId), isNull(media.recordId)),
  );
  await db.delete(memberships).where(matchMembership(org.id, userId));
  await addHistoryEntry(transaction, {
    actorId: null,
    action: 'member.account_deleted',
  });
  transaction.notifyOrgChanged();
};

const purgeMember = async (context, {orgId, userId}) => {
  let deletedCount;
  do {
    deletedCount = await runOrgTransaction(context, orgId, transaction =>
      deleteRecordBatch(transaction, userId),
    );
  } while (deletedCount > 0);
  await runOrgTransaction(context, orgId, transaction =>
    deleteMembership(transaction, userId),
  );
};

/** Deletes everything that the app stored in the user's own drive. */
const clearOwnDrive = async (context, userId) => {
  for (const org of await listOwnedOrgs(context.db, userId)) {
    await deleteOrg(context, org.id, userId);
  }
  const files = await context.db
    .select()
    .from(unreferencedFiles)
    .where(eq(unreferencedFiles.ownerId, userId));
  for (const {driveFileId} of files) {
    await deleteDriveItem(context, userId, driveFileId);
  }
};

/** Every step is idempotent, so the next run resumes after a failure. */
const deleteAccount = async (context, userId) => {
  const {db} = context;
  await db.insert(deletedUsers).values({id: userId}).onConflictDoNothing();
  await endAllSessions(context, userId);
  await clearOwnDrive(context, userId);
  for (const membership of await selectMemberships(db, userId)) {
    await purgeMember(context, membership);
  }
  await revokeDriveAccess(context, userId);
  // A membership that began during this run postpones the deletion to the next.
  await db
    .delete(users)
    .where(and(eq(users.id, userId), notExists(selectMemberships(db, userId))));
};

export const deleteDueAccounts = async context => {
  const rows = await context.db
    .select({userId: users.id})
    .from(users)
    .where(matchDueDeletions());
  await processEachRow(context.logger, rows, ({userId}) =>
    deleteAccount(context, userId),
  );
};

export const accountJobs = [
  {
    name: 'delete_due_accounts',
    schedule: '*/10 * * * *',
    run: deleteDueAccounts,
  },
];
