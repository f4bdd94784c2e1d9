import {describe, expect, it} from 'vitest';
import {createMemoryStorage} from '../../dev/node/memoryStorage';
import {endMembership} from '../../server/src/modules/members/removal';
import {runOrgTransaction} from '../../server/src/modules/orgs/transaction';
import {formatRecoveryKey} from '../../src/domain/recoveryKey';
import {setUpBackend} from '../support/backend';
import {joinOrg} from '../support/orgActions';
import {commitPost, loadPostBodies, queuePost} from '../support/posts';

const {backend, createPhone, createOrgPhones} = setUpBackend();

const getIdentityState = phone => phone.client.identity.store.getState();

const removeMember = phone => {
  const {userId} = phone;
  return runOrgTransaction(backend.context, phone.org.orgId, transaction =>
    endMembership(transaction, userId),
  );
};

describe('joining', () => {
  it('opens every earlier post while nobody else is online', async () => {
    const [owner] = await createOrgPhones('Ada');
    for (const body of ['one', 'two', 'three']) {
      await commitPost(owner, body);
    }
    const {code} = await owner.org.invites.createInvite();
    await owner.client.session.signOut();
    const newcomer = await createPhone();

    await joinOrg(newcomer, code);

    expect(await loadPostBodies(newcomer)).toEqual(['one', 'two', 'three']);
  });

  it('opens posts from before and after a key rotation', async () => {
    const [owner, removed] = await createOrgPhones('Ada', 'Cy');
    await commitPost(owner, 'before');
    await removeMember(removed);
    await commitPost(owner, 'after');
    const newcomer = await createPhone();

    await joinOrg(newcomer, (await owner.org.invites.createInvite()).code);

    expect(await loadPostBodies(newcomer)).toEqual(['before', 'after']);
  });
});

describe('after a removal', () => {
  it('sends a post queued earlier under a key that the removed member never held', async () => {
    const [owner, removed] = await createOrgPhones('Ada', 'Cy');
    const heldKeyIds = removed.org.snapshot
      .getSnapshot()
      .keyGrants.map(grant => grant.keyId);
    owner.setOnline(false);
    const postId = await queuePost(owner, 'queued');
    await removeMember(removed);

    owner.setOnline(true);
    const post = await owner.org.records.waitUntilSynced(postId);

    expect(heldKeyIds).not.toContain(post.keyId);
  });

  it('agrees on one next key when two members write at once', async () => {
    const [owner, member, removed] = await createOrgPhones('Ada', 'Ben', 'Cy');
    await removeMember(removed);

    const posts = await Promise.all([
      commitPost(owner, 'one'),
      commitPost(member, 'two'),
    ]);

    expect(posts[0].keyId).toBe(posts[1].keyId);
  });

  it("wipes the organisation from the removed member's phone", async () => {
    const [, removed] = await createOrgPhones('Ada', 'Cy');
    const {orgId} = removed.org;

    await removeMember(removed);

    await expect
      .poll(() =>
        [...removed.adapters.storage.values.keys()].filter(key =>
          key.includes(orgId),
        ),
      )
      .toEqual([]);
  });
});

describe('on a new phone', () => {
  it('opens content written meanwhile once the recovery key is typed', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const {recoveryKey} = getIdentityState(member).identity;
    await member.client.session.signOut();
    await commitPost(owner, 'hi');
    const newPhone = await createPhone({account: member.account});

    await newPhone.client.identity.restoreIdentity(
      formatRecoveryKey(recoveryKey).toLowerCase(),
    );
    await newPhone.client.orgList.openOrg(owner.org.orgId);

    expect(await loadPostBodies(newPhone)).toEqual(['hi']);
  });

  it('refuses a wrong recovery key', async () => {
    const [owner] = await createOrgPhones('Ada');
    const newPhone = await createPhone({account: owner.account});

    await expect(
      newPhone.client.identity.restoreIdentity('A'.repeat(32)),
    ).rejects.toMatchObject({code: 'recovery_key_incorrect'});
  });

  it("returns a member's posts after an identity reset and a new invite", async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    await commitPost(member, 'mine');
    const newPhone = await createPhone({account: member.account});

    await newPhone.client.identity.resetIdentity();
    await joinOrg(newPhone, (await owner.org.invites.createInvite()).code);

    expect(await loadPostBodies(newPhone)).toEqual(['mine']);
  });

  it('asks for recovery when a restored backup has the cache but no keychain', async () => {
    const [owner] = await createOrgPhones('Ada');
    owner.client.stop();
    owner.adapters.keychain = createMemoryStorage();

    await owner.restartApp();
    await owner.signIn();

    expect(getIdentityState(owner)).toEqual({status: 'locked', identity: null});
  });
});

it('keeps the identity across sign-out', async () => {
  const [owner] = await createOrgPhones('Ada');

  await owner.client.session.signOut();
  await owner.signIn();

  expect(getIdentityState(owner).status).toBe('ready');
});
