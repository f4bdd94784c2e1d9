import {describe, expect, it} from 'vitest';
import {formatRecoveryKey} from '../../src/domain/recoveryKey';
import {setUpBackend} from '../support/backend';
import {
  commitDirectMessage,
  commitMessage,
  createTeamChat,
  getDirectId,
  loadMessageBodies,
  setTeamPhones,
} from '../support/chat';
import {joinOrg} from '../support/orgActions';

const {backend, createPhone, createOrgPhones} = setUpBackend();

const listHeldKeyIds = async ({org}) => {
  await org.synchronize();
  return org.snapshot.getSnapshot().keyGrants.map(grant => grant.keyId);
};

it('opens a message sent while signed out, after recovery on a new phone', async () => {
  const [ada, ben] = await createOrgPhones('Ada', 'Ben');
  const conversationId = getDirectId(ada, ben);
  const {recoveryKey} = ben.client.identity.store.getState().identity;
  await ben.client.session.signOut();
  await commitMessage(ada, conversationId, 'hi');
  const newPhone = await createPhone({account: ben.account});

  await newPhone.client.identity.restoreIdentity(
    formatRecoveryKey(recoveryKey),
  );
  await newPhone.client.orgList.openOrg(ada.org.orgId);

  expect(await loadMessageBodies(newPhone, conversationId)).toEqual(['hi']);
});

it('continues under a new key once the current one has expired', async () => {
  const [ada, ben] = await createOrgPhones('Ada', 'Ben');
  const before = await commitDirectMessage(ada, ben, 'before');
  await backend.context.db.$client.query(
    "update keys set expires_at = now() - interval '1 second' where id = $1",
    [before.keyId],
  );

  const after = await commitDirectMessage(ada, ben, 'after');

  expect(after.keyId).not.toBe(before.keyId);
  expect(await loadMessageBodies(ben, after.parentId)).toEqual([
    'before',
    'after',
  ]);
});

describe('after an identity reset and a new invite', () => {
  const resetPeer = async () => {
    const [ada, ben] = await createOrgPhones('Ada', 'Ben');
    await commitDirectMessage(ada, ben, 'before');
    const newPhone = await createPhone({account: ben.account});
    await newPhone.client.identity.resetIdentity();
    await joinOrg(newPhone, (await ada.org.invites.createInvite()).code);
    await ada.org.synchronize();
    return {ada, newPhone};
  };

  it('the member receives later messages only', async () => {
    const {ada, newPhone} = await resetPeer();

    const {parentId} = await commitDirectMessage(ada, newPhone, 'after');

    expect(await loadMessageBodies(newPhone, parentId)).toEqual(['after']);
    expect(newPhone.org.records.listUnreadableRecords('message')).toEqual([]);
  });

  it("the other participant's phone records the key change", async () => {
    const {ada, newPhone} = await resetPeer();

    expect(ada.org.chat.publicKeys.store.getState()).toMatchObject({
      [ada.userId]: {changedAtMs: null},
      [newPhone.userId]: {changedAtMs: expect.any(Number)},
    });
  });
});

describe("a team's conversation", () => {
  const createTeamWithMessage = async () => {
    const [ada, ben, cy] = await createOrgPhones('Ada', 'Ben', 'Cy');
    const team = await createTeamChat(ada, [ada, ben]);
    await commitMessage(ada, team.conversationId, 'before');
    return {ada, ben, cy, ...team};
  };

  it('shows a new member the messages from when they joined', async () => {
    const {ada, ben, cy, teamId, conversationId} =
      await createTeamWithMessage();

    await setTeamPhones(ada, teamId, [ada, ben, cy]);
    await commitMessage(ben, conversationId, 'after');

    expect(await loadMessageBodies(cy, conversationId)).toEqual(['after']);
  });

  it('leaves the phone of a member who left the team', async () => {
    const {ada, ben, teamId, conversationId} = await createTeamWithMessage();
    expect(await loadMessageBodies(ben, conversationId)).toEqual(['before']);

    await setTeamPhones(ada, teamId, [ada]);

    expect(await loadMessageBodies(ben, conversationId)).toEqual([]);
    expect(ben.org.chat.getConversation(conversationId)).toBeUndefined();
  });

  it.each([
    ['team', ({ada, teamId}) => setTeamPhones(ada, teamId, [ada])],
    ['organisation', ({ada, ben}) => ada.org.admin.removeMember(ben.userId)],
  ])(
    'uses a key that a member removed from the %s never held',
    async (label, removeBen) => {
      const fixture = await createTeamWithMessage();
      const heldKeyIds = await listHeldKeyIds(fixture.ben);

      await removeBen(fixture);
      const {ada, conversationId} = fixture;
      const message = await commitMessage(ada, conversationId, 'after');

      expect(heldKeyIds).not.toContain(message.keyId);
    },
  );
});
