import {and, eq, inArray, lte, sql} from 'drizzle-orm';
import {createCoalescer} from '../coalescer.js';
import {unreferencedFiles} from '../db/schema/records.js';
import {PAST_TIME} from './unreferencedFiles.js';

const RETRY_TIME = sql`now() + interval '5 minutes'`;
const BATCH_SIZE = 20;

const isDue = lte(unreferencedFiles.deleteAfter, sql`now()`);

/** Postpones the rows that it returns, so that no other instance takes them and a failure is retried. */
const claimBatch = (db, ownerId) => {
  const dueIds = db
    .select({id: unreferencedFiles.driveFileId})
    .from(unreferencedFiles)
    .where(and(eq(unreferencedFiles.ownerId, ownerId), isDue))
    .orderBy(unreferencedFiles.deleteAfter)
    .limit(BATCH_SIZE)
    .for('update', {skipLocked: true});
  return db
    .update(unreferencedFiles)
    .set({isUpload: false, deleteAfter: RETRY_TIME})
    .where(inArray(unreferencedFiles.driveFileId, dueIds))
    .returning();
};

/**
 * Deletes the Drive files listed in `unreferenced_files` whose time has passed, and no others.
 * Owners run independently, because Drive's write limit makes a large deletion take hours.
 */
export const createFileCleaner = ({db, getOwnerDrive, logger}) => {
  let isStopped = false;

  /** Resolves to whether the file is gone. */
  const deleteFile = async ({ownerId, driveFileId}) => {
    try {
      await getOwnerDrive(ownerId).deleteFile(driveFileId);
    } catch (error) {
      logger.info({err: error, driveFileId}, 'file deletion postponed');
      return false;
    }
    await db
      .delete(unreferencedFiles)
      .where(eq(unreferencedFiles.driveFileId, driveFileId));
    return true;
  };

  const ownerRuns = createCoalescer(async ownerId => {
    let hasProgressed = true;
    while (hasProgressed && !isStopped) {
      const batch = await claimBatch(db, ownerId);
      hasProgressed = (await Promise.all(batch.map(deleteFile))).includes(true);
    }
  });

  const requestRun = ownerId => {
    ownerRuns
      .requestRun(ownerId)
      .catch(error => logger.warn({err: error}, 'file cleanup failed'));
  };

  return {
    requestRun,
    /** Also waits for the runs in progress. */
    deleteDueFiles: async () => {
      const rows = await db
        .selectDistinct({ownerId: unreferencedFiles.ownerId})
        .from(unreferencedFiles)
        .where(isDue);
      const ownerIds = new Set([
        ...rows.map(row => row.ownerId),
        ...ownerRuns.listActiveKeys(),
      ]);
      await Promise.all(
        [...ownerIds].map(ownerId => ownerRuns.requestRun(ownerId)),
      );
    },
    /** Brings an unreferenced file's deletion forward. A committed upload has no row, so it is unaffected. */
    deleteNow: async driveFileId => {
      const [row] = await db
        .update(unreferencedFiles)
        .set({deleteAfter: PAST_TIME})
        .where(eq(unreferencedFiles.driveFileId, driveFileId))
        .returning();
      if (row) {
        requestRun(row.ownerId);
      }
    },
    stop: async () => {
      isStopped = true;
      await Promise.allSettled(
        ownerRuns
          .listActiveKeys()
          .map(ownerId => ownerRuns.requestRun(ownerId)),
      );
    },
  };
};
