import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {memberships} from '../../db/schema/orgs.js';
import {records} from '../../db/schema/records.js';
import {createInvalidRequestError} from '../../errors.js';
import {matchActiveMembers} from '../orgs/access.js';
import {RECORD_POLICIES} from './policies/index.js';
import {serializeRecord} from './schemas.js';

export const getPolicy = type => {
  if (!Object.hasOwn(RECORD_POLICIES, type)) {
    throw createInvalidRequestError(`type ${type} is not a record type`);
  }
  return RECORD_POLICIES[type];
};

const toViewer = member => ({
  userId: sql`${member.userId}::uuid`,
  isAdmin: sql`(${member.role}::text = 'admin')`,
});

const matchByType = (member, selectRule) => {
  const branches = Object.entries(RECORD_POLICIES).map(
    ([type, policy]) =>
      sql`when ${type} then ${selectRule(policy)(toViewer(member))}`,
  );
  return and(
    eq(records.orgId, member.orgId),
    sql`case ${records.type} ${sql.join(branches, sql` `)} else false end`,
  );
};

/** The `member` of a prepared query. */
export const MEMBER_PLACEHOLDERS = {
  orgId: sql.placeholder('orgId'),
  userId: sql.placeholder('userId'),
  role: sql.placeholder('role'),
};

/** SQL condition: `member` may read the row of `records`. */
export const matchReadableRecords = member =>
  matchByType(member, policy => policy.readers);

export const matchReadableRecordsOfType = (member, type) =>
  and(
    eq(records.orgId, member.orgId),
    eq(records.type, type),
    sql`(${getPolicy(type).readers(toViewer(member))})`,
  );

/** SQL condition: `member` may download the media of the row of `records`. */
export const matchReadableMedia = member =>
  matchByType(member, policy => policy.mediaReaders ?? policy.readers);

const defineReadersQuery = type =>
  definePreparedQuery(`select_${type}_readers`, db => {
    const viewer = {
      userId: memberships.userId,
      isAdmin: sql`${memberships.role} = 'admin'`,
    };
    return db
      .select({userId: memberships.userId})
      .from(memberships)
      .innerJoin(records, eq(records.id, sql.placeholder('id')))
      .where(
        and(
          matchActiveMembers(sql.placeholder('orgId')),
          sql`(${getPolicy(type).readers(viewer)})`,
        ),
      );
  });

const readerQueriesByType = {};

const listReaderIds = async (db, row) => {
  readerQueriesByType[row.type] ??= defineReadersQuery(row.type);
  const readers = await readerQueriesByType[row.type](db, row);
  return readers.map(reader => reader.userId);
};

/** Pushes the record to its readers once the transaction commits. */
export const publishRecord = (transaction, row, envelope) =>
  transaction.afterCommit(async ({db, hub}) =>
    hub.sendToUsers(await listReaderIds(db, row), 'record.changed', {
      orgId: row.orgId,
      record: serializeRecord(row, envelope),
    }),
  );
