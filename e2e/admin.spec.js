import {buildPost, commitRecord} from '../test/support/orgActions';
import {
  confirmRecoveryKey,
  getDriveFolderId,
  getPauseSwitch,
  openAdminConsole,
  pressRow,
  signInAndResetIdentity,
} from './support/adminFlows';
import {ORG_NAME, expect, fakeGoogle, test} from './support/fixtures';
import {
  answerDriveConsent,
  confirmDialog,
  getButton,
  openTab,
} from './support/flows';

const NAMES = ['Maya Okafor', 'Tom Whitlock'];
const POST_BODY = 'Track session on Tuesday';
const STORAGE_NOTICE =
  "Your organisation's storage is unavailable; contact your admin.";
const REMOVAL_NOTICE = `You’re no longer in ${ORG_NAME}`;

test('acceptance 9: pausing shows members a notice and stops them from posting', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones(...NAMES);
  const ownerPage = await openAs(owner.account);
  const memberPage = await openAs(member.account);
  await openAdminConsole(ownerPage);

  await getPauseSwitch(ownerPage).click();
  await confirmDialog(ownerPage, 'Pause');

  await expect(
    memberPage.getByText('This organisation is paused.'),
  ).toBeVisible();
  await expect(getButton(memberPage, 'Write a post')).toBeHidden();
  await expect(
    commitRecord(member, buildPost(POST_BODY)),
  ).rejects.toMatchObject({code: 'org_paused'});

  await expect(getPauseSwitch(ownerPage)).toBeChecked();
  await getPauseSwitch(ownerPage).click();
  await expect(getButton(memberPage, 'Write a post')).toBeVisible();
});

test('revoking drive access disconnects the organisation until the owner reconnects', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones(...NAMES);
  await commitRecord(owner, buildPost(POST_BODY));
  const ownerPage = await openAs(owner.account);
  const memberPage = await openAs(member.account);

  await openTab(ownerPage, 'Profile');
  await getButton(ownerPage, 'Revoke drive access').click();
  await expect(ownerPage.getByRole('alertdialog')).toContainText(
    `This disconnects ${ORG_NAME}.`,
  );
  await confirmDialog(ownerPage, 'Revoke access');

  await expect(memberPage.getByText(STORAGE_NOTICE)).toBeVisible();
  await expect(ownerPage.getByText('Drive access was revoked')).toBeVisible();

  await answerDriveConsent(ownerPage, 'Reconnect', 'Allow');

  await expect(memberPage.getByText(POST_BODY)).toBeVisible();
  await expect(ownerPage.getByRole('tab', {name: 'Feed'})).toBeVisible();
});

test('the owner recreates an organisation whose folder is gone', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones(...NAMES);
  await commitRecord(owner, buildPost(POST_BODY));
  const page = await openAs(owner.account);
  await fakeGoogle.delete(`/folders/${getDriveFolderId(owner)}`);
  await owner.org.snapshot.checkStorage();

  await getButton(page, 'Recreate').click();
  await confirmDialog(page, 'Erase and recreate');

  await expect(page.getByText('No posts yet')).toBeVisible();
  await expect.poll(() => member.org === null).toBe(true);
});

test('the owner renames and deletes the organisation', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await openAdminConsole(page);

  await pressRow(page, 'Rename organisation');
  await page.getByLabel('Organisation name').fill(' Dockside  Runners ');
  await getButton(page, 'Save').click();
  await getButton(page, 'Delete organisation').click();
  await confirmDialog(page, 'Delete for everyone');

  await expect(
    page.getByText('You’re no longer in Dockside Runners'),
  ).toBeVisible();
  expect(
    (await fakeGoogle.get(`/accounts/${owner.account.email}/folders`)).data,
  ).toEqual([]);
});

test('an admin promotes and removes a member, and History shows both', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones(...NAMES, 'Priya Nair');
  const page = await openAs(owner.account);
  await openAdminConsole(page);
  await pressRow(page, 'Members');
  await page.getByLabel('Search by name or team').fill('whit');
  await expect(page.getByRole('button', {name: 'Priya Nair'})).toBeHidden();

  await pressRow(page, 'Tom Whitlock');
  await getButton(page, 'Make admin').click();
  await confirmDialog(page, 'Make admin');
  await expect(page.getByText('Tom Whitlock is now an admin.')).toBeVisible();
  await pressRow(page, 'Tom Whitlock');
  await getButton(page, 'Remove from organisation').click();
  await confirmDialog(page, 'Remove');
  await expect.poll(() => member.org === null).toBe(true);

  await getButton(page, 'Back').click();
  await pressRow(page, 'History');
  await expect(page.getByText('Priya Nair joined')).toBeVisible();
  await getButton(page, 'Anyone').click();
  await pressRow(page, 'Tom Whitlock');
  await expect(getButton(page, 'Clear filter: Tom Whitlock')).toBeVisible();
  await expect(page.getByText('You removed Tom Whitlock')).toBeVisible();
  await expect(page.getByText('You made Tom Whitlock an admin')).toBeVisible();
  await expect(page.getByText('Priya Nair joined')).toBeHidden();
});

test('an admin creates, fills, renames and deletes a team', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones(...NAMES);
  const listTeams = () => member.org.members.store.getState().teams;
  const page = await openAs(owner.account);
  await openAdminConsole(page);
  await pressRow(page, 'Teams');

  await getButton(page, 'New team').click();
  await page.getByLabel('Team name').fill('Pacers');
  await getButton(page, 'Create team').click();
  await getButton(page, 'Choose members').click();
  await page.getByRole('checkbox', {name: 'Tom Whitlock'}).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit team').click();
  await page.getByLabel('Team name').fill('Sprinters');
  await getButton(page, 'Save').click();
  await expect
    .poll(listTeams)
    .toMatchObject([{name: 'Sprinters', memberIds: [member.userId]}]);

  await getButton(page, 'Delete team').click();
  await confirmDialog(page, 'Delete team');
  await expect(page.getByText('No teams yet')).toBeVisible();
  await expect.poll(listTeams).toEqual([]);
});

test('a member of a paused organisation requests deletion, leaves and cancels', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones(...NAMES);
  await owner.org.admin.updateSettings({isPaused: true});
  const page = await openAs(member.account);
  await openTab(page, 'Profile');

  await getButton(page, 'Request account deletion').click();
  await confirmDialog(page, 'Delete my account');
  await expect(page.getByText('Your account will be deleted on')).toBeVisible();
  await getButton(page, 'Leave organisation').click();
  await confirmDialog(page, 'Leave');
  await expect(page.getByText(REMOVAL_NOTICE)).toBeVisible();
  await getButton(page, 'Keep my account').click();

  await expect(page.getByText('Your account will be deleted on')).toBeHidden();
});

test('the only admin is told what leaving or deleting their account requires', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones(...NAMES);
  const page = await openAs(owner.account);
  const dialog = page.getByRole('alertdialog');
  await openTab(page, 'Profile');

  await getButton(page, 'Leave organisation').click();
  await expect(dialog).toContainText(
    'Delete the organisation in the Admin Console first.',
  );
  await confirmDialog(page, 'OK');
  await getButton(page, 'Request account deletion').click();

  await expect(dialog).toContainText(
    `You own ${ORG_NAME}. It will be deleted too`,
  );
});

test('an owner who reset their identity promotes a member', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones(...NAMES);
  const page = await launchApp({keyBackup: 'off'});
  await signInAndResetIdentity(page, owner.account);
  await page.getByRole('button', {name: ORG_NAME}).click();
  await confirmRecoveryKey(page);

  await getButton(page, 'Choose an admin').click();
  await pressRow(page, 'Tom Whitlock');
  await confirmDialog(page, 'Make admin');

  await expect(
    page.getByText('Ask an admin who has it for an invite code.'),
  ).toBeVisible();
  await expect.poll(() => member.org.snapshot.getSnapshot().role).toBe('admin');
});
