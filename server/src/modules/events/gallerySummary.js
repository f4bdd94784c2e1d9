import {and, count, countDistinct, eq, not} from 'drizzle-orm';
import {records} from '../../db/schema/records.js';
import {requireReadAccess} from '../records/read.js';
import {matchReadableRecordsOfType} from '../records/visibility.js';

export const getGallerySummary = async (context, {orgId, eventId}, userId) => {
  const {member} = await requireReadAccess(context, orgId, userId);
  const [summary] = await context.db
    .select({
      itemCount: count(),
      contributorCount: countDistinct(records.authorId),
    })
    .from(records)
    .where(
      and(
        matchReadableRecordsOfType(member, 'gallery_item'),
        eq(records.parentId, eventId),
        not(records.isDeleted),
      ),
    );
  return summary;
};
