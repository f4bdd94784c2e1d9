import {expect, it} from 'vitest';
import {setUpBackend} from '../support/backend';
import {buildPost, commitRecord} from '../support/orgActions';
import {commitPost} from '../support/posts';

const {createOrgPhones} = setUpBackend();

const getState = phone => phone.org.notifications.store.getState();

const expectPreviews = (phone, expected) =>
  expect
    .poll(() => getState(phone).entries.map(entry => entry.preview))
    .toEqual(expected);

const deleteRecord = async (phone, {id}) => {
  await phone.org.records.deleteRecord(id);
  await phone.org.records.waitUntilSynced(id);
};

const createNotifiedPhones = async () => {
  const [author, reader] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const post = await commitPost(author, 'Lunch?');
  await expectPreviews(reader, ['Lunch?']);
  return {author, reader, post};
};

it('does not notify the author', async () => {
  const {author} = await createNotifiedPhones();

  expect(getState(author).entries).toEqual([]);
});

it('keeps the inbox across a restart', async () => {
  const {reader} = await createNotifiedPhones();

  await reader.restartApp();

  expect(getState(reader).entries).toMatchObject([{preview: 'Lunch?'}]);
});

it('lists missed changes without a banner', async () => {
  const [author, reader] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  reader.setOnline(false);
  await commitPost(author, 'First');
  await commitPost(author, 'Second');

  reader.setOnline(true);

  await expectPreviews(reader, ['Second', 'First']);
  expect(getState(reader).bannerEntry).toBeNull();
});

it('quotes the edited text of a post', async () => {
  const {author, reader, post} = await createNotifiedPhones();

  await commitRecord(author, {...buildPost('Dinner?'), id: post.id});

  await expectPreviews(reader, ['Dinner?']);
});

it('removes the entry and the banner of a deleted post', async () => {
  const {author, reader, post} = await createNotifiedPhones();

  await deleteRecord(author, post);

  await expectPreviews(reader, []);
  expect(getState(reader).bannerEntry).toBeNull();
});

it('removes only the deleted entry when a cache reset skips its tombstone', async () => {
  const {author, reader, post} = await createNotifiedPhones();
  await commitPost(author, 'Kept');
  await expectPreviews(reader, ['Kept', 'Lunch?']);
  reader.setOnline(false);
  await deleteRecord(author, post);
  await author.org.admin.setRole(reader.userId, 'admin');

  reader.setOnline(true);

  await expectPreviews(reader, ['Kept']);
});

it('fills the inbox from the last visit after a new sign-in', async () => {
  const {author, reader} = await createNotifiedPhones();
  const {orgId} = reader.org;
  await reader.client.api.saveVisit(orgId);
  await reader.client.session.signOut();
  await commitPost(author, 'While signed out');
  await reader.signIn();
  await reader.client.orgList.refreshOrgs();

  const org = await reader.client.orgList.openOrg(orgId);
  await org.records.loadAllPages({type: 'post'});

  await expectPreviews(reader, ['While signed out']);
});

it('decrypts the record that a push names into a banner', async () => {
  const [author, reader] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  reader.client.realtime.stop();
  const post = await commitPost(author, 'Lunch?');

  reader.adapters.pushGateway.fireNotification({
    orgId: author.org.orgId,
    recordId: post.id,
  });

  await expect.poll(() => getState(reader).bannerEntry?.preview).toBe('Lunch?');
});

it('unregisters the push gateway on sign-out', async () => {
  const [phone] = await createOrgPhones('Maya Okafor');

  await phone.client.session.signOut();

  expect(phone.adapters.pushGateway.getRegisteredToken()).toBeNull();
});
