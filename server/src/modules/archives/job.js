import {and, between, eq, isNull, lt, not, sql} from 'drizzle-orm';
import PQueue from 'p-queue';
import {archives} from '../../db/schema/archives.js';
import {orgs} from '../../db/schema/orgs.js';
import {records} from '../../db/schema/records.js';
import {WRITE_PRIORITY} from '../../drive/ownerQueue.js';
import {commitUpload, uploadContent} from '../../drive/unreferencedFiles.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {SEQUENCES_PER_ARCHIVE, encodeArchive, isArchivable} from './format.js';
import {deleteArchives} from './invalidation.js';

const MAX_RANGES_PER_RUN = 60;
const CONCURRENT_ORG_COUNT = 4;
// The archive of the open range grows in these steps, which bounds the record files that a cold read downloads.
const SEQUENCES_PER_STEP = 8;

const listRangeRows = async (db, {orgId, rangeIndex, lastSequence}) => {
  const firstSequence = rangeIndex * SEQUENCES_PER_ARCHIVE + 1;
  const rows = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.orgId, orgId),
        between(records.sequence, firstSequence, lastSequence),
      ),
    );
  return rows.filter(isArchivable);
};

/** Returns false when a record of the range changed while the file was written. Records only ever leave a past range. */
const commitArchive = (context, archive, expectedRowCount) =>
  runOrgTransaction(context, archive.orgId, async transaction => {
    const {db} = transaction;
    if ((await listRangeRows(db, archive)).length !== expectedRowCount) {
      return false;
    }
    const isSuperseded = and(
      eq(archives.rangeIndex, archive.rangeIndex),
      lt(archives.lastSequence, archive.lastSequence),
    );
    await deleteArchives(transaction, isSuperseded, 0);
    const {rowCount} = await db
      .insert(archives)
      .values(archive)
      .onConflictDoNothing();
    if (rowCount > 0 && archive.driveFileId) {
      await commitUpload(db, archive.driveFileId);
    }
    return rowCount > 0;
  });

const buildArchive = async (context, org, range) => {
  const rows = await listRangeRows(context.db, range);
  const envelopes = (await context.recordFiles.readEnvelopes(org, rows)).filter(
    Boolean,
  );
  if (envelopes.length === 0) {
    await commitArchive(context, {...range, byteLength: 0}, rows.length);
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
  if (!(await commitArchive(context, {...range, ...file}, rows.length))) {
    await context.fileCleaner.deleteNow(file.driveFileId);
  }
};

/** The newest ranges come first, because a new phone reads them first. */
const buildOrgArchives = async (context, org) => {
  const rows = await context.db
    .select({lastSequence: archives.lastSequence})
    .from(archives)
    .where(eq(archives.orgId, org.id));
  const archivedSequences = new Set(rows.map(row => row.lastSequence));
  const endSequence = org.sequence - (org.sequence % SEQUENCES_PER_STEP);
  const ranges = Array.from(
    {length: Math.ceil(endSequence / SEQUENCES_PER_ARCHIVE)},
    (_, rangeIndex) => ({
      orgId: org.id,
      rangeIndex,
      lastSequence: Math.min(
        (rangeIndex + 1) * SEQUENCES_PER_ARCHIVE,
        endSequence,
      ),
    }),
  );
  for (const range of ranges
    .filter(({lastSequence}) => !archivedSequences.has(lastSequence))
    .reverse()
    .slice(0, MAX_RANGES_PER_RUN)) {
    await buildArchive(context, org, range);
  }
};

/** Writes an archive for each range that lacks one, or has grown by a step since. */
export const buildArchives = async context => {
  const {db, logger} = context;
  const archivedSequenceCount = db
    .select({
      count: sql`coalesce(sum(${archives.lastSequence} - ${archives.rangeIndex} * ${SEQUENCES_PER_ARCHIVE}), 0)`,
    })
    .from(archives)
    .where(eq(archives.orgId, orgs.id));
  const dueOrgs = await db
    .select()
    .from(orgs)
    .where(
      and(
        isNull(orgs.disconnectReason),
        not(orgs.isDriveFull),
        sql`${orgs.sequence} - ${archivedSequenceCount} >= ${SEQUENCES_PER_STEP}`,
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
