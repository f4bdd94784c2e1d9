import {describe, expect, it, vi} from 'vitest';
import {createBarrier, createIdleOrgFixture} from './support/drive.js';
import {checkStorage, getSnapshot} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer();
const {backend, grantDriveAccess} = server;

const checkStatus = async (user, org) => {
  await checkStorage(user, org);
  return (await getSnapshot(user, org)).status;
};

describe('the folder check', () => {
  it.each([
    [{trashed: true}, 'disconnected'],
    [{name: 'Renamed', parents: ['another-folder']}, 'active'],
  ])('after the change %j reports %s', async (changes, expectedStatus) => {
    const {org, member} = await createIdleOrgFixture(server);

    backend.google.fileStore.updateFolder(org.driveFolderId, changes);

    expect(await checkStatus(member, org)).toBe(expectedStatus);
  });

  it('keeps the pause state when the folder is restored', async () => {
    const {org, member} = await createIdleOrgFixture(server, {isPaused: true});
    backend.google.fileStore.updateFolder(org.driveFolderId, {trashed: true});
    await checkStatus(member, org);

    backend.google.fileStore.updateFolder(org.driveFolderId, {trashed: false});

    expect(await checkStatus(member, org)).toBe('paused');
  });

  it('follows a revoked and renewed grant', async () => {
    const {org, owner} = await createIdleOrgFixture(server);

    backend.google.grants.revokeAccess(owner.email);
    const statusAfterRevocation = await checkStatus(owner, org);
    await grantDriveAccess(owner);

    expect([
      statusAfterRevocation,
      (await getSnapshot(owner, org)).status,
    ]).toEqual(['disconnected', 'active']);
  });

  it('does not reuse the result of a check that began earlier', async () => {
    const {org, member} = await createIdleOrgFixture(server);
    const {driveStorage, orgStorage} = backend.context;
    const barrier = createBarrier();
    const getMetadata = vi
      .spyOn(driveStorage, 'getMetadata')
      .mockReturnValueOnce(barrier.promise.then(() => ({trashed: true})));
    const earlierCheck = orgStorage.checkFolder(org);
    await expect.poll(() => getMetadata).toHaveBeenCalled();

    const laterCheck = orgStorage.checkFolder(org);
    barrier.release();
    await Promise.all([earlierCheck, laterCheck]);

    expect((await getSnapshot(member, org)).status).toBe('active');
  });
});
