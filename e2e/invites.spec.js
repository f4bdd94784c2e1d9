import {normalizeInviteCode} from '../src/domain/inviteCode';
import {joinOrg} from '../test/support/orgActions';
import {buildAccount} from '../test/support/phone';
import {ORG_NAME, expect, test} from './support/fixtures';
import {
  DEMO_ORG_NAME,
  confirmDialog,
  getButton,
  getDemoAccount,
  signIn,
} from './support/flows';
import {
  getInviteCodeInput,
  openInvite,
  pasteText,
  relaunchWithInviteLink,
} from './support/onboardingFlows';

test.use({contextOptions: {reducedMotion: 'reduce'}});

const revokeInvite = async page => {
  await getButton(page, 'Revoke invite').click();
  await confirmDialog(page, 'Revoke invite');
};

const openLinkAsNewUser = async (launchApp, code) => {
  const page = await launchApp({}, `#/join/${code}`);
  await signIn(page, buildAccount('Sam Rivera'));
  return page;
};

test('an invite link opened before sign-in shows its organisation afterwards', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const {code} = await owner.org.invites.createInvite();

  const page = await openLinkAsNewUser(launchApp, code);

  await expect(getButton(page, `Join ${ORG_NAME}`)).toBeVisible();
});

test('an invite link that starts the app inside another organisation shows its own', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Sam Rivera');
  const {code} = await owner.org.invites.createInvite();
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);

  await relaunchWithInviteLink(page, code);

  await expect(getButton(page, `Join ${ORG_NAME}`)).toBeVisible();
});

test('an invite link stays open when the organisation behind it finishes loading', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Sam Rivera');
  const {code} = await owner.org.invites.createInvite();
  const page = await launchApp();
  await page.route('**/orgs/*', route => route.abort());
  await signIn(page, getDemoAccount('maya'));
  await page.getByRole('button', {name: DEMO_ORG_NAME}).click();
  await getButton(page, 'Try again').waitFor();
  await relaunchWithInviteLink(page, code);
  await getButton(page, `Join ${ORG_NAME}`).waitFor();

  await page.unroute('**/orgs/*');
  await page
    .getByRole('tablist', {includeHidden: true})
    .waitFor({state: 'attached'});

  await expect(getButton(page, `Join ${ORG_NAME}`)).toBeVisible();
});

test('a truncated invite link is explained', async ({launchApp}) => {
  const page = await openLinkAsNewUser(launchApp, 'K7QM4');

  await expect(page.getByRole('alert')).toContainText('8 letters and numbers');
});

test('an invite link offers a member to open their organisation', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const {code} = await owner.org.invites.createInvite();
  const page = await openAs(owner.account);

  await relaunchWithInviteLink(page, code);
  await getButton(page, `Open ${ORG_NAME}`).click();

  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();
});

test('joining a paused organisation is refused with its reason', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const {code} = await owner.org.invites.createInvite();
  await owner.org.admin.updateSettings({isPaused: true});
  const page = await openLinkAsNewUser(launchApp, code);

  await getButton(page, `Join ${ORG_NAME}`).click();

  await expect(page.getByRole('alert')).toContainText('nobody can join');
});

test('a revoked invite is refused with its reason', async ({
  launchApp,
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const adminPage = await openAs(owner.account);
  const code = normalizeInviteCode(await openInvite(adminPage));
  await revokeInvite(adminPage);
  await adminPage.getByText('No open invite').waitFor();

  const page = await openLinkAsNewUser(launchApp, code);

  await expect(page.getByRole('alert')).toContainText(
    'That code doesn’t match an open invite',
  );
});

test('Paste keeps the typed code when the clipboard is empty', async ({
  launchApp,
}) => {
  const page = await openLinkAsNewUser(launchApp, 'K7QM4');
  await getButton(page, 'Paste').waitFor();

  await pasteText(page, ' ');

  await expect(page.getByText('There’s nothing to paste')).toBeVisible();
  await expect(getInviteCodeInput(page)).toHaveValue('K7QM4');
});

test('an invite leaves the screen once it is used up', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const [invitee] = await createOrgPhones('Sam Rivera');
  const {code} = await owner.org.invites.createInvite({usesLeft: 1});
  const page = await openAs(owner.account);
  await openInvite(page);

  await joinOrg(invitee, code);

  await expect(page.getByText('No open invite')).toBeVisible();
});

test('revoking one of two invites says that the other is still open', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await owner.org.invites.createInvite();
  await owner.org.invites.createInvite();
  const page = await openAs(owner.account);
  await openInvite(page);

  await revokeInvite(page);

  await expect(page.getByText('Another invite is still open')).toBeVisible();
});

test('a demoted admin loses the Invite screen', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, admin] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await owner.org.admin.setRole(admin.userId, 'admin');
  const page = await openAs(admin.account);
  await openInvite(page);

  await owner.org.admin.setRole(admin.userId, 'member');

  await expect(page.getByTestId('invite-code')).toBeHidden();
});
