import {openAdminConsole, pressRow} from './support/adminFlows';
import {openEvent} from './support/eventFlows';
import {expect, test} from './support/fixtures';
import {DEMO_ORG_NAME, getButton, getDemoAccount} from './support/flows';

test.use({contextOptions: {reducedMotion: 'reduce'}});

const getHeading = (page, name) => page.getByRole('heading', {name});

test('Report on a comment opens the report form', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await getButton(page, '3 comments').click();
  await getButton(page, 'Comment options').first().click();

  await getButton(page, 'Report comment').click();

  await expect(getHeading(page, 'Report comment')).toBeVisible();
});

test('Report on a gallery photo opens the report form', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openEvent(page, 'Studio retreat');
  await getButton(page, /^See all/).click();
  await getButton(page, 'Photo by Priya Nair').first().click();
  await getButton(page, 'More options').click();

  await getButton(page, 'Report').click();

  await expect(getButton(page, 'Report and share with admins')).toBeVisible();
});

test('a History entry opens its subject', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openAdminConsole(page);
  await pressRow(page, 'History');

  await getButton(page, /reported a conversation/).click();

  await expect(getHeading(page, 'Spam or a scam')).toBeVisible();
});

test('a tap on Post while the composer closes adds no second post', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await getButton(page, 'Write a post').click();
  const input = page.getByLabel('Post text');
  await input.fill('Only once');
  const {x, y, width, height} = await getButton(page, 'Post').boundingBox();

  while (await input.isVisible()) {
    await page.mouse.click(x + width / 2, y + height / 2);
  }
  await page.reload();

  await expect(page.getByTestId('post-synced')).toHaveCount(1);
  await expect(page.getByRole('article')).toHaveCount(1);
});
