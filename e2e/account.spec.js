import {formatRecoveryKey} from '../src/domain/recoveryKey';
import {commitPost} from '../test/support/posts';
import {ORG_NAME, expect, test} from './support/fixtures';
import {getButton, openOrg, signIn} from './support/flows';
import {getRecoveryKeyInput, pasteText} from './support/onboardingFlows';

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
