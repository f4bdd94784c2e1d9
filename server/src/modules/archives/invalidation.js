import {and, eq} from 'drizzle-orm';
import {archives} from '../../db/schema/archives.js';
import {scheduleFileDeletion} from '../../drive/unreferencedFiles.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {matchArchivesOf} from './lookup.js';

// The deletion time if the server stops before it has read the file.
const DELETION_DELAY_SEC = 15;

export const deleteArchives = async (transaction, condition, delaySec) => {
  const rows = await transaction.db
    .delete(archives)
    .where(and(eq(archives.orgId, transaction.org.id), condition))
    .returning();
  const deletedArchives = rows.filter(row => row.driveFileId);
  await scheduleFileDeletion(
    transaction,
    deletedArchives.map(archive => archive.driveFileId),
    delaySec,
  );
  return deletedArchives;
};

/** Reading the file first lets the rebuild take its other records from the cache instead of one download each. */
const cacheThenDelete = ({recordFiles, fileCleaner, logger}, org, archive) =>
  recordFiles
    .cacheArchive(org, archive)
    .finally(() => fileCleaner.deleteNow(archive.driveFileId))
    .catch(error =>
      logger.info({err: error, orgId: org.id}, 'outdated archive was not read'),
    );

/** Removes the archives that hold the index `rows`, which are being edited or deleted. */
export const invalidateArchives = async (transaction, rows) => {
  for (const archive of await deleteArchives(
    transaction,
    matchArchivesOf(rows),
    DELETION_DELAY_SEC,
  )) {
    transaction.afterCommit(context => {
      cacheThenDelete(context, transaction.org, archive);
    });
  }
};

/** Removes an archive whose file is missing or altered, so that the job writes it again. */
export const discardArchive = (context, archive) =>
  runOrgTransaction(context, archive.orgId, transaction =>
    deleteArchives(
      transaction,
      eq(archives.driveFileId, archive.driveFileId),
      0,
    ),
  );
