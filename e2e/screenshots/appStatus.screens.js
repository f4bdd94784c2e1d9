import {API_URL, GOOGLE_URL} from '../../dev/urls';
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

// `launchApp` would fail on the error that React logs.
test('a crash', async ({page, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await page.route(`**/orgs/${owner.org.orgId}`, async route => {
    const snapshot = await (await route.fetch()).json();
    await route.fulfill({json: {...snapshot, name: null}});
  });
  const query = new URLSearchParams({apiUrl: API_URL, googleUrl: GOOGLE_URL});
  await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
  await signIn(page, owner.account);
  await page.getByRole('button', {name: ORG_NAME}).click();
  await getButton(page, /^Restart/).waitFor();
  await captureScreen(page, 'app-status/crash');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});
