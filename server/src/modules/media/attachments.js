import {and, eq, inArray, isNull, lt, notInArray, or, sql} from 'drizzle-orm';
import {media} from '../../db/schema/records.js';
import {scheduleFileDeletion} from '../../drive/unreferencedFiles.js';
import {DAY_MS} from '../../durations.js';
import {ApiError} from '../../errors.js';
import {processEachRow} from '../../jobs/processEachRow.js';
import {runOrgTransaction} from '../orgs/transaction.js';

const UNATTACHED_MEDIA_TTL_MS = DAY_MS;

/** Media attaches to one record, by its uploader. */
export const assertMediaAttachable = async (
  {db, org, member, record},
  mediaRefs,
) => {
  if (mediaRefs.length === 0) {
    return;
  }
  const rows = await db
    .select({id: media.id})
    .from(media)
    .where(
      and(
        inArray(media.id, mediaRefs),
        eq(media.orgId, org.id),
        or(
          eq(media.recordId, record.id),
          and(isNull(media.recordId), eq(media.uploaderId, member.userId)),
        ),
      ),
    );
  const missingRef = mediaRefs.find(ref => !rows.some(row => row.id === ref));
  if (missingRef) {
    throw new ApiError(
      409,
      'media_missing',
      `mediaRef ${missingRef} is not an unattached upload of this user`,
    );
  }
};

export const attachMedia = async ({db}, recordId, mediaRefs) => {
  if (mediaRefs.length > 0) {
    await db.update(media).set({recordId}).where(inArray(media.id, mediaRefs));
  }
};

/** Deletes the organisation's media rows that match `condition`, with their drive files. */
export const deleteMedia = async (transaction, condition) => {
  const rows = await transaction.db
    .delete(media)
    .where(and(eq(media.orgId, transaction.org.id), condition))
    .returning();
  await scheduleFileDeletion(
    transaction,
    rows.map(row => row.driveFileId),
  );
};

export const detachOtherMedia = (transaction, recordId, retainedRefs) =>
  deleteMedia(
    transaction,
    and(eq(media.recordId, recordId), notInArray(media.id, retainedRefs)),
  );

export const deleteMediaOfRecords = (transaction, recordIds) =>
  deleteMedia(
    transaction,
    sql`${media.recordId} = any(${sql.param(recordIds)}::uuid[])`,
  );

export const expireUnattachedMedia = async context => {
  const isExpired = and(
    isNull(media.recordId),
    lt(media.createdAt, new Date(Date.now() - UNATTACHED_MEDIA_TTL_MS)),
  );
  const rows = await context.db
    .selectDistinct({orgId: media.orgId})
    .from(media)
    .where(isExpired);
  await processEachRow(context.logger, rows, ({orgId}) =>
    runOrgTransaction(context, orgId, transaction =>
      deleteMedia(transaction, isExpired),
    ),
  );
};
