import {randomUUID} from 'node:crypto';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {records} from '../../db/schema/records.js';
import {scheduleFileDeletion} from '../../drive/unreferencedFiles.js';
import {createForbiddenError, createNotFoundError} from '../../errors.js';
import {invalidateArchives} from '../archives/invalidation.js';
import {addHistoryEntry} from '../history/entries.js';
import {deleteMediaOfRecords} from '../media/attachments.js';
import {requireMember} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {assertWritable, isMutationApplied} from './authorization.js';
import {insertMutation} from './indexRows.js';
import {getRecord, listDescendants} from './read.js';
import {getPolicy, matchReadableRecords, publishRecord} from './visibility.js';

/** Turns the index `rows` and their descendants into tombstones, and deletes their files and media. */
export const tombstoneRecords = async (
  transaction,
  rows,
  {actorId, mutationId = randomUUID()},
) => {
  const {db, org} = transaction;
  const descendants = await listDescendants(
    db,
    rows,
    eq(records.orgId, org.id),
  );
  const rowsById = new Map([...rows, ...descendants].map(row => [row.id, row]));
  const ids = [...rowsById.keys()];
  const firstSequence = await transaction.allocateSequences(ids.length);
  const tombstones = await db
    .update(records)
    .set({
      isDeleted: true,
      driveFileId: null,
      contentHash: null,
      byteLength: 0,
      mutationId,
      updatedBy: actorId,
      updatedAt: new Date(),
      version: sql`${records.version} + 1`,
      sequence: sql`${firstSequence}::bigint + target.ordinal - 1`,
    })
    .from(
      sql`unnest(${sql.param(ids)}::uuid[]) with ordinality as target(record_id, ordinal)`,
    )
    .where(sql`${records.id} = target.record_id`)
    .returning(getTableColumns(records));
  await scheduleFileDeletion(
    transaction,
    [...rowsById.values()].map(row => row.driveFileId),
  );
  await invalidateArchives(transaction, [...rowsById.values()]);
  await deleteMediaOfRecords(transaction, ids);
  tombstones
    .filter(row => !rowsById.has(row.parentId))
    .forEach(row => publishRecord(transaction, row, null));
};

const applyDeletion = async (transaction, {member, existing, mutationId}) => {
  const {db, org} = transaction;
  const {userId} = member;
  const policy = getPolicy(existing.type);
  assertWritable({org, member}, policy);
  const [parent] = policy.parentTypes
    ? await db.select().from(records).where(eq(records.id, existing.parentId))
    : [];
  const write = {db, org, member, record: existing, existing, parent};
  if (!(await policy.canDelete(write))) {
    throw createForbiddenError(
      `userId ${userId} cannot delete ${existing.type} ${existing.id}`,
    );
  }
  await tombstoneRecords(transaction, [existing], {
    actorId: userId,
    mutationId,
  });
  await insertMutation(db, {recordId: existing.id, mutationId});
  if (
    policy.isLogged ||
    policy.isDeletionLogged ||
    existing.authorId !== userId
  ) {
    await addHistoryEntry(transaction, {
      actorId: userId,
      action: `${existing.type}.deleted`,
      targetRef: existing.id,
      details: {authorId: existing.authorId},
    });
  }
  await policy.onDelete?.(transaction, write);
};

export const deleteRecord = async (
  context,
  {orgId, userId, recordId, mutationId},
) => {
  const access = await runOrgTransaction(context, orgId, async transaction => {
    const {db} = transaction;
    const {org, member} = await requireMember(db, orgId, userId);
    const [existing] = await db
      .select()
      .from(records)
      .where(and(eq(records.id, recordId), matchReadableRecords(member)));
    if (!existing) {
      throw createNotFoundError('recordId', recordId);
    }
    if (
      !existing.isDeleted &&
      !(await isMutationApplied(db, {id: recordId, mutationId}))
    ) {
      await applyDeletion(transaction, {member, existing, mutationId});
    }
    return {org, member};
  });
  return getRecord(context, access, recordId);
};
