import {and, eq, inArray, lte, sql} from 'drizzle-orm';
import PQueue from 'p-queue';
import {definePreparedQuery} from '../db/preparedQueries.js';
import {unreferencedFiles} from '../db/schema/records.js';
import {ApiError} from '../errors.js';
import {computeSha256} from '../secrets.js';

const UPLOAD_EXPIRY = sql`now() + interval '1 hour'`;
const DELETION_RETRY_TIME = sql`now() + interval '5 minutes'`;
const PAST_TIME = sql`now() - interval '1 second'`;
const DELETION_BATCH_SIZE = 20;

const insertReservation = definePreparedQuery('insert_reservation', db =>
  db.insert(unreferencedFiles).values({
    driveFileId: sql.placeholder('driveFileId'),
    ownerId: sql.placeholder('ownerId'),
    isUpload: true,
    deleteAfter: UPLOAD_EXPIRY,
  }),
);

const deleteReservation = definePreparedQuery('delete_reservation', db =>
  db
    .delete(unreferencedFiles)
    .where(
      and(
        eq(unreferencedFiles.driveFileId, sql.placeholder('driveFileId')),
        unreferencedFiles.isUpload,
      ),
    ),
);

/** Reserves a Drive id. Its file is deleted unless `commitUpload` runs before the reservation expires. */
export const reserveUpload = async ({db, getOwnerDrive}, ownerId) => {
  const driveFileId = await getOwnerDrive(ownerId).generateId();
  await insertReservation(db, {driveFileId, ownerId});
  return driveFileId;
};

/** Writes an uncommitted file to the organisation's folder and returns its index columns. Throws `DriveError`. */
export const uploadContent = async (context, org, content, priority) => {
  const driveFileId = await reserveUpload(context, org.ownerId);
  await context.getOwnerDrive(org.ownerId).createFile({
    fileId: driveFileId,
    folderId: org.driveFolderId,
    content,
    priority,
  });
  return {
    driveFileId,
    contentHash: computeSha256(content),
    byteLength: content.length,
  };
};

/** Must run in the transaction that stores the reference to `driveFileId`. */
export const commitUpload = async (db, driveFileId) => {
  const {rowCount} = await deleteReservation(db, {driveFileId});
  if (rowCount === 0) {
    throw new ApiError(
      503,
      'upload_expired',
      `Reservation of driveFileId ${driveFileId} expired`,
      {retryAfterSec: 1},
    );
  }
};

/** Must run in the transaction that removes the references to `driveFileIds`. */
export const scheduleFileDeletion = async (
  transaction,
  driveFileIds,
  delaySec = 0,
) => {
  if (driveFileIds.length === 0) {
    return;
  }
  await transaction.db.execute(sql`
    insert into ${unreferencedFiles} (drive_file_id, owner_id, delete_after, is_upload)
    select unnest(${sql.param(driveFileIds)}::text[]), ${transaction.org.ownerId}, ${PAST_TIME} + make_interval(secs => ${delaySec}), false
    on conflict do nothing`);
  transaction.afterCommit(context => context.fileCleaner.requestRun());
};

/** Deletes the Drive files listed in `unreferenced_files` whose time has passed, and no others. */
export const createFileCleaner = ({db, getOwnerDrive, logger}) => {
  const runQueue = new PQueue({concurrency: 1});
  let isStopped = false;

  const claimBatch = () => {
    const dueIds = db
      .select({id: unreferencedFiles.driveFileId})
      .from(unreferencedFiles)
      .where(lte(unreferencedFiles.deleteAfter, sql`now()`))
      .limit(DELETION_BATCH_SIZE)
      .for('update', {skipLocked: true});
    return db
      .update(unreferencedFiles)
      .set({isUpload: false, deleteAfter: DELETION_RETRY_TIME})
      .where(inArray(unreferencedFiles.driveFileId, dueIds))
      .returning();
  };

  const deleteFile = async ({ownerId, driveFileId}) => {
    try {
      await getOwnerDrive(ownerId).deleteFile(driveFileId);
    } catch (error) {
      // Only a 404 shows that the file is gone. A 403 may be temporary.
      if (error.status !== 404) {
        logger.info({err: error, driveFileId}, 'file deletion postponed');
        return;
      }
    }
    await db
      .delete(unreferencedFiles)
      .where(eq(unreferencedFiles.driveFileId, driveFileId));
  };

  const deleteDueFiles = () =>
    runQueue.add(async () => {
      while (!isStopped) {
        const batch = await claimBatch();
        if (batch.length === 0) {
          return;
        }
        await Promise.all(batch.map(deleteFile));
      }
    });

  const requestRun = () => {
    if (runQueue.size === 0) {
      deleteDueFiles().catch(error =>
        logger.warn({err: error}, 'file cleanup failed'),
      );
    }
  };

  return {
    deleteDueFiles,
    requestRun,
    /** Brings an unreferenced file's deletion forward. A committed upload has no row, so it is unaffected. */
    deleteNow: async driveFileId => {
      await db
        .update(unreferencedFiles)
        .set({deleteAfter: PAST_TIME})
        .where(eq(unreferencedFiles.driveFileId, driveFileId));
      requestRun();
    },
    stop: () => {
      isStopped = true;
      return runQueue.onIdle();
    },
  };
};
