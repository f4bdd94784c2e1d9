import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {setUpBackend} from '../support/backend';
import {createNetworkError} from '../support/phone';
import {
  PHOTO_ASSET,
  commitPost,
  listPostBodies,
  loadPostBodies,
  queuePost,
} from '../support/posts';

const {backend, createOrgPhones} = setUpBackend();

const runSql = (text, values) => backend.context.db.$client.query(text, values);
const getFolderId = owner => owner.org.snapshot.getSnapshot().driveFolderId;

const queuePostsOffline = async (phone, ...bodies) => {
  phone.setOnline(false);
  const ids = [];
  for (const body of bodies) {
    ids.push(await queuePost(phone, body));
  }
  return ids;
};

describe('the outbox', () => {
  it('sends each queued post once after an expired session and a new sign-in', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const [, lastId] = await queuePostsOffline(member, 'one', 'two');
    await runSql('delete from sessions where user_id = $1', [member.userId]);
    member.setOnline(true);
    await expect
      .poll(() => member.client.session.store.getState().status)
      .toBe('signedOut');

    await member.signIn();
    await member.client.orgList.openOrg(owner.org.orgId);
    await member.org.records.waitUntilSynced(lastId);

    expect(await loadPostBodies(owner)).toEqual(['one', 'two']);
  });

  it('makes one record and one drive file when the acknowledgement is lost', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const countFiles = () =>
      backend.google.fileStore.listFiles(getFolderId(owner)).length;
    const initialFileCount = countFiles();
    let putCount = 0;
    member.client.realtime.stop();
    member.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      if (config.method === 'put' && ++putCount === 1) {
        throw createNetworkError();
      }
      return response;
    };

    await commitPost(member, 'once');

    expect({
      putCount,
      bodies: await loadPostBodies(owner),
      newFileCount: countFiles() - initialFileCount,
    }).toEqual({putCount: 2, bodies: ['once'], newFileCount: 1});
  });

  it('fails a queued post at once, keeping its text, when the organisation was paused meanwhile', async () => {
    const [, member] = await createOrgPhones('Ada', 'Ben');
    const [postId] = await queuePostsOffline(member, 'kept');
    await runSql('update orgs set is_paused = true where id = $1', [
      member.org.orgId,
    ]);

    member.setOnline(true);

    await expect
      .poll(() => member.org.records.getRecord(postId))
      .toMatchObject({
        syncState: 'failed',
        errorCode: 'org_paused',
        data: {body: 'kept'},
      });
  });

  it('uploads a photo posted offline after a restart with cleared temporary files', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    member.setOnline(false);
    const photo = await member.org.media.prepareMedia(PHOTO_ASSET);
    const postId = await queuePost(member, '', [photo]);
    await member.adapters.files.remove(member.adapters.files.cacheDirectory);
    await member.restartApp();

    member.setOnline(true);
    await member.org.records.waitUntilSynced(postId);

    expect(
      await sharp(await owner.org.media.getFileUri(photo.file)).metadata(),
    ).toMatchObject({format: 'jpeg', width: photo.width});
  });

  it('keeps pending posts when the folder answers 404', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    await queuePostsOffline(member, 'one', 'two');
    backend.google.fileStore.deleteItem(getFolderId(owner));

    member.setOnline(true);
    await expect
      .poll(() => member.org.snapshot.getSnapshot().status)
      .toBe('disconnected');

    expect(
      member.org.records.listRecords('post').map(post => post.syncState),
    ).toEqual(['pending', 'pending']);
  });

  it('applies an edit queued behind the creation of the same post', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    const [id] = await queuePostsOffline(member, 'draft');
    await member.org.records.saveRecord({
      id,
      type: 'post',
      data: {kind: 'text', body: 'final'},
    });

    member.setOnline(true);
    await member.org.records.waitUntilSynced(id);

    expect(await loadPostBodies(owner)).toEqual(['final']);
  });
});

describe('the cache', () => {
  it("receives another member's post live", async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');

    await commitPost(owner, 'live');

    await expect.poll(() => listPostBodies(member)).toEqual(['live']);
  });

  it('fills the gap before a record that arrived live', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    await commitPost(owner, '10');
    await loadPostBodies(member);
    member.client.realtime.stop();
    for (const body of ['11', '12', '13']) {
      await commitPost(owner, body);
    }
    const {records} = await owner.client.api.listRecords(owner.org.orgId, {
      type: 'post',
      limit: 1,
    });
    await member.org.records.applyRecords(records, 'live');

    member.client.realtime.start();

    await expect
      .poll(() => listPostBodies(member))
      .toEqual(['10', '11', '12', '13']);
  });

  it('serves posts after a restart while offline', async () => {
    const [owner] = await createOrgPhones('Ada');
    await commitPost(owner, 'cached');
    owner.setOnline(false);

    await owner.restartApp();

    expect(listPostBodies(owner)).toEqual(['cached']);
  });

  it('is wiped by sign-out', async () => {
    const [owner] = await createOrgPhones('Ada');
    await commitPost(owner, 'cached');

    await owner.client.session.signOut();

    expect(
      [...owner.adapters.storage.values.keys()].filter(key =>
        key.includes('cache/'),
      ),
    ).toEqual([]);
  });
});
