import {describe, expect, it, vi} from 'vitest';
import {setUpBackend} from '../support/backend';
import {commitDirectMessage, loadMessageBodies} from '../support/chat';
import {buildPost, commitRecord, createOrg} from '../support/orgActions';
import {createNetworkError} from '../support/phone';
import {
  commitPost,
  listPostBodies,
  loadPostBodies,
  queuePost,
} from '../support/posts';

const {backend, createOrgPhones} = setUpBackend();

const waitForFailure = (phone, id) =>
  expect(phone.org.records.waitUntilSynced(id)).rejects.toThrow('failed');

const buildComment = parentId => ({
  type: 'comment',
  parentId,
  data: {body: 'comment'},
});

const commitDeletion = async ({org: {records}}, id) => {
  await records.deleteRecord(id);
  await records.waitUntilSynced(id);
};

const fetchApiRecords = async ({client, org}, type) =>
  (await client.api.listRecords(org.orgId, {type})).records;

/** The member has a failed post, and is offline. */
const createFailedPostFixture = async () => {
  const [owner, member] = await createOrgPhones('Ada', 'Ben');
  await owner.org.admin.updateSettings({isPaused: true});
  const id = await queuePost(member, 'failed');
  await waitForFailure(member, id);
  await owner.org.admin.updateSettings({isPaused: false});
  member.setOnline(false);
  return {owner, member, id};
};

describe('the outbox', () => {
  it('overwrites the newer version when a conflict is retried', async () => {
    const [owner] = await createOrgPhones('Ada');
    const {records} = owner.org;
    const {id} = await commitPost(owner, 'first');
    await commitRecord(owner, {...buildPost('second'), id});
    await records.saveRecord({...buildPost('third'), id, expectedVersion: 1});
    await waitForFailure(owner, id);

    await records.retryRecord(id);

    expect((await records.waitUntilSynced(id)).data.body).toBe('third');
  });

  it('sends the replacement of a failed write after a kill that follows its storing', async () => {
    const {member, id} = await createFailedPostFixture();
    const removeMany = vi
      .spyOn(member.adapters.storage, 'removeMany')
      .mockImplementationOnce(() => new Promise(() => {}));
    member.org.records.saveRecord({...buildPost('replacement'), id});
    await expect.poll(() => removeMany).toHaveBeenCalled();

    await member.restartApp();
    member.setOnline(true);

    expect(await member.org.records.waitUntilSynced(id)).toMatchObject({
      data: {body: 'replacement'},
    });
  });

  it('sends the replacement of a failed post before its queued comment', async () => {
    const {member, id} = await createFailedPostFixture();
    const {records} = member.org;
    await records.saveRecord(buildComment(id));

    await records.saveRecord({...buildPost('replacement'), id});

    expect(records.listOutboxEntries().map(entry => entry.type)).toEqual([
      'post',
      'comment',
    ]);
  });

  it('deletes a post whose acknowledgement was lost before the phone went offline', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    member.shouldDropFrame = () => true;
    member.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      if (config.method === 'put') {
        member.setOnline(false);
        throw createNetworkError();
      }
      return response;
    };
    const id = await queuePost(member, 'deleted');
    await expect.poll(member.adapters.network.getValue).toBe(false);
    member.interceptRequest = (config, sendRequest) => sendRequest();

    await member.org.feed.deleteContent(id);
    member.setOnline(true);
    await member.org.records.waitUntilSynced(id);

    expect(await loadPostBodies(owner)).toEqual([]);
  });

  it('sends a write of an organisation that is no longer open', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const otherOrg = await createOrg(member);
    await member.client.orgList.openOrg(owner.org.orgId);
    member.setOnline(false);
    await queuePost(member, 'queued');
    await member.client.orgList.openOrg(otherOrg.orgId);
    await member.restartApp();

    member.setOnline(true);

    await expect.poll(() => listPostBodies(owner)).toEqual(['queued']);
  });

  it('refuses a write after its organisation has closed', async () => {
    const [owner] = await createOrgPhones('Ada');
    const {records} = owner.org;

    owner.client.orgList.closeActiveOrg();

    await expect(records.saveRecord(buildPost('late'))).rejects.toThrow(
      'the outbox is stopped',
    );
  });
});

describe('the cache', () => {
  it('ignores a late push of a post whose deletion a reset skipped', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const {id} = await commitPost(owner, 'deleted');
    const pushedRecords = await fetchApiRecords(owner, 'post');
    await commitDeletion(owner, id);
    await owner.org.admin.setRole(member.userId, 'admin');
    await member.org.synchronize();

    await member.org.records.applyRecords(pushedRecords, 'live');

    expect(listPostBodies(member)).toEqual([]);
  });

  it('shows the current version after a late push that predates a reset', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const {id} = await commitPost(owner, 'first');
    const pushedRecords = await fetchApiRecords(owner, 'post');
    await commitRecord(owner, {...buildPost('second'), id});
    await owner.org.admin.setRole(member.userId, 'admin');
    await member.org.synchronize();

    await member.org.records.applyRecords(pushedRecords, 'live');

    expect(listPostBodies(member)).toEqual(['second']);
  });

  it('yields every public key when it is reset while they load', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const {members, records, snapshot} = member.org;
    member.client.realtime.stop();
    await member.org.synchronize();
    vi.spyOn(records, 'reloadUnreadableRecords').mockImplementationOnce(
      async () => {
        await owner.org.admin.setRole(member.userId, 'admin');
        await snapshot.refreshSnapshot();
        await records.pullChanges();
      },
    );

    const publicKeys = await members.loadPublicKeys();

    expect(publicKeys.get(owner.userId)).toEqual(expect.any(String));
  });

  it("drops a post's comments with the post", async () => {
    const [owner] = await createOrgPhones('Ada');
    const {id} = await commitPost(owner, 'deleted');
    await commitRecord(owner, buildComment(id));

    await commitDeletion(owner, id);

    expect(owner.org.records.listRecords('comment')).toEqual([]);
  });

  it('reads a message once its missing key grant arrives', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    member.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      const body = JSON.parse(response.data || '{}');
      body.keyGrants?.splice(1);
      return {...response, data: JSON.stringify(body)};
    };
    const {id, parentId} = await commitDirectMessage(owner, member, 'hello');
    await expect
      .poll(() => member.org.records.getRecord(id)?.unreadableReason)
      .toBe('no_key');

    member.interceptRequest = (config, sendRequest) => sendRequest();

    expect(await loadMessageBodies(member, parentId)).toEqual(['hello']);
  });

  it('reads a post whose download Drive refused once', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    member.setOnline(false);
    await commitPost(owner, 'intact');
    await owner.org.synchronize();
    backend.context.recordFiles.evictOrg(owner.org.orgId);
    backend.google.faults.setSwitches(owner.account.email, {
      failures: [{status: 403, reason: 'forbidden', operation: 'download'}],
    });

    member.setOnline(true);

    expect(await loadPostBodies(member)).toEqual(['intact']);
  });
});
