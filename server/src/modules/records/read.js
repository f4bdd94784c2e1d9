import {and, desc, eq, gt, gte, lt, lte, ne, not, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {records} from '../../db/schema/records.js';
import {createNotFoundError} from '../../errors.js';
import {assertConnected, requireMember} from '../orgs/access.js';
import {serializeRecord} from './schemas.js';
import {
  MEMBER_PLACEHOLDERS,
  matchReadableRecords,
  matchReadableRecordsOfType,
} from './visibility.js';

export const loadRecords = async ({recordFiles}, org, rows) => {
  const envelopes = await recordFiles.readEnvelopes(org, rows);
  return rows.map((row, index) => serializeRecord(row, envelopes[index]));
};

/** Returns the live descendants of the index `rows` that match `condition`, parents first. */
export const listDescendants = async (db, rows, condition) => {
  if (rows.length === 0) {
    return [];
  }
  const parentIds = sql.param(rows.map(row => row.id));
  // A record whose parent is a key scope is not the child of a record that reuses the scope's id.
  const children = await db
    .select()
    .from(records)
    .where(
      and(
        sql`${records.parentId} = any(${parentIds}::uuid[])`,
        ne(records.parentId, records.scopeId),
        not(records.isDeleted),
        condition,
      ),
    )
    .orderBy(records.createdSequence);
  return [...children, ...(await listDescendants(db, children, condition))];
};

/** Returns `{org, member}` for a member who may read records now. */
export const requireReadAccess = async ({db, orgStorage}, orgId, userId) => {
  const access = await requireMember(db, orgId, userId);
  orgStorage.monitorFolder(access.org);
  assertConnected(access.org);
  return access;
};

export const getRecord = async (context, {org, member}, recordId) => {
  const rows = await context.db
    .select()
    .from(records)
    .where(and(eq(records.id, recordId), matchReadableRecords(member)));
  if (rows.length === 0) {
    throw createNotFoundError('recordId', recordId);
  }
  const [record] = await loadRecords(context, org, rows);
  return record;
};

const selectChanges = definePreparedQuery('select_changes', db =>
  db
    .select()
    .from(records)
    .where(
      and(
        gt(records.sequence, sql.placeholder('since')),
        lte(records.sequence, sql.placeholder('until')),
        matchReadableRecords(MEMBER_PLACEHOLDERS),
      ),
    )
    .orderBy(records.sequence)
    .limit(sql.placeholder('limit')),
);

/** Returns the changes after sequence `since`, tombstones included. `cursor` is the next `since`. */
export const listChanges = async (context, {org, member}, {since, limit}) => {
  const rows = await selectChanges(context.db, {
    ...member,
    since,
    until: org.sequence,
    limit: limit + 1,
  });
  const hasMore = rows.length > limit;
  const pageRows = rows.slice(0, limit);
  return {
    records: await loadRecords(context, org, pageRows),
    cursor: hasMore ? pageRows.at(-1).sequence : org.sequence,
    hasMore,
  };
};

const matchChildlessRecords = () =>
  sql`not exists (select from ${records} child where child.parent_id = ${records.id} and not child.is_deleted)`;

/** Returns records of one type, newest first, followed by their live descendants. `cursor` is the next `before`. */
export const listPage = async (context, {org, member}, query) => {
  const {
    type,
    id,
    parentId,
    authorId,
    from,
    to,
    before,
    limit,
    includeChildren,
    includeDeleted,
    isChildless,
  } = query;
  const rows = await context.db
    .select()
    .from(records)
    .where(
      and(
        matchReadableRecordsOfType(member, type),
        includeDeleted ? undefined : not(records.isDeleted),
        id && eq(records.id, id),
        parentId && eq(records.parentId, parentId),
        authorId && eq(records.authorId, authorId),
        from && gte(records.effectiveAt, new Date(from)),
        to && lt(records.effectiveAt, new Date(to)),
        isChildless && matchChildlessRecords(),
        before === undefined ? undefined : lt(records.createdSequence, before),
      ),
    )
    .orderBy(desc(records.createdSequence))
    .limit(limit + 1);
  const hasMore = rows.length > limit;
  const roots = rows.slice(0, limit);
  const descendants = includeChildren
    ? await listDescendants(context.db, roots, matchReadableRecords(member))
    : [];
  return {
    records: await loadRecords(context, org, [...roots, ...descendants]),
    cursor: hasMore ? roots.at(-1).createdSequence : 0,
    hasMore,
  };
};
