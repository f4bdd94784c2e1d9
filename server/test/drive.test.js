import {appendFileSync, rmSync} from 'node:fs';
import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {records, unreferencedFiles} from '../src/db/schema/records.js';
import {buildEnvelope, buildRecord} from './support/factories.js';
import {
  createRecord,
  getSnapshot,
  listRecords,
  putRecord,
} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture, grantDriveAccess} = setUpServer();

const THROTTLED = {
  status: 403,
  reason: 'rateLimitExceeded',
  operation: 'write',
};

const checkStatus = async (user, org) => {
  await user.sendRequest('POST', `/orgs/${org.id}/storage-check`);
  return (await getSnapshot(user, org)).status;
};

/** Waits for the background folder check that the fixture's requests started. */
const createIdleOrgFixture = async columns => {
  const fixture = await createOrgFixture(columns);
  await checkStatus(fixture.member, fixture.org);
  return fixture;
};

const postWithSwitches = async switches => {
  const {org, owner, member} = await createIdleOrgFixture();
  backend.google.faults.setSwitches(owner.email, switches);
  const response = await putRecord(member, buildRecord(org, member));
  return {response, snapshot: await getSnapshot(member, org)};
};

describe('a write', () => {
  it('syncs after Drive throttles it twice, and the organisation stays active', async () => {
    expect(
      await postWithSwitches({failures: [THROTTLED, THROTTLED]}),
    ).toMatchObject({response: {status: 200}, snapshot: {status: 'active'}});
  });

  it('is answered 503 with Retry-After while throttling lasts', async () => {
    const {response} = await postWithSwitches({writeLimit: 0});

    expect([response.status, response.headers.get('retry-after')]).toEqual([
      503,
      '5',
    ]);
  });

  it('syncs when Drive stored the file but answered 500', async () => {
    const {response} = await postWithSwitches({
      failures: [{status: 500, operation: 'write', isAfterApply: true}],
    });

    expect(response.status).toBe(200);
  });

  it('is answered 507 by a full drive, and the organisation stays active', async () => {
    expect(await postWithSwitches({isFull: true})).toMatchObject({
      response: {status: 507},
      snapshot: {status: 'active', isDriveFull: true},
    });
  });

  it('disconnects the organisation when the folder is gone', async () => {
    const {org, member} = await createIdleOrgFixture();
    backend.google.fileStore.deleteItem(org.driveFolderId);

    await putRecord(member, buildRecord(org, member));

    expect(await getSnapshot(member, org)).toMatchObject({
      status: 'disconnected',
      disconnectReason: 'folder_missing',
    });
  });
});

describe('the folder check', () => {
  it.each([
    [{trashed: true}, 'disconnected'],
    [{name: 'Renamed', parents: ['another-folder']}, 'active'],
  ])('after the change %j reports %s', async (changes, expectedStatus) => {
    const {org, member} = await createIdleOrgFixture();

    backend.google.fileStore.updateFolder(org.driveFolderId, changes);

    expect(await checkStatus(member, org)).toBe(expectedStatus);
  });

  it('keeps the pause state when the folder is restored', async () => {
    const {org, member} = await createIdleOrgFixture({isPaused: true});
    backend.google.fileStore.updateFolder(org.driveFolderId, {trashed: true});
    await checkStatus(member, org);

    backend.google.fileStore.updateFolder(org.driveFolderId, {trashed: false});

    expect(await checkStatus(member, org)).toBe('paused');
  });

  it('follows a revoked and renewed grant', async () => {
    const {org, owner} = await createIdleOrgFixture();

    backend.google.grants.revokeAccess(owner.email);
    const statusAfterRevocation = await checkStatus(owner, org);
    await grantDriveAccess(owner);

    expect([
      statusAfterRevocation,
      (await getSnapshot(owner, org)).status,
    ]).toEqual(['disconnected', 'active']);
  });
});

it.each([
  ['edited', filePath => appendFileSync(filePath, ' ')],
  ['missing', filePath => rmSync(filePath)],
])(
  'reports an %s file as one damaged record and loads the rest',
  async (label, damageFile) => {
    const {org, member} = await createIdleOrgFixture();
    const damagedPost = await createRecord(org, member);
    const intactPost = await createRecord(org, member);
    const {context, google} = backend;
    const [{driveFileId}] = await context.db
      .select()
      .from(records)
      .where(eq(records.id, damagedPost.id));
    damageFile(
      google.fileStore.getFilePath(google.fileStore.findItem(driveFileId)),
    );
    context.recordFiles.evictOrg(org.id);

    const response = await listRecords(member, org, {type: 'post'});

    expect(response.body.records.map(record => record.envelope)).toEqual([
      intactPost.envelope,
      null,
    ]);
  },
);

it('deletes the file of an expired upload and no other', async () => {
  const {org} = await createIdleOrgFixture();
  const {context, google} = backend;
  const listFileIds = () =>
    google.fileStore.listFiles(org.driveFolderId).map(file => file.id);
  await context.recordFiles.writeFile(org, buildEnvelope());
  const expectedFileIds = listFileIds();
  const {driveFileId} = await context.recordFiles.writeFile(
    org,
    buildEnvelope(),
  );
  await context.db
    .update(unreferencedFiles)
    .set({deleteAfter: new Date(0)})
    .where(eq(unreferencedFiles.driveFileId, driveFileId));

  await context.fileCleaner.deleteDueFiles();

  expect(listFileIds()).toEqual(expectedFileIds);
});
