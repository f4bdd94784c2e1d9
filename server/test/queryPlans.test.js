import {sql} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {listScopeKeys} from '../src/modules/keys/grants.js';
import {requireMember} from '../src/modules/orgs/access.js';
import {listPage} from '../src/modules/records/read.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture} = setUpServer();

const OLD_ROW_COUNT = 5000;
const MAX_EXPECTED_ROW_COUNT = 10;

/** Resolves to the number of rows of `tableName` that PostgreSQL reads for `runQueries(db)`. */
const countRowsRead = async (tableName, runQueries) => {
  await backend.context.db.execute(sql`analyze`);
  return backend.context.db.transaction(async db => {
    const readCounter = async () => {
      const {rows} = await db.execute(
        sql`select seq_tup_read + idx_tup_fetch as value from pg_stat_xact_user_tables where relname = ${tableName}`,
      );
      return Number(rows[0].value);
    };
    const initialCount = await readCounter();
    await runQueries(db);
    return (await readCounter()) - initialCount;
  });
};

it("finds the organisation's keys without reading those of its conversations", async () => {
  const {org} = await createOrgFixture();
  await backend.context.db.execute(sql`
    insert into keys (id, org_id, scope_id)
    select gen_random_uuid(), ${org.id}, gen_random_uuid() from generate_series(1, ${OLD_ROW_COUNT})`);

  expect(
    await countRowsRead('keys', db => listScopeKeys(db, org.id, org.id)),
  ).toBeLessThan(MAX_EXPECTED_ROW_COUNT);
});

it("finds a member's leave without reading their posts or other members' leave", async () => {
  const {org, member} = await createOrgFixture();
  const {context} = backend;
  await context.db.execute(sql`
    insert into records (id, org_id, scope_id, key_id, type, author_id, updated_by, mutation_id, version, byte_length, created_sequence, sequence)
    select gen_random_uuid(), ${org.id}, ${org.id}, ${org.id}, type, author_id, author_id, author_id, 1, 0, sequence, sequence
    from generate_series(100, ${OLD_ROW_COUNT}) sequence
    cross join lateral (
      select
        case when sequence % 2 = 0 then 'post' else 'leave_request' end as type,
        case when sequence % 50 = 0 then ${member.id} else gen_random_uuid() end as author_id
    ) routing`);
  const access = await requireMember(context.db, org.id, member.id);
  const query = {type: 'leave_request', authorId: member.id, limit: 100};

  expect(
    await countRowsRead('records', db =>
      listPage({...context, db}, access, query),
    ),
  ).toBeLessThan(MAX_EXPECTED_ROW_COUNT);
});
