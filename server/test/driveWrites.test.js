import {describe, expect, it} from 'vitest';
import {createIdleOrgFixture} from './support/drive.js';
import {buildRecord} from './support/factories.js';
import {getSnapshot, putRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer();
const {backend} = server;

const THROTTLED = {
  status: 403,
  reason: 'rateLimitExceeded',
  operation: 'write',
};

const postWithSwitches = async switches => {
  const {org, owner, member} = await createIdleOrgFixture(server);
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
    const {org, member} = await createIdleOrgFixture(server);
    backend.google.fileStore.deleteItem(org.driveFolderId);

    await putRecord(member, buildRecord(org, member));

    expect(await getSnapshot(member, org)).toMatchObject({
      status: 'disconnected',
      disconnectReason: 'folder_missing',
    });
  });
});
