import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {invites} from '../src/db/schema/orgs.js';
import {
  buildInvite,
  buildKeyCreation,
  buildOrgCreation,
  buildRedemption,
  generateBase64,
} from './support/factories.js';
import {setUpServer} from './support/testServer.js';

const {backend, createUser, grantDriveAccess, createOrgFixture} = setUpServer();

const createDriveUser = async () => {
  const user = await createUser();
  await grantDriveAccess(user);
  return user;
};

const createInviteFixture = async () => {
  const fixture = await createOrgFixture();
  const invite = buildInvite(fixture.org);
  await fixture.owner.sendRequest(
    'POST',
    `/orgs/${fixture.org.id}/invites`,
    invite,
  );
  return {...fixture, invite, outsider: await createUser()};
};

const lookUpInvite = (user, {lookupToken}) =>
  user.sendRequest('POST', '/invites/lookup', {lookupToken});
const listStatuses = responses =>
  responses.map(response => response.status).sort();

describe('creating an organisation', () => {
  it('requires drive access', async () => {
    const response = await (
      await createUser()
    ).sendRequest('POST', '/orgs', buildOrgCreation());

    expect(response.body.code).toBe('drive_access_required');
  });

  it('makes one folder when the request is repeated', async () => {
    const user = await createDriveUser();
    const request = buildOrgCreation();

    await user.sendRequest('POST', '/orgs', request);
    const response = await user.sendRequest('POST', '/orgs', request);

    expect(backend.google.fileStore.listFolders(user.email)).toMatchObject([
      {id: response.body.driveFolderId},
    ]);
  });

  it('lets a free account own one under concurrent requests', async () => {
    const user = await createDriveUser();

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        user.sendRequest('POST', '/orgs', buildOrgCreation()),
      ),
    );

    expect(listStatuses(responses)).toEqual([200, 403, 403]);
  });
});

describe('invites', () => {
  it('cannot be created by a member', async () => {
    const {org, member} = await createOrgFixture();

    expect(
      (
        await member.sendRequest(
          'POST',
          `/orgs/${org.id}/invites`,
          buildInvite(org),
        )
      ).status,
    ).toBe(403);
  });

  it('admit one of two users who race for the last use', async () => {
    const {org, invite, outsider} = await createInviteFixture();
    const users = [outsider, await createUser()];

    const responses = await Promise.all(
      users.map(user =>
        user.sendRequest(
          'POST',
          '/invites/redemption',
          buildRedemption(org, invite),
        ),
      ),
    );

    expect(listStatuses(responses)).toEqual([204, 404]);
  });

  it('stop working when revoked', async () => {
    const {org, owner, invite, outsider} = await createInviteFixture();

    await owner.sendRequest('DELETE', `/orgs/${org.id}/invites/${invite.id}`);

    expect((await lookUpInvite(outsider, invite)).body.code).toBe(
      'invite_not_found',
    );
  });

  it('stop working when expired', async () => {
    const {invite, outsider} = await createInviteFixture();

    await backend.context.db
      .update(invites)
      .set({expiresAt: new Date(0)})
      .where(eq(invites.id, invite.id));

    expect((await lookUpInvite(outsider, invite)).body.code).toBe(
      'invite_not_found',
    );
  });

  it('allow a user 20 attempts', async () => {
    const user = await createUser();

    const responses = await Promise.all(
      Array.from({length: 21}, () =>
        lookUpInvite(user, {lookupToken: generateBase64(32)}),
      ),
    );

    expect(listStatuses(responses)).toEqual([...Array(20).fill(404), 429]);
  });
});

it('refuses a new key while the scope has a current one', async () => {
  const {org, owner, member} = await createOrgFixture();

  const response = await member.sendRequest(
    'POST',
    `/orgs/${org.id}/keys`,
    buildKeyCreation(org.id, [owner, member]),
  );

  expect(response.body.code).toBe('key_conflict');
});
