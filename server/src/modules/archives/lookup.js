import {and, eq, inArray, isNotNull, sql} from 'drizzle-orm';
import {archives} from '../../db/schema/archives.js';
import {SEQUENCES_PER_ARCHIVE, getRangeIndex, isArchivable} from './format.js';

/** SQL condition: the archive holds one of the index `rows`. */
export const matchArchivesOf = rows => {
  const sequences = rows.filter(isArchivable).map(row => row.sequence);
  return and(
    inArray(archives.rangeIndex, [...new Set(sequences.map(getRangeIndex))]),
    sql`exists (
      select from unnest(${sql.param(sequences)}::bigint[]) as sequence
      where sequence > ${archives.rangeIndex} * ${SEQUENCES_PER_ARCHIVE}
        and sequence <= ${archives.lastSequence}
    )`,
  );
};

const listArchivesOf = (db, orgId, rows) =>
  db
    .select()
    .from(archives)
    .where(
      and(
        eq(archives.orgId, orgId),
        isNotNull(archives.driveFileId),
        matchArchivesOf(rows),
      ),
    );

/**
 * Returns the downloads that supply the index `rows`: `{archive, rows}` for an archive that holds several,
 * and `{rows}` with one row for each record file. A single record is cheaper to read from its own file.
 */
export const planDownloads = async (db, orgId, rows) => {
  const archivesByRangeIndex = new Map(
    (await listArchivesOf(db, orgId, rows)).map(archive => [
      archive.rangeIndex,
      archive,
    ]),
  );
  const downloadsByFileId = new Map();
  for (const row of rows) {
    const archive = archivesByRangeIndex.get(getRangeIndex(row.sequence));
    const isArchived =
      isArchivable(row) && row.sequence <= archive?.lastSequence;
    const {driveFileId} = isArchived ? archive : row;
    if (downloadsByFileId.has(driveFileId)) {
      const download = downloadsByFileId.get(driveFileId);
      download.archive = archive;
      download.rows.push(row);
    } else {
      downloadsByFileId.set(driveFileId, {rows: [row]});
    }
  }
  return [...downloadsByFileId.values()];
};
