import {eq, sql} from 'drizzle-orm';
import {archives} from '../../db/schema/archives.js';
import {media, records} from '../../db/schema/records.js';
import {requireAdmin} from '../orgs/access.js';

/** Summed from the index, because Drive reports no size for a folder. */
export const getStorageUsage = async ({db}, orgId, userId) => {
  await requireAdmin(db, orgId, userId);
  const sumFileSizes = async table => {
    const [{byteCount}] = await db
      .select({
        byteCount: sql`coalesce(sum(${table.byteLength}), 0)`.mapWith(Number),
      })
      .from(table)
      .where(eq(table.orgId, orgId));
    return byteCount;
  };
  return {
    recordBytes: (await sumFileSizes(records)) + (await sumFileSizes(archives)),
    mediaBytes: await sumFileSizes(media),
  };
};
