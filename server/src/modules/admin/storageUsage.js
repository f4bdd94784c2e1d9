import {and, count, eq, isNotNull, sql} from 'drizzle-orm';
import {media, records} from '../../db/schema/records.js';
import {requireAdmin} from '../orgs/access.js';

const measureFiles = async (db, table, orgId) => {
  const [usage] = await db
    .select({
      fileCount: count(),
      byteCount: sql`coalesce(sum(${table.byteLength}), 0)`.mapWith(Number),
    })
    .from(table)
    .where(and(eq(table.orgId, orgId), isNotNull(table.driveFileId)));
  return usage;
};

/** Summed from the index, because Drive reports no size for a folder. */
export const getStorageUsage = async ({db}, orgId, userId) => {
  await requireAdmin(db, orgId, userId);
  return {
    records: await measureFiles(db, records, orgId),
    media: await measureFiles(db, media, orgId),
  };
};
