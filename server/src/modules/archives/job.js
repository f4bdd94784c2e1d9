import {and, between, eq, isNull, not, sql} from 'drizzle-orm';
import PQueue from 'p-queue';
import {archives} from '../../db/schema/archives.js';
import {orgs} from '../../db/schema/orgs.js';
import {records} from '../../db/schema/records.js';
import {WRITE_PRIORITY} from '../../drive/ownerQueue.js';
import {commitUpload, uploadContent} from '../../drive/unreferencedFiles.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {SEQUENCES_PER_ARCHIVE, encodeArchive, isArchivable} from './format.js';

const MAX_RANGES_PER_RUN = 60;
const CONCURRENT_ORG_COUNT = 4;

const listRangeRows = async (db, orgId, rangeIndex) => {
  const firstSequence = rangeIndex * SEQUENCES_PER_ARCHIVE + 1;
  const rows = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.orgId, orgId),
        between(
          records.sequence,
          firstSequence,
          firstSequence + SEQUENCES_PER_ARCHIVE - 1,
        ),
      ),
    );
  return rows.filter(isArchivable);
};

/** Returns false when a record of the range changed while the file was written. Records only ever leave a closed range. */
const commitArchive = (context, archive, expectedRowCount) =>
  runOrgTransaction(context, archive.orgId, async ({db}) => {
    if (
      (await listRangeRows(db, archive.orgId, archive.rangeIndex)).length !==
      expectedRowCount
    ) {
      return false;
    }
    const {rowCount} = await db
      .insert(archives)
      .values(archive)
      .onConflictDoNothing();
    if (rowCount > 0 && archive.driveFileId) {
      await commitUpload(db, archive.driveFileId);
    }
    return rowCount > 0;
  });

const buildArchive = async (context, org, rangeIndex) => {
  const rows = await listRangeRows(context.db, org.id, rangeIndex);
  const envelopes = (await context.recordFiles.readEnvelopes(org, rows)).filter(
    Boolean,
  );
  if (envelopes.length === 0) {
    await commitArchive(
      context,
      {orgId: org.id, rangeIndex, byteLength: 0},
      rows.length,
    );
    return;
  }
  const file = await context.orgStorage.callDrive(org, () =>
    uploadContent(
      context,
      org,
      encodeArchive(envelopes),
      WRITE_PRIORITY.background,
    ),
  );
  if (
    !(await commitArchive(
      context,
      {orgId: org.id, rangeIndex, ...file},
      rows.length,
    ))
  ) {
    await context.fileCleaner.deleteNow(file.driveFileId);
  }
};

/** The newest ranges come first, because a new phone reads them first. */
const buildOrgArchives = async (context, org) => {
  const rows = await context.db
    .select({rangeIndex: archives.rangeIndex})
    .from(archives)
    .where(eq(archives.orgId, org.id));
  const archivedIndexes = new Set(rows.map(row => row.rangeIndex));
  const closedIndexes = [
    ...Array(Math.floor(org.sequence / SEQUENCES_PER_ARCHIVE)).keys(),
  ];
  for (const rangeIndex of closedIndexes
    .filter(index => !archivedIndexes.has(index))
    .reverse()
    .slice(0, MAX_RANGES_PER_RUN)) {
    await buildArchive(context, org, rangeIndex);
  }
};

/** Writes an archive for each closed range that lacks one. */
export const buildArchives = async context => {
  const {db, logger} = context;
  const archiveCount = db.$count(archives, eq(archives.orgId, orgs.id));
  const dueOrgs = await db
    .select()
    .from(orgs)
    .where(
      and(
        isNull(orgs.disconnectReason),
        not(orgs.isDriveFull),
        sql`${orgs.sequence} / ${SEQUENCES_PER_ARCHIVE} > ${archiveCount}`,
      ),
    );
  await new PQueue({concurrency: CONCURRENT_ORG_COUNT}).addAll(
    dueOrgs.map(
      org => () =>
        buildOrgArchives(context, org).catch(error =>
          logger.warn({err: error, orgId: org.id}, 'archiving postponed'),
        ),
    ),
  );
};

export const archiveJob = {
  name: 'build_archives',
  schedule: '* * * * *',
  run: buildArchives,
};
