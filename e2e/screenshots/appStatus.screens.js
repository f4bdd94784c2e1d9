import {
  openCrashScreen,
  openStartFailedScreen,
  openStorageUnavailableScreen,
  openUpdateScreen,
} from '../support/appStatusFlows';
import {ORG_NAME, test} from '../support/fixtures';
import {getButton, signIn} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

test('an outdated app', async ({launchApp}) => {
  const page = await launchApp();
  await openUpdateScreen(page);
  await captureScreen(page, 'app-status/update');
});

test('a first load', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await launchApp();
  await captureLoadStates(page, 'app-status/picker', '**/orgs', () =>
    signIn(page, owner.account),
  );
  await captureLoadStates(
    page,
    'app-status/org',
    `**/orgs/${owner.org.orgId}`,
    () => page.getByRole('button', {name: ORG_NAME}).click(),
  );
});

test('a crash', async ({page, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await openCrashScreen(page, owner);
  await captureScreen(page, 'app-status/crash');
});

test('a failed start', async ({page}) => {
  await openStartFailedScreen(page);
  await captureScreen(page, 'app-status/start-failed');
});

test('unavailable storage', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones(
    'Maximiliana Featherstonehaugh',
    'Tom Whitlock',
  );
  const page = await openAs(member.account);
  await page.route('**/records/*', () => {});
  await getButton(page, 'Write a post').click();
  await page.getByLabel('Post text').fill('Track is closed tonight');
  await getButton(page, 'Post').click();
  await openStorageUnavailableScreen(page, owner);
  await captureScreen(page, 'app-status/storage-unavailable');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'app-status/storage-menu');
});
