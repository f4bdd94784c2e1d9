import {formatRecoveryKey} from '../src/domain/recoveryKey';
import {commitPost} from '../test/support/posts';
import {ORG_NAME, expect, fakeGoogle, test} from './support/fixtures';
import {getButton, openOrg, openTab, signIn} from './support/flows';
import {
  getRecoveryKeyInput,
  pasteText,
  simulateAccountDeletion,
} from './support/onboardingFlows';

const getRecoveryKey = phone =>
  phone.client.identity.store.getState().identity.recoveryKey;

const openRestoreScreen = async (launchApp, phone) => {
  const page = await launchApp({keyBackup: 'off'});
  await signIn(page, phone.account);
  await getRecoveryKeyInput(page).waitFor();
  return page;
};

test('the recovery key opens the feed on a new phone', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await commitPost(owner, 'From the old phone');
  const page = await openRestoreScreen(launchApp, owner);

  await getRecoveryKeyInput(page).fill(getRecoveryKey(owner));
  await getButton(page, 'Restore').click();
  await openOrg(page, ORG_NAME);

  await expect(page.getByText('From the old phone')).toBeVisible();
});

test('Paste extracts the recovery key from the saved file', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const expectedText = formatRecoveryKey(getRecoveryKey(owner));
  const page = await openRestoreScreen(launchApp, owner);

  await pasteText(page, `Ourfold recovery key\n\n${expectedText}\n`);

  await expect(getRecoveryKeyInput(page)).toHaveValue(expectedText);
});

test('an ended session returns to Welcome', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);

  await owner.client.identity.resetIdentity();

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});

test('Welcome says when the account has been deleted', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);

  await simulateAccountDeletion(page, owner);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});

test('an owner who revoked access at Google is told that deletion leaves the folder', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await fakeGoogle.post(`/accounts/${owner.account.email}/revocation`);
  await owner.org.snapshot.checkStorage();
  await getButton(page, 'More options').click();
  await getButton(page, 'Your account').click();

  await getButton(page, 'Request account deletion').click();

  await expect(page.getByRole('alertdialog')).toContainText(
    'we can’t remove the Ourfold folder',
  );
});

test('a double tap does not answer the dialog that it opens', async ({
  openAs,
  createOrgPhones,
}) => {
  const [, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await openTab(page, 'Profile');
  await getButton(page, 'Leave organisation').hover();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const clickCount of [1, 2]) {
    await page.mouse.down({clickCount});
    await page.mouse.up({clickCount});
  }
  await page.clock.resume();

  await expect(page.getByRole('alertdialog')).toBeVisible();
});
