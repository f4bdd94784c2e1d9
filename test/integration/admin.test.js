import {describe, expect, it} from 'vitest';
import {setUpBackend} from '../support/backend';
import {joinOrg} from '../support/orgActions';
import {createNetworkError} from '../support/phone';
import {commitPost, loadPostBodies} from '../support/posts';

const {createOrgPhones, createPhone} = setUpBackend();

const listStoredKeys = (phone, orgId) =>
  [...phone.adapters.storage.values.keys()].filter(key => key.includes(orgId));

describe("a member's phone wipes its copy", () => {
  it.each([
    [
      'is removed',
      (owner, member) => owner.org.admin.removeMember(member.userId),
    ],
    [
      'leaves',
      (owner, member) => member.client.orgList.leaveOrg(owner.org.orgId),
    ],
    [
      'loses a deleted organisation',
      owner => owner.client.orgList.deleteOrg(owner.org.orgId),
    ],
    [
      'loses a recreated organisation',
      owner =>
        owner.client.orgList.createOrg({
          name: 'Dockside',
          replacedOrgId: owner.org.orgId,
        }),
    ],
  ])('when the member %s', async (_, endAccess) => {
    const [owner, member] = await createOrgPhones(
      'Maya Okafor',
      'Tom Whitlock',
    );
    const {orgId} = owner.org;
    await commitPost(member, 'Track session on Tuesday');
    expect(listStoredKeys(member, orgId)).not.toEqual([]);

    await endAccess(owner, member);

    await expect.poll(() => listStoredKeys(member, orgId)).toEqual([]);
    expect(member.client.orgList.store.getState()).toMatchObject({
      activeOrg: null,
      removedOrgName: 'Harbourside Runners',
    });
  });
});

it('lets an owner who reset their identity return through a member whom they promote', async () => {
  const [lostPhone, member] = await createOrgPhones(
    'Maya Okafor',
    'Tom Whitlock',
  );
  await commitPost(lostPhone, 'Track session on Tuesday');
  const owner = await createPhone({account: lostPhone.account});
  await owner.client.identity.resetIdentity();
  await owner.client.orgList.openOrg(member.org.orgId);

  await owner.org.admin.setRole(member.userId, 'admin');
  await joinOrg(owner, (await member.org.invites.createInvite()).code);

  expect(await loadPostBodies(owner)).toEqual(['Track session on Tuesday']);
});

describe('the history list', () => {
  const RENAME_COUNT = 34;

  const loadFirstPage = async phone => {
    const list = phone.org.admin.createHistoryList({});
    await list.reloadPages();
    return list;
  };

  const listEntries = list =>
    list.store.getState().pages.flatMap(page => page.items);

  it('repeats a failed page and lists every entry once', async () => {
    const [owner] = await createOrgPhones('Maya Okafor');
    for (let index = 0; index < RENAME_COUNT; index++) {
      await owner.org.admin.updateSettings({name: `Name ${index}`});
    }
    const list = await loadFirstPage(owner);
    const {interceptRequest} = owner;
    owner.interceptRequest = () => Promise.reject(createNetworkError());
    await list.loadMore();
    expect(list.store.getState().errorCode).toBe('network_error');
    owner.interceptRequest = interceptRequest;

    await Promise.all([list.loadMore(), list.loadMore()]);

    expect(listEntries(list)).toHaveLength(RENAME_COUNT + 1);
  });

  it('shows the cached first page while offline', async () => {
    const [owner] = await createOrgPhones('Maya Okafor');
    await loadFirstPage(owner);
    owner.setOnline(false);

    const list = await loadFirstPage(owner);

    expect(listEntries(list)).toMatchObject([{action: 'org.created'}]);
  });
});
