import {describe, expect, it} from 'vitest';
import {
  createInvite,
  findSnapshotMember,
  removeMember,
  requestDeletion,
  setRole,
} from './support/adminRequests.js';
import {buildRecord} from './support/factories.js';
import {
  getSnapshot,
  listSortedStatuses,
  putRecord,
} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {addMember, createOrgFixture} = setUpServer();

const listInviteIds = async (user, org) =>
  (await user.sendRequest('GET', `/orgs/${org.id}/invites`)).body.invites.map(
    invite => invite.id,
  );

describe('the only admin', () => {
  it.each([
    [
      'demote themselves',
      'owner_required',
      ({org, owner}) => setRole(owner, org, owner, 'member'),
    ],
    [
      'leave',
      'owner_required',
      ({org, owner}) => removeMember(owner, org, owner),
    ],
    [
      'delete their account without the organisation',
      'owned_orgs_unconfirmed',
      ({owner}) => requestDeletion(owner),
    ],
  ])('cannot %s', async (_, code, sendRequest) => {
    const response = await sendRequest(await createOrgFixture());

    expect(response).toMatchObject({status: 409, body: {code}});
  });
});

describe('the owner', () => {
  it.each([
    ['demoted', (admin, {org, owner}) => setRole(admin, org, owner, 'member')],
    ['removed', (admin, {org, owner}) => removeMember(admin, org, owner)],
  ])('cannot be %s by another admin', async (_, sendRequest) => {
    const fixture = await createOrgFixture();
    const admin = await addMember(fixture.org, fixture.owner, 'admin');

    expect((await sendRequest(admin, fixture)).body.code).toBe(
      'owner_required',
    );
  });
});

describe('a role change', () => {
  it('increments accessVersion once, also when it is repeated', async () => {
    const {org, owner, member} = await createOrgFixture();
    const {accessVersion} = await getSnapshot(member, org);

    await setRole(owner, org, member, 'admin');
    await setRole(owner, org, member, 'admin');

    expect(await getSnapshot(member, org)).toMatchObject({
      role: 'admin',
      accessVersion: accessVersion + 1,
    });
  });

  it("revokes a demoted admin's invites and no others", async () => {
    const {org, owner} = await createOrgFixture();
    const admin = await addMember(org, owner, 'admin');
    await createInvite(admin, org);
    const ownerInvite = await createInvite(owner, org);

    await setRole(owner, org, admin, 'member');

    expect(await listInviteIds(owner, org)).toEqual([ownerInvite.id]);
  });

  it('does not promote a removed member', async () => {
    const {org, owner, member} = await createOrgFixture();
    await removeMember(owner, org, member);

    expect((await setRole(owner, org, member, 'admin')).status).toBe(404);
  });

  it('lets only one of two admins demote the other', async () => {
    const {org, owner} = await createOrgFixture();
    const first = await addMember(org, owner, 'admin');
    const second = await addMember(org, owner, 'admin');

    const responses = await Promise.all([
      setRole(first, org, second, 'member'),
      setRole(second, org, first, 'member'),
    ]);

    expect(listSortedStatuses(responses)).toEqual([204, 403]);
  });
});

describe('ending a membership', () => {
  it('retires the organisation key', async () => {
    const {org, owner, member} = await createOrgFixture();

    await removeMember(owner, org, member);

    expect((await putRecord(owner, buildRecord(org, owner))).body.code).toBe(
      'stale_key',
    );
  });

  it('revokes every open invite', async () => {
    const {org, owner, member} = await createOrgFixture();
    await createInvite(owner, org);

    await removeMember(member, org, member);

    expect(await listInviteIds(owner, org)).toEqual([]);
  });

  it('is possible for a member of a paused organisation', async () => {
    const {org, owner, member} = await createOrgFixture({isPaused: true});

    await removeMember(member, org, member);

    expect((await findSnapshotMember(owner, org, member)).status).toBe(
      'removed',
    );
  });
});
