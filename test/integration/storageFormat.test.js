import {cpSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createNodeAdapters} from '../../dev/node/adapters';
import {startBackend} from '../../server/dev/backend';
import {createTemporaryDatabase, dropDatabase} from '../../server/dev/database';
import {importRows} from '../../server/test/support/databaseRows';
import {createClient} from '../../src/stores/client';
import {joinOrg} from '../support/orgActions';
import {startPhone} from '../support/phone';
import {listPostBodies, loadPostBodies} from '../support/posts';

const FIXTURE_DIRECTORY = 'test/fixtures/format-1';
const COMMITTED_BODIES = ['Before the rotation', 'After the rotation'];

const readFixture = name =>
  JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, name)));
const {account, orgId, recoveryKey, inviteCode} = readFixture('owner.json');

/** Starts today's server on a copy of the fixture's database and drive. */
const restoreBackend = async () => {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'ourfold-format-'));
  cpSync(FIXTURE_DIRECTORY, dataDirectory, {recursive: true});
  const databaseUrl = await createTemporaryDatabase();
  await importRows(databaseUrl, readFixture('database.json'), dataDirectory);
  const backend = await startBackend({databaseUrl, dataDirectory});
  onTestFinished(async () => {
    await backend.stopBackend();
    await dropDatabase(databaseUrl);
    rmSync(dataDirectory, {recursive: true, force: true});
  });
  // The fixture outlives its session and its invite.
  for (const table of ['sessions', 'invites']) {
    await backend.context.db.$client.query(
      `update ${table} set expires_at = now() + interval '1 day'`,
    );
  }
  return backend;
};

/** Starts today's app on the fixture's phone storage. */
const restorePhone = async () => {
  const {apiUrl, dataDirectory} = await restoreBackend();
  const adapters = createNodeAdapters({account, directory: dataDirectory});
  await adapters.keychain.setMany(readFixture('keychain.json'));
  await adapters.storage.setMany(readFixture('storage.json'));
  const client = createClient({apiUrl, adapters});
  onTestFinished(client.stop);
  await client.start();
  return {org: client.orgList.store.getState().activeOrg};
};

const startNewPhone = async phoneOptions => {
  const phone = await startPhone({
    apiUrl: (await restoreBackend()).apiUrl,
    ...phoneOptions,
  });
  onTestFinished(phone.dispose);
  return phone;
};

const recoverOnNewPhone = async () => {
  const phone = await startNewPhone({account});
  await phone.client.identity.restoreIdentity(recoveryKey);
  await phone.client.orgList.openOrg(orgId);
  await loadPostBodies(phone);
  return phone;
};

describe('the phone storage of format 1', () => {
  it('opens its cache and outbox', async () => {
    expect(listPostBodies(await restorePhone())).toEqual([
      ...COMMITTED_BODIES,
      'Unsent',
    ]);
  });

  it('opens its draft', async () => {
    const {org} = await restorePhone();

    expect(org.drafts.store.getState().post.body).toBe('A draft');
  });

  it('sends its queued photo post', async () => {
    const {records} = (await restorePhone()).org;

    const post = await records.waitUntilSynced(
      records.listOutboxEntries()[0].id,
    );

    expect(post).toMatchObject({
      syncState: 'synced',
      data: {body: 'Unsent', media: [{kind: 'photo'}]},
    });
  });
});

describe('the drive and database of format 1', () => {
  it('serve their posts to a recovered identity', async () => {
    expect(listPostBodies(await recoverOnNewPhone())).toEqual(COMMITTED_BODIES);
  });

  it('serve their media', async () => {
    const {org} = await recoverOnNewPhone();

    const uri = await org.media.getFileUri(
      org.records.listRecords('post')[0].data.media[0].file,
    );

    expect(await sharp(uri).metadata()).toMatchObject({
      format: 'jpeg',
      width: 32,
    });
  });

  it('serve their direct message', async () => {
    const {records} = (await recoverOnNewPhone()).org;

    await records.loadAllPages({type: 'message'});

    expect(records.listRecords('message')).toMatchObject([
      {data: {body: 'Just between us'}},
    ]);
  });

  it('admit a member with their open invite', async () => {
    const phone = await startNewPhone();

    await joinOrg(phone, inviteCode);

    expect(await loadPostBodies(phone)).toEqual(COMMITTED_BODIES);
  });
});
