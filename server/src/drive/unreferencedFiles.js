import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../db/preparedQueries.js';
import {unreferencedFiles} from '../db/schema/records.js';
import {ApiError} from '../errors.js';
import {computeSha256} from '../secrets.js';

const UPLOAD_EXPIRY = sql`now() + interval '1 hour'`;
// `now()` itself could round up to the column's next millisecond.
export const PAST_TIME = sql`now() - interval '1 second'`;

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
export const reserveUpload = async ({db, getOwnerDrive}, ownerId, priority) => {
  const drive = getOwnerDrive(ownerId);
  // Each expired reservation costs a Drive call, so a write that the queue would refuse makes none.
  drive.assertWriteCapacity(priority);
  const driveFileId = await drive.generateId();
  await insertReservation(db, {driveFileId, ownerId});
  return driveFileId;
};

/** Writes an uncommitted file to the organisation's folder and returns its index columns. Throws `DriveError`. */
export const uploadContent = async (context, org, content, priority) => {
  const driveFileId = await reserveUpload(context, org.ownerId, priority);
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
  transaction.afterCommit(({fileCleaner}) =>
    fileCleaner.requestRun(transaction.org.ownerId),
  );
};
