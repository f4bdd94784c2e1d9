import {describe, expect, it} from 'vitest';
import {readRefreshToken} from './support/accounts.js';
import {checkStorage, getSnapshot} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture, createUser, grantDriveAccess} = setUpServer();

describe('drive consent', () => {
  it('refuses a grant without the drive scope', async () => {
    const response = await grantDriveAccess(await createUser(), {
      decision: 'identity_only',
    });

    expect(response.body.code).toBe('drive_access_required');
  });

  it('refuses a grant from a different Google account', async () => {
    const response = await grantDriveAccess(await createUser(), {
      email: 'other@test.example',
    });

    expect(response.body.code).toBe('drive_account_mismatch');
  });
});

describe('revoking drive access', () => {
  it('revokes the grant at Google', async () => {
    const {owner} = await createOrgFixture();
    const refreshToken = await readRefreshToken(backend, owner);

    const response = await owner.sendRequest('DELETE', '/me/drive');

    expect(response.body.hasDriveAccess).toBe(false);
    expect(backend.google.grants.verifyToken(refreshToken)).toBeNull();
  });

  it("disconnects the user's organisation", async () => {
    const {org, owner, member} = await createOrgFixture();

    await owner.sendRequest('DELETE', '/me/drive');

    expect((await getSnapshot(member, org)).disconnectReason).toBe(
      'access_revoked',
    );
  });

  it('is undone by the next grant', async () => {
    const {org, owner, member} = await createOrgFixture();
    await owner.sendRequest('DELETE', '/me/drive');

    await grantDriveAccess(owner);

    expect((await getSnapshot(member, org)).status).toBe('active');
  });
});

it("shows a revocation at Google in the owner's organisation list", async () => {
  const {org, owner} = await createOrgFixture();
  backend.google.grants.revokeAccess(owner.email);

  await checkStorage(owner, org);

  expect((await owner.sendRequest('GET', '/orgs')).body.orgs).toMatchObject([
    {disconnectReason: 'access_revoked'},
  ]);
});
