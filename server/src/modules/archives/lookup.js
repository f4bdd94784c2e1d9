import {and, eq, inArray, isNotNull} from 'drizzle-orm';
import {archives} from '../../db/schema/archives.js';
import {getRangeIndex, isArchivable} from './format.js';

/** SQL condition: the archive holds one of the index `rows`. */
export const matchArchivesOf = rows =>
  inArray(archives.rangeIndex, [
    ...new Set(
      rows.filter(isArchivable).map(row => getRangeIndex(row.sequence)),
    ),
  ]);

export const listArchivesOf = (db, orgId, rows) =>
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
