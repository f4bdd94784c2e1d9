import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {invites} from '../src/db/schema/orgs.js';
import {createInvite} from './support/adminRequests.js';
import {
  buildInvite,
  buildRedemption,
  generateBase64,
} from './support/factories.js';
import {listSortedStatuses} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createUser, createOrgFixture} = setUpServer();

const createInviteFixture = async () => {
  const fixture = await createOrgFixture();
  const invite = await createInvite(fixture.owner, fixture.org);
  return {...fixture, invite, outsider: await createUser()};
};

const lookUpInvite = (user, {lookupToken}) =>
  user.sendRequest('POST', '/invites/lookup', {lookupToken});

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

    expect(listSortedStatuses(responses)).toEqual([204, 404]);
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

    expect(listSortedStatuses(responses)).toEqual([
      ...Array(20).fill(404),
      429,
    ]);
  });

  it("cannot store more than the organisation's keys need", async () => {
    const {org, owner} = await createOrgFixture();
    const invite = buildInvite(org, {wrappedKeys: generateBase64(100_000)});

    const {body} = await owner.sendRequest(
      'POST',
      `/orgs/${org.id}/invites`,
      invite,
    );

    expect(body.message).toMatch(/^wrappedKeys length/);
  });
});
