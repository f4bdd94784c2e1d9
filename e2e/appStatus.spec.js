import {expect, test} from './support/fixtures';
import {getButton} from './support/flows';

test('an app older than the minimum version asks for an update', async ({
  launchApp,
}) => {
  const page = await launchApp();
  await page.route('**/app-requirements', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), minimumVersion: '99.0.0'},
    });
  });

  await page.reload();

  await expect(getButton(page, 'Update Ourfold')).toBeVisible();
});
