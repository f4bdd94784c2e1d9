import {readdir} from 'node:fs/promises';
import {describe, expect, it, vi} from 'vitest';
import {createFakeRecoveryKeyBackup} from '../../dev/recoveryKeyBackup.fake';
import {deleteDueAccounts} from '../../server/src/modules/me/deletionJob';
import {setUpBackend} from '../support/backend';
import {assembleOrg} from '../support/orgActions';
import {buildAccount} from '../support/phone';
import {PHOTO_ASSET, loadPostBodies, queuePost} from '../support/posts';

const {backend, createPhone, createOrgPhones} = setUpBackend();

const createSyncingPhone = account =>
  createPhone({
    account,
    adapterOverrides: {
      recoveryKeyBackup: createFakeRecoveryKeyBackup(backend.googleUrl),
    },
  });

/** A member who has requested deletion, and is offline with a draft and an unsent photo post. */
const createDepartingPhone = async () => {
  const phone = await createSyncingPhone();
  await assembleOrg([await createPhone(), phone]);
  await phone.client.session.requestDeletion([]);
  phone.setOnline(false);
  phone.org.drafts.setDraft('post', {body: 'Draft'});
  await queuePost(phone, 'Unsent', [
    await phone.org.media.prepareMedia(PHOTO_ASSET),
  ]);
  return {phone, userId: phone.userId};
};

/** Moves every deletion request past its cancellation period, and runs the job. */
const completeDeletions = async () => {
  await backend.context.db.execute(
    "update users set deletion_requested_at = deletion_requested_at - interval '8 days'",
  );
  await deleteDueAccounts(backend.context);
};

/** The names of the keychain items, storage entries and files that belong to `userId`, and their backed-up recovery key. */
const listUserData = async ({adapters, directory}, userId) => {
  const recoveryKey = await adapters.recoveryKeyBackup.loadKey(userId);
  const names = [
    ...(await adapters.keychain.getAllKeys()),
    ...(await adapters.storage.getAllKeys()),
    ...(await readdir(directory, {recursive: true})),
  ];
  return [...names.filter(name => name.includes(userId)), recoveryKey].filter(
    Boolean,
  );
};

const expectWiped = (phone, userId) =>
  expect.poll(() => listUserData(phone, userId)).toEqual([]);

const getSession = phone => phone.client.session.store.getState();

describe('after an account is deleted', () => {
  it('wipes a phone that was signed in', async () => {
    const {phone, userId} = await createDepartingPhone();
    await completeDeletions();

    phone.setOnline(true);

    await expectWiped(phone, userId);
    expect(await phone.adapters.keychain.getAllKeys()).toEqual(['device-key']);
  });

  it('gives the deletion as the reason for the ended session', async () => {
    const phone = await createPhone();
    await phone.client.session.requestDeletion([]);

    await completeDeletions();

    await expect.poll(() => getSession(phone).endReason).toBe('deleted');
  });

  it('wipes a phone that had signed out, at its next launch', async () => {
    const {phone, userId} = await createDepartingPhone();
    await phone.client.session.signOut();
    phone.client.stop();
    await completeDeletions();
    phone.setOnline(true);

    await phone.restartApp();

    await expectWiped(phone, userId);
  });

  it("keeps the data of the phone's next user", async () => {
    const {phone, userId} = await createDepartingPhone();
    await phone.client.session.signOut();
    phone.setOnline(true);
    Object.assign(phone.account, buildAccount('Sam Rivera'));
    await phone.signIn();
    await assembleOrg([phone]);
    const expectedData = await listUserData(phone, phone.userId);
    await completeDeletions();

    await phone.restartApp();

    await expectWiped(phone, userId);
    expect(await listUserData(phone, phone.userId)).toEqual(
      expect.arrayContaining(expectedData),
    );
  });

  it('repeats a wipe that was interrupted', async () => {
    const {phone, userId} = await createDepartingPhone();
    const removeKey = vi
      .spyOn(phone.adapters.recoveryKeyBackup, 'removeKey')
      .mockReturnValueOnce(new Promise(() => {}));
    await completeDeletions();
    phone.setOnline(true);
    await expect.poll(() => removeKey).toHaveBeenCalled();

    await phone.restartApp();

    await expectWiped(phone, userId);
  });
});

it('keeps the outbox of a signed-out phone when another phone cancels the deletion', async () => {
  const {phone} = await createDepartingPhone();
  const {orgId} = phone.org;
  await phone.client.session.signOut();
  const otherPhone = await createSyncingPhone(phone.account);
  await otherPhone.client.session.cancelDeletion();
  await completeDeletions();
  const getUserStatus = vi.spyOn(phone.client.api, 'getUserStatus');

  phone.setOnline(true);
  await expect.poll(() => getUserStatus).toHaveResolved();
  await phone.signIn();
  await phone.client.orgList.openOrg(orgId);

  expect(await loadPostBodies(phone)).toEqual(['Unsent']);
});

it('backs up a recovery key that was typed in', async () => {
  const [oldPhone] = await createOrgPhones('Maya Okafor');
  const {recoveryKey} = oldPhone.client.identity.store.getState().identity;
  const phone = await createSyncingPhone(oldPhone.account);

  await phone.client.identity.restoreIdentity(recoveryKey);

  expect(await phone.adapters.recoveryKeyBackup.loadKey(phone.userId)).toBe(
    recoveryKey,
  );
});
