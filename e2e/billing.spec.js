import {commitPost} from '../test/support/posts';
import {expect, test} from './support/fixtures';
import {getButton} from './support/flows';
import {
  blockReceipts,
  openProfileRow,
  openUpgrade,
  setBillingOutcome,
} from './support/profileFlows';

const POSTS_PER_AD = 8;

const upgradeTest = test.extend({
  /** The Upgrade screen of a new organisation's owner. */
  upgradePage: async ({openAs, createOrgPhones}, provide) => {
    const [owner] = await createOrgPhones('Maya Okafor');
    const page = await openAs(owner.account);
    await openUpgrade(page);
    await provide(page);
  },
});

const buyPro = async (page, outcome = 'success') => {
  await setBillingOutcome(page, outcome);
  await getButton(page, 'Upgrade to Pro').click();
};

const expectPro = page =>
  expect(page.getByRole('heading', {name: 'You’re on Pro'})).toBeVisible();

test('acceptance 11: after a Pro purchase, a member sees no ads', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  for (let index = 0; index <= POSTS_PER_AD; index++) {
    await commitPost(owner, `Update ${index}`);
  }
  const memberPage = await openAs(member.account);
  // Tall enough for the list to mount every row.
  await memberPage.setViewportSize({width: 390, height: 2400});
  await expect(memberPage.getByTestId('ad-slot')).toBeVisible();
  const adminPage = await openAs(owner.account);
  await openUpgrade(adminPage);

  await buyPro(adminPage);

  await expect(memberPage.getByTestId('ad-slot')).toBeHidden();
  await expect(memberPage.getByText('Update 0')).toBeVisible();
});

upgradeTest('the chosen product is bought', async ({upgradePage: page}) => {
  await page.getByRole('radio', {name: '£19 a month'}).click();

  await buyPro(page);

  await expectPro(page);
  await expect(page.getByText('Billed monthly')).toBeVisible();
});

for (const [outcome, expectedText] of [
  ['cancel', 'Purchase cancelled'],
  ['failure', 'The store couldn’t complete the purchase'],
]) {
  upgradeTest(
    `the outcome ${outcome} is explained and can be retried`,
    async ({upgradePage: page}) => {
      await buyPro(page, outcome);
      await expect(page.getByText(expectedText)).toBeVisible();

      await buyPro(page);

      await expectPro(page);
    },
  );
}

upgradeTest(
  'a pending purchase completes on approval',
  async ({upgradePage: page}) => {
    await buyPro(page, 'pending');
    await expect(page.getByText('waiting for approval')).toBeVisible();

    await page.evaluate(() => window.standIns.billing.approvePendingPurchase());

    await expectPro(page);
  },
);

upgradeTest(
  'Restore purchase applies a payment that never reached the server',
  async ({upgradePage: page}) => {
    const unblockReceipts = await blockReceipts(page);
    await buyPro(page);
    await expect(page.getByText('we couldn’t confirm it yet')).toBeVisible();
    await unblockReceipts();

    await getButton(page, 'Restore purchase').click();

    await expectPro(page);
  },
);

upgradeTest(
  'Restore purchase says when there is nothing to restore',
  async ({upgradePage: page}) => {
    await getButton(page, 'Restore purchase').click();

    await expect(page.getByRole('alert')).toContainText('no active Pro plan');
  },
);

test('upgrading at the owned-organisation limit allows another', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await openProfileRow(page, 'Switch organisation');
  await getButton(page, 'Create an organisation').click();
  await getButton(page.getByTestId('upgrade-prompt'), 'Upgrade to Pro').click();
  await page.getByTestId('upgrade-prompt').waitFor({state: 'hidden'});
  await buyPro(page);
  await getButton(page, 'Done').click();

  await getButton(page, 'Create an organisation').click();

  await expect(page.getByLabel('Organisation name')).toBeVisible();
});
