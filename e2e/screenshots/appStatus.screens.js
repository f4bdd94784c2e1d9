import {ORG_NAME, test} from '../support/fixtures';
import {getButton, signIn} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

test('an outdated app', async ({launchApp}) => {
  const page = await launchApp();
  await page.route('**/app-requirements', async route => {
    const requirements = await (await route.fetch()).json();
    await route.fulfill({json: {...requirements, minimumVersion: '99.0.0'}});
  });
  await page.reload();
  await getButton(page, 'Update Ourfold').waitFor();
  await captureScreen(page, 'app-status/update');
});

test('a first load', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await launchApp();
  await signIn(page, owner.account);
  await captureLoadStates(
    page,
    'app-status/org',
    `**/orgs/${owner.org.orgId}`,
    () => page.getByRole('button', {name: ORG_NAME}).click(),
  );
});
