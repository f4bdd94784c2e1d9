import {buildAccount} from '../../test/support/phone';
import {fakeGoogle, test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  answerDriveConsent,
  confirmDialog,
  getButton,
  getDemoAccount,
  signIn,
} from '../support/flows';
import {captureScreen} from './captureScreen';

test('creating an organisation', async ({launchApp}) => {
  const page = await launchApp();
  await getButton(page, 'Continue with Google').waitFor();
  await captureScreen(page, 'onboarding/welcome');
  await signIn(page, buildAccount('Maya Okafor'));
  await page.getByText('You’re not in an organisation yet').waitFor();
  await captureScreen(page, 'onboarding/picker-empty');
  await getButton(page, 'Create an organisation').click();
  await page.getByLabel('Organisation name').fill('Northlight Studio');
  await captureScreen(page, 'onboarding/create');
  await answerDriveConsent(page, 'Connect drive and create', 'Deny');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'onboarding/create-denied');
  await answerDriveConsent(page, 'Retry', 'Allow');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'onboarding/recovery-key');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Invite people').click();
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'onboarding/invite');
  await getButton(page, /Uses left/).click();
  await captureScreen(page, 'onboarding/invite-uses');
});

test('joining an organisation', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const {code} = await owner.org.invites.createInvite();
  const page = await launchApp();
  await signIn(page, buildAccount('Sam Rivera'));
  await getButton(page, 'Join with invite code').click();
  await page.getByRole('textbox', {name: 'Invite code'}).fill(code);
  await captureScreen(page, 'onboarding/join');
  await getButton(page, 'Find organisation').click();
  await getButton(page, 'Use a different code').waitFor();
  await captureScreen(page, 'onboarding/join-confirm');
});

test('restoring and resetting an identity', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await launchApp({keyBackup: 'off'});
  await signIn(page, member.account);
  await getButton(page, 'Restore').click();
  await captureScreen(page, 'onboarding/restore-error');
  await getButton(page, 'I’ve lost my recovery key').click();
  await captureScreen(page, 'onboarding/reset-dialog');
  await confirmDialog(page, 'Reset my key');
  await getButton(page, /Harbourside/).click();
  await getButton(page, 'I’ll do this later').click();
  await page.getByText('You need a new invite').waitFor();
  await captureScreen(page, 'onboarding/invite-needed');
});

test('unavailable storage', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await fakeGoogle.patch(
    `/folders/${owner.org.snapshot.getSnapshot().driveFolderId}`,
    {trashed: true},
  );
  await owner.org.snapshot.checkStorage();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'onboarding/storage-unavailable');
});

test('the demo organisation', async ({launchApp}) => {
  const page = await launchApp();
  await signIn(page, getDemoAccount('maya'));
  await page.getByText(DEMO_ORG_NAME).waitFor();
  await captureScreen(page, 'onboarding/picker');
  await getButton(page, 'Your account').click();
  await captureScreen(page, 'onboarding/account');
});
