import {expect, it} from 'vitest';
import {startDevServer} from '../dev/backend.js';
import {blockDriveCall, createIdleOrgFixture} from './support/drive.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture} = setUpServer();

/** A second instance on the same database and fake Google, for the test to stop. */
const startInstance = options =>
  startDevServer({
    databaseUrl: backend.databaseUrl,
    googleUrl: backend.googleUrl,
    ...options,
  });

it('answers a request that is in progress', async () => {
  const {org, owner} = await createIdleOrgFixture({createOrgFixture});
  const {apiUrl, stopServer} = await startInstance();
  const blockedRead = blockDriveCall(backend, owner, 'read');
  const response = fetch(`${apiUrl}/orgs/${org.id}/storage-check`, {
    method: 'POST',
    headers: {authorization: `Bearer ${owner.token}`},
  });
  await blockedRead.waitForCall();

  const shutdown = stopServer();
  blockedRead.release();
  await shutdown;

  expect((await response).status).toBe(204);
});
