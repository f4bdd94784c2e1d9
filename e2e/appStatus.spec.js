import {
  openCrashScreen,
  openStartFailedScreen,
  openStorageUnavailableScreen,
  openUpdateScreen,
} from './support/appStatusFlows';
import {ORG_NAME, expect, fakeGoogle, test} from './support/fixtures';
import {getButton} from './support/flows';

test('an app older than the minimum version offers only the update', async ({
  launchApp,
}) => {
  const page = await launchApp();

  await openUpdateScreen(page);

  await expect(page.getByRole('button')).toHaveAccessibleName('Update Ourfold');
});

test('Update opens the store listing', async ({launchApp}) => {
  const page = await launchApp();
  await openUpdateScreen(page);
  await page.evaluate(() => {
    window.open = url => Object.assign(window, {openedUrl: url});
  });

  await getButton(page, 'Update Ourfold').click();

  expect(await page.evaluate(() => window.openedUrl)).toBe(
    'market://details?id=app.ourfold',
  );
});

test('a restart after a crash does not reopen the organisation that crashed', async ({
  page,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await openCrashScreen(page, owner);

  await getButton(page, 'Restart Ourfold').click();

  await expect(page.getByText('Where would you like to go?')).toBeVisible();
});

test('a launch with locked storage can be retried', async ({page}) => {
  const unlockStorage = await openStartFailedScreen(page);
  await unlockStorage();

  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});

test('a member of a disconnected organisation is pointed to its owner', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);

  await openStorageUnavailableScreen(page, owner);

  await expect(
    page.getByText(`the drive folder for ${ORG_NAME}`),
  ).toBeVisible();
  await expect(page.getByText('Maya Okafor')).toBeVisible();
});

test('Try again opens an organisation whose folder was restored', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const {driveFolderId} = owner.org.snapshot.getSnapshot();
  const page = await openAs(member.account);
  await openStorageUnavailableScreen(page, owner);
  await fakeGoogle.patch(`/folders/${driveFolderId}`, {trashed: false});

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();
});
