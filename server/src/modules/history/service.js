import {
  and,
  arrayContains,
  desc,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  or,
  sql,
} from 'drizzle-orm';
import {historyEntries} from '../../db/schema/orgs.js';
import {requireAdmin} from '../orgs/access.js';

const matchVisibleEntries = (orgId, viewerId) =>
  and(
    eq(historyEntries.orgId, orgId),
    or(
      isNull(historyEntries.viewerIds),
      arrayContains(historyEntries.viewerIds, [viewerId]),
    ),
  );

const matchFilters = ({before, from, to, userId, actions}) =>
  and(
    before && lt(historyEntries.id, before),
    from && gte(historyEntries.at, new Date(from)),
    to && lt(historyEntries.at, new Date(to)),
    userId &&
      or(
        eq(historyEntries.actorId, userId),
        eq(historyEntries.targetRef, userId),
        sql`${historyEntries.details} ->> 'authorId' = ${userId}`,
        sql`${historyEntries.details} -> 'userIds' ? ${userId}`,
      ),
    actions && inArray(historyEntries.action, actions.split(',')),
  );

/** Returns one page, newest first. The id of its last entry is the next `query.before`. */
export const listHistory = async ({db}, orgId, viewerId, query) => {
  await requireAdmin(db, orgId, viewerId);
  const {id, actorId, action, targetRef, details, at} = historyEntries;
  const rows = await db
    .select({id, actorId, action, targetRef, details, at})
    .from(historyEntries)
    .where(and(matchVisibleEntries(orgId, viewerId), matchFilters(query)))
    .orderBy(desc(id))
    .limit(query.limit + 1);
  return {
    entries: rows.slice(0, query.limit),
    hasMore: rows.length > query.limit,
  };
};
