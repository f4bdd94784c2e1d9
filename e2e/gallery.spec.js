import {commitEvent, commitGalleryPhotos} from '../test/support/eventActions';
import {
  addGalleryFiles,
  expectRecordData,
  getEventButton,
  openEvent,
  selectMenuAction,
} from './support/eventFlows';
import {expect, fakeGoogle, test as baseTest} from './support/fixtures';
import {confirmDialog, getButton, openTab} from './support/flows';

const setDriveFull = (owner, isFull) =>
  fakeGoogle.patch(`/accounts/${owner.account.email}`, {isFull});

const test = baseTest.extend({
  /** The owner's page, on a gallery with two uploads that a full drive refused. */
  failedUploads: async ({createOrgPhones, openAs}, provide) => {
    const [owner] = await createOrgPhones('Ada Quill');
    await commitEvent(owner, 'Picnic');
    const page = await openAs(owner.account);
    await openEvent(page, 'Picnic');
    await setDriveFull(owner, true);
    await getButton(page, 'Open gallery').click();
    await addGalleryFiles(page, 'Add photos and videos', [
      'outdoors-puffin.jpg',
      'pets-two-dogs.jpg',
    ]);
    await page
      .getByRole('alert')
      .getByText('2 photos and videos not sent')
      .waitFor();
    await provide({owner, page});
  },
});

test('a member adds photos offline, and can delete only their own', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Ada Quill', 'Ben Marsh');
  const countItems = () => owner.org.records.listRecords('gallery_item').length;
  await commitGalleryPhotos(owner, await commitEvent(owner, 'Picnic'), 1);
  const page = await openAs(member.account);
  await openEvent(page, 'Picnic');
  await getButton(page, 'Open gallery').click();
  await getButton(page, 'Photo by Ada Quill').waitFor();

  await page.context().setOffline(true);
  await addGalleryFiles(page, 'Add', [
    'outdoors-puffin.jpg',
    'pets-two-dogs.jpg',
  ]);
  await expect(
    page.getByText('2 to add when you’re back online'),
  ).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(countItems).toBe(3);

  await getButton(page, 'Photo by Ben Marsh').last().click();
  await selectMenuAction(page, 'Delete');
  await confirmDialog(page, 'Delete');
  await expect.poll(countItems).toBe(2);

  await page.getByRole('heading', {name: 'Ada Quill'}).waitFor();
  await getButton(page, 'More options').click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    /Report/,
  ]);
});

test('Retry all sends every failed upload', async ({
  failedUploads: {owner, page},
}) => {
  await setDriveFull(owner, false);
  await getButton(page, 'Retry all').click();

  await expectRecordData(owner, 'gallery_item').toHaveLength(2);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Discard all removes every failed upload', async ({
  failedUploads: {page},
}) => {
  await getButton(page, 'Discard all').click();
  await confirmDialog(page, 'Discard all');

  await expect(
    page.getByRole('heading', {name: 'No photos or videos yet'}),
  ).toBeVisible();
});

test('the Events tab counts a past gallery without downloading it', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Ada Quill');
  const event = await commitEvent(owner, 'Retreat', {startsIn: {days: -3}});
  await commitGalleryPhotos(owner, event, 4);
  const page = await openAs(owner.account);
  const requestedLimits = [];
  page.on('request', request => {
    const {searchParams} = new URL(request.url());
    if (searchParams.get('type') === 'gallery_item') {
      requestedLimits.push(searchParams.get('limit'));
    }
  });

  await openTab(page, 'Events');

  await expect(getEventButton(page, 'Retreat')).toContainText(
    '4 photos and videos',
  );
  expect(requestedLimits).toEqual(['1']);
});
