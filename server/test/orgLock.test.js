import {expect, it} from 'vitest';
import {runOrgTransaction} from '../src/modules/orgs/transaction.js';
import {holdLock} from './support/database.js';
import {buildRecord} from './support/factories.js';
import {putRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture} = setUpServer();

it("serves other organisations while many writes wait for one's lock", async () => {
  const {context} = backend;
  const {org} = await createOrgFixture();
  const other = await createOrgFixture();
  const lock = await holdLock(
    backend,
    `select from orgs where id = '${org.id}' for update`,
  );
  const transactions = Array.from(
    {length: context.db.$client.options.max},
    () => runOrgTransaction(context, org.id, async () => {}),
  );

  const {status} = await putRecord(
    other.member,
    buildRecord(other.org, other.member),
  );
  await lock.release();
  await Promise.all(transactions);

  expect(status).toBe(200);
});
