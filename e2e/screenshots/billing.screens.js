import {PRO_OWNED_ORG_LIMIT} from '../../src/constants/limits';
import {createOrg} from '../../test/support/orgActions';
import {commitPost} from '../../test/support/posts';
import {openAdminConsole} from '../support/adminFlows';
import {ORG_NAME, fakeGoogle, test} from '../support/fixtures';
import {getButton} from '../support/flows';
import {
  blockReceipts,
  openProfileRow,
  setBillingOutcome,
} from '../support/profileFlows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

test('upgrading', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor', 'Tom Ash', 'Leo Chen');
  const page = await openAs(owner.account);
  await openProfileRow(page, 'Switch organisation');
  await getButton(page, 'Create an organisation').click();
  await captureScreen(page, 'billing/org-limit');
  await setBillingOutcome(page, 'unavailable');
  await getButton(page, 'Upgrade to Pro').click();
  await captureScreen(page, 'billing/store-unavailable');
  await setBillingOutcome(page, 'success');
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'billing/offer');
  await page.context().setOffline(true);
  await captureScreen(page, 'billing/offline');
  await page.context().setOffline(false);
  for (const outcome of ['cancel', 'failure', 'pending']) {
    await setBillingOutcome(page, outcome);
    await getButton(page, 'Upgrade to Pro').click();
    await captureScreen(page, `billing/${outcome}`);
  }
  await setBillingOutcome(page, 'success');
  const unblockReceipts = await blockReceipts(page);
  await getButton(page, 'Upgrade to Pro').click();
  await captureScreen(page, 'billing/unconfirmed');
  await unblockReceipts();
  await getButton(page, 'Try again').click();
  await page.getByText('Manage subscription').waitFor();
  await captureScreen(page, 'billing/pro');
});

test('the house ad', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  for (let index = 0; index < 9; index++) {
    await commitPost(owner, `Training update ${index + 1}`);
  }
  const page = await openAs(member.account, ORG_NAME, {ads: 'house'});
  await page.getByText('Training update 9').hover();
  await page.mouse.wheel(0, 2000);
  await page.getByTestId('ad-slot').scrollIntoViewIfNeeded();
  await captureScreen(page, 'billing/house-ad');
  await getButton(page, /^Ourfold Pro/).click();
  await captureScreen(page, 'billing/member');
});

test('a Pro owner', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await owner.client.billing.purchasePro(owner.org.orgId, 'pro_yearly');
  for (let index = 1; index < PRO_OWNED_ORG_LIMIT; index++) {
    await createOrg(owner, `Branch ${index}`);
  }
  const page = await openAs(owner.account);
  await openAdminConsole(page);
  await captureLoadStates(page, 'billing/subscription', /\/subscription$/, () =>
    getButton(page, /^Manage/).click(),
  );
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openProfileRow(page, 'Switch organisation');
  await getButton(page, 'Create an organisation').click();
  await captureScreen(page, 'billing/pro-org-limit');
});

test('recreating a Pro organisation', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await owner.client.billing.purchasePro(owner.org.orgId, 'pro_yearly');
  const page = await openAs(owner.account);
  const {driveFolderId} = owner.org.snapshot.getSnapshot();
  await fakeGoogle.delete(`/folders/${driveFolderId}`);
  await owner.org.snapshot.checkStorage();
  await getButton(page, 'Recreate').click();
  await captureScreen(page, 'billing/recreate-dialog');
});
