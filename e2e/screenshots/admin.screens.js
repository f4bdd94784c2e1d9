import {commitTeam} from '../../test/support/work';
import {
  confirmRecoveryKey,
  getDriveFolderId,
  getPauseSwitch,
  openAdminConsole,
  pressRow,
  signInAndResetIdentity,
} from '../support/adminFlows';
import {overrideResponse} from '../support/appStatusFlows';
import {ORG_NAME, fakeGoogle, test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  confirmDialog,
  getButton,
  getDemoAccount,
  openOrg,
  openTab,
  signIn,
} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

const LONG_NAME = 'Alexandria Featherstonehaugh-Cholmondeley 🏃‍♀️';
const ADMIN_REQUESTS = /\/(history|storage-usage|invites)(\?|$)/;

const captureAdminScreen = (page, name) => captureScreen(page, `admin/${name}`);

// A sheet stays half closed when the viewport is resized during its closing animation.
const waitForSheetToClose = (page, name) =>
  page.getByRole('dialog', {name}).waitFor({state: 'detached'});

const captureDialog = async (page, name, buttonLabel = 'Cancel') => {
  await page.getByRole('alertdialog').waitFor();
  await waitForSheetToClose(page);
  await captureAdminScreen(page, name);
  await confirmDialog(page, buttonLabel);
};

const captureRowTarget = async (page, rowTitle, name) => {
  await pressRow(page, rowTitle);
  await captureAdminScreen(page, name);
  await getButton(page, /^(Back|Close)$/).click();
};

const openDemoConsole = async openAs => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openAdminConsole(page);
  return page;
};

test('console and members', async ({openAs}) => {
  const page = await openDemoConsole(openAs);
  await captureAdminScreen(page, 'console');
  await pressRow(page, 'Keep history for');
  await captureAdminScreen(page, 'retention');
  await page.getByRole('radio', {name: '30 days'}).click();
  await captureDialog(page, 'retention-confirm');
  await getPauseSwitch(page).click();
  await captureDialog(page, 'pause-confirm');
  await getButton(page, 'Delete organisation').click();
  await captureDialog(page, 'delete-confirm');
  await captureRowTarget(page, 'Rename organisation', 'rename');
  await captureRowTarget(page, 'Drive', 'drive');
  await pressRow(page, 'Members');
  await captureAdminScreen(page, 'members');
  await pressRow(page, 'Aisha Rahman');
  await captureAdminScreen(page, 'member-menu');
  await getButton(page, 'Remove from organisation').click();
  await captureDialog(page, 'member-remove');
  await page.getByLabel('Search by name or team').fill('zz');
  await captureAdminScreen(page, 'members-no-match');
});

test('teams and history', async ({openAs}) => {
  const page = await openDemoConsole(openAs);
  await pressRow(page, 'History');
  await page.getByRole('heading', {name: 'Today'}).waitFor();
  await captureAdminScreen(page, 'history');
  await getButton(page, 'Anyone').click();
  await captureAdminScreen(page, 'history-person');
  await getButton(page, /^(Back|Close)$/).click();
  await getButton(page, 'All types').click();
  await captureAdminScreen(page, 'history-types');
  await getButton(page, 'Work').click();
  await getButton(page, 'Any time').click();
  await getButton(page, 'Choose dates').click();
  await waitForSheetToClose(page, 'When');
  await captureAdminScreen(page, 'history-dates');
  await getButton(page, 'Show changes').click();
  await waitForSheetToClose(page);
  await captureAdminScreen(page, 'history-filtered');
  await getButton(page, 'Back').click();
  await pressRow(page, 'Teams');
  await captureAdminScreen(page, 'teams');
  await pressRow(page, 'Brand');
  await captureAdminScreen(page, 'team');
  await getButton(page, 'Edit team').click();
  await captureAdminScreen(page, 'team-form');
  await getButton(page, 'Close').click();
  await getButton(page, 'Choose members').click();
  await captureAdminScreen(page, 'team-members');
});

test('loading, offline, paused and full', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones(
    'Maya Okafor',
    LONG_NAME,
    'ليلى عبد الرحمن',
  );
  const page = await openAs(owner.account);
  await owner.org.admin.updateSettings({
    name: 'The Harbourside and District Amateur Running Club 🏅',
    isPaused: true,
    historyRetentionDays: 365,
  });
  await openAdminConsole(page);
  await captureAdminScreen(page, 'console-paused');
  await page.route(ADMIN_REQUESTS, () => {});
  await captureRowTarget(page, 'History', 'history-loading');
  await captureRowTarget(page, 'Drive', 'drive-loading');
  await captureRowTarget(page, 'Members', 'members-loading');
  await page.route(ADMIN_REQUESTS, route => route.abort());
  await captureRowTarget(page, 'History', 'history-error');
  await captureRowTarget(page, 'Drive', 'drive-error');
  await captureRowTarget(page, 'Members', 'members-error');
  await page.unroute(ADMIN_REQUESTS);
  await captureRowTarget(page, 'History', 'history-long-text');

  await pressRow(page, 'Teams');
  await captureAdminScreen(page, 'teams-empty');
  await fakeGoogle.patch(`/accounts/${owner.account.email}`, {isFull: true});
  await page.context().setOffline(true);
  await getButton(page, 'New team').click();
  await page
    .getByLabel('Team name')
    .fill('Saturday morning beginners and returners');
  await getButton(page, 'Create team').click();
  await captureAdminScreen(page, 'team-pending');
  await page.context().setOffline(false);
  await getButton(page, 'Retry').waitFor();
  await captureAdminScreen(page, 'team-failed');
  await getButton(page, 'Back').click();
  await captureAdminScreen(page, 'teams-failed');
  await getButton(page, 'Back').click();
  await captureRowTarget(page, 'Drive', 'drive-full');
});

test('no matches, a deleted team and a lost role', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, admin] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await owner.org.admin.setRole(admin.userId, 'admin');
  const team = await commitTeam(owner, [], 'فريق الفجر');
  const page = await openAs(admin.account);
  await openAdminConsole(page);
  await pressRow(page, 'History');
  await getButton(page, 'All types').click();
  await getButton(page.getByRole('dialog'), 'Events').click();
  await waitForSheetToClose(page);
  await captureAdminScreen(page, 'history-no-match');
  await getButton(page, 'Back').click();
  await pressRow(page, 'Teams');
  await getButton(page, 'New team').click();
  await getButton(page, 'Create team').click();
  await captureAdminScreen(page, 'team-form-invalid');
  await getButton(page, 'Close').click();
  await pressRow(page, 'فريق الفجر');
  await owner.org.records.deleteRecord(team.id);
  await getButton(page, 'See all teams').waitFor();
  await captureAdminScreen(page, 'team-deleted');
  await owner.org.admin.setRole(admin.userId, 'member');
  await getButton(page, 'Continue').waitFor();
  await captureAdminScreen(page, 'role-lost');
});

test('account and drive loss', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const folderPath = `/folders/${getDriveFolderId(owner)}`;
  const page = await openAs(owner.account);
  await openTab(page, 'Profile');
  await getButton(page, 'Leave organisation').click();
  await captureDialog(page, 'leave-owner', 'OK');
  await getButton(page, 'Revoke drive access').click();
  await captureDialog(page, 'revoke-confirm');
  await getButton(page, 'Request account deletion').click();
  await captureDialog(page, 'deletion-confirm', 'Delete my account');
  await getButton(page, 'Keep my account').scrollIntoViewIfNeeded();
  await captureAdminScreen(page, 'deletion-pending');

  await fakeGoogle.patch(folderPath, {trashed: true});
  await owner.org.snapshot.checkStorage();
  await getButton(page, 'Open the bin').waitFor();
  await captureAdminScreen(page, 'folder-trashed');
  await fakeGoogle.delete(folderPath);
  await owner.org.snapshot.checkStorage();
  await getButton(page, 'Recreate').waitFor();
  await captureAdminScreen(page, 'folder-missing');
  await owner.client.session.revokeDriveAccess();
  await getButton(page, 'Reconnect').waitFor();
  await captureAdminScreen(page, 'access-revoked');
  await owner.client.orgList.deleteOrg(owner.org.orgId);
  await page.getByText('You’re no longer in').waitFor();
  await captureAdminScreen(page, 'picker-notices');
});

test('unloaded teams and a purged history', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await launchApp();
  await signIn(page, owner.account);
  await captureLoadStates(page, 'admin/teams', /type=team/, async () => {
    await openOrg(page, ORG_NAME);
    await openAdminConsole(page);
    await pressRow(page, 'Teams');
  });
  await getButton(page, 'Back').click();
  await overrideResponse(page, /\/history/, {entries: []});
  await captureRowTarget(page, 'History', 'history-empty');
});

test('an owner without a key', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await launchApp({keyBackup: 'off'});
  await signInAndResetIdentity(page, owner.account);
  await page.getByRole('button', {name: ORG_NAME}).click();
  await confirmRecoveryKey(page);
  await captureAdminScreen(page, 'invite-needed-owner');
  await getButton(page, 'Choose an admin').click();
  await pressRow(page, 'Tom Whitlock');
  await captureDialog(page, 'choose-admin', 'Make admin');
  await getButton(page, 'Email').waitFor();
  await captureAdminScreen(page, 'invite-needed');
});
