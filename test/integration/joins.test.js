import {expect, it} from 'vitest';
import {setUpBackend} from '../support/backend';
import {getDirectId} from '../support/chat';
import {joinOrg} from '../support/orgActions';

const {createPhone, createOrgPhones} = setUpBackend();

const getSnapshot = phone => phone.org.snapshot.getSnapshot();

/** The round trip ensures that every earlier push has arrived. */
const waitForPushes = phone => phone.client.realtime.sendRequest('ping', {});

/** Resolves to the owner's idle phone, and `addMember()`, which resolves to a new member's phone. */
const createJoinFixture = async () => {
  const [owner] = await createOrgPhones('Ada');
  const {code} = await owner.org.invites.createInvite({usesLeft: 2});
  await Promise.all([
    owner.client.orgList.refreshOrgs(),
    owner.org.synchronize(),
  ]);
  const addMember = async () => {
    const member = await createPhone();
    await joinOrg(member, code);
    await waitForPushes(owner);
    return member;
  };
  return {owner, addMember};
};

it('adds a new member to the snapshot without a request', async () => {
  const {owner, addMember} = await createJoinFixture();
  const requestedUrls = [];
  owner.interceptRequest = ({url, params}, sendRequest) => {
    // The change feed is polled on a timer.
    if (params?.since === undefined) {
      requestedUrls.push(url);
    }
    return sendRequest();
  };

  const member = await addMember();

  await expect
    .poll(() => getSnapshot(owner).members)
    .toEqual(getSnapshot(member).members);
  expect(requestedUrls).toEqual([]);
});

it('counts a new member in the list of organisations', async () => {
  const {owner, addMember} = await createJoinFixture();

  await addMember();

  expect(owner.client.orgList.store.getState().orgs).toMatchObject([
    {memberCount: 2},
  ]);
});

it("keeps a new member's conversation id when an older list arrives later", async () => {
  const {owner, addMember} = await createJoinFixture();
  let member;
  owner.interceptRequest = async ({url}, sendRequest) => {
    const response = await sendRequest();
    if (url.endsWith('/conversations')) {
      member = await addMember();
    }
    return response;
  };

  await owner.org.chat.refreshConversations();

  await expect
    .poll(() => getDirectId(owner, member))
    .toBe(getDirectId(member, owner));
});

it('fetches the snapshot when a join shows that an earlier one was missed', async () => {
  const {owner, addMember} = await createJoinFixture();
  owner.shouldDropFrame = data => JSON.parse(data).type === 'org.changed';
  await addMember();
  owner.shouldDropFrame = () => false;

  await addMember();

  await expect.poll(() => getSnapshot(owner).members).toHaveLength(3);
});
