import {createOrg, joinOrg} from '../../test/support/orgActions';
import {buildAccount} from '../../test/support/phone';
import {commitPost} from '../../test/support/posts';
import {ORG_NAME, test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  answerDriveConsent,
  confirmDialog,
  getButton,
  getDemoAccount,
  signIn,
} from '../support/flows';
import {
  getRecoveryKeyInput,
  relaunchWithInviteLink,
  simulateAccountDeletion,
  submitInviteCode,
} from '../support/onboardingFlows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

const LONG_ORG_NAME =
  'Northamptonshire Amateur Philharmonic and Choral Society 🎻';

test('creating an organisation', async ({launchApp}) => {
  const page = await launchApp();
  await getButton(page, 'Continue with Google').waitFor();
  await captureScreen(page, 'onboarding/welcome');
  await signIn(page, buildAccount('Maya Okafor'));
  await page.getByText('You’re not in an organisation yet').waitFor();
  await captureScreen(page, 'onboarding/picker-empty');
  await getButton(page, 'Create an organisation').click();
  await getButton(page, 'Connect drive and create').click();
  await captureScreen(page, 'onboarding/create-invalid');
  await page.getByLabel('Organisation name').fill('Northlight Studio');
  await captureScreen(page, 'onboarding/create');
  await answerDriveConsent(page, 'Connect drive and create', 'Deny');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'onboarding/create-denied');
  await page.context().setOffline(true);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'onboarding/create-offline');
  await page.context().setOffline(false);
  await answerDriveConsent(page, 'Retry', 'Allow');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'onboarding/recovery-key');
});

test('inviting', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await owner.org.admin.updateSettings({name: LONG_ORG_NAME});
  const page = await openAs(owner.account, LONG_ORG_NAME);
  await captureLoadStates(page, 'onboarding/invite', '**/invites', () =>
    getButton(page, 'Invite people').click(),
  );
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'onboarding/invite');
  await getButton(page, /Uses left/).click();
  await captureScreen(page, 'onboarding/invite-uses');
  await page.getByText('1,000 people').click();
  await getButton(page, /Expires/).click();
  await captureScreen(page, 'onboarding/invite-expiry');
  await page.getByText('In 30 days').click();
  await getButton(page, 'Revoke invite').click();
  await captureScreen(page, 'onboarding/invite-revoke-dialog');
  await confirmDialog(page, 'Revoke invite');
  await page.getByText('No open invite').waitFor();
  await captureScreen(page, 'onboarding/invite-none');
});

test('joining an organisation', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const {code} = await owner.org.invites.createInvite();
  const page = await launchApp();
  await signIn(page, buildAccount('Sam Rivera'));
  await getButton(page, 'Join with invite code').click();
  await captureScreen(page, 'onboarding/join');
  await submitInviteCode(page, 'K7QM 4XPD');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'onboarding/join-not-found');
  await submitInviteCode(page, code);
  await getButton(page, 'Use a different code').waitFor();
  await captureScreen(page, 'onboarding/join-confirm');
  await owner.org.admin.updateSettings({name: LONG_ORG_NAME, isPaused: true});
  await relaunchWithInviteLink(page, code);
  await getButton(page, 'Join').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'onboarding/join-paused');
  await owner.org.admin.updateSettings({name: ORG_NAME, isPaused: false});
  await getButton(page, 'Join').click();
  await page.getByTestId('recovery-key').waitFor();
  await captureScreen(page, 'onboarding/recovery-key-member');
  await getButton(page, 'I’ll do this later').click();
  await page.getByRole('tablist').waitFor();
  await page.reload();
  await getButton(page, `Open ${ORG_NAME}`).waitFor();
  await captureScreen(page, 'onboarding/join-member');
});

test('restoring and resetting an identity', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await launchApp({keyBackup: 'off'});
  await signIn(page, member.account);
  await getRecoveryKeyInput(page).waitFor();
  await captureScreen(page, 'onboarding/restore');
  await getRecoveryKeyInput(page).fill(
    '7KQ4-M9XD-2HRT-W6PB-C3NF-8YJA-T5VE-R4ZG',
  );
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

test('several organisations, then an ended session', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Layla Haddad');
  await commitPost(owner, 'Track is closed tonight');
  await owner.client.billing.purchasePro(owner.org.orgId, 'pro_yearly');
  for (const name of ['نادي القراءة', LONG_ORG_NAME]) {
    const org = await createOrg(owner, name);
    await joinOrg(member, (await org.invites.createInvite()).code);
    await commitPost(owner, 'Welcome');
  }
  await owner.org.admin.updateSettings({isPaused: true});
  await createOrg(member, 'Tuesday Choir');
  await member.client.session.revokeDriveAccess();
  const page = await launchApp();
  await signIn(page, member.account);
  await page.getByText('Tuesday Choir').waitFor();
  await captureScreen(page, 'onboarding/picker-several');
  await member.client.session.endOtherSessions();
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'onboarding/welcome-expired');
});

test('a deleted account', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await simulateAccountDeletion(page, owner);
  await page.getByText('Your account has been deleted').waitFor();
  await captureScreen(page, 'onboarding/welcome-deleted');
  await page.context().setOffline(true);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue with Google').click();
  await captureScreen(page, 'onboarding/welcome-offline');
});

test('the demo organisation', async ({launchApp}) => {
  const page = await launchApp();
  await signIn(page, getDemoAccount('maya'));
  await page.getByText(DEMO_ORG_NAME).waitFor();
  await captureScreen(page, 'onboarding/picker');
  await getButton(page, 'Your account').click();
  await captureScreen(page, 'onboarding/account');
});
