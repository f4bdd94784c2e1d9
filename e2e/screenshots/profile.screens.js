import {ORG_NAME, test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  chooseFiles,
  confirmDialog,
  getButton,
  getDemoAccount,
  openOrg,
  openTab,
  signIn,
} from '../support/flows';
import {openProfileRow} from '../support/profileFlows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley ليلى 🌻';

test('the demo profile', async ({launchApp}) => {
  const page = await launchApp();
  await page.getByRole('link', {name: 'Privacy Policy'}).click();
  await captureScreen(page, 'profile/privacy');
  await getButton(page, 'Back').click();
  await signIn(page, getDemoAccount('maya'));
  await openOrg(page, DEMO_ORG_NAME);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile/profile');
  await getButton(page, 'Credits').click();
  await captureScreen(page, 'profile/credits');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'profile/profile-scrolled');
  await openProfileRow(page, 'Appearance');
  await captureScreen(page, 'profile/appearance');
  await page.getByRole('radio', {name: 'Automatic'}).click();
  await openProfileRow(page, 'Member directory');
  await captureScreen(page, 'profile/directory');
  await page.getByLabel('Search by name or team').fill('Zebedee');
  await captureScreen(page, 'profile/directory-no-match');
  await getButton(page, 'Clear search').click();
  await page.getByTestId('directory-member').getByText('Leo Chen').click();
  await captureScreen(page, 'profile/member');
});

test('editing a profile', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await openProfileRow(page, 'Edit profile');
  await page.getByLabel('Your name').fill(LONG_NAME);
  await chooseFiles(page, 'Choose photo', ['outdoors-puffin.jpg']);
  await getButton(page, 'Remove photo').waitFor();
  await captureScreen(page, 'profile/edit');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'profile/discard-dialog');
  await confirmDialog(page, 'Keep editing');
  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile/profile-pending');
  await owner.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'profile/profile-failed');
});

test('a profile that has not loaded', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await launchApp();
  await signIn(page, owner.account);
  await captureLoadStates(
    page,
    'profile/edit',
    /type=member_profile/,
    async () => {
      await openOrg(page, ORG_NAME);
      await openProfileRow(page, 'Edit profile');
    },
  );
});

test('account commands', async ({openAs, createOrgPhones}) => {
  const [, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await openProfileRow(page, 'Recovery key');
  await captureScreen(page, 'profile/recovery-key');
  await getButton(page, 'Done').click();
  await openProfileRow(page, 'Terms');
  await captureScreen(page, 'profile/terms');
  await getButton(page, 'Back').click();
  for (const [label, name] of [
    ['Sign out', 'sign-out'],
    ['Sign out other phones', 'other-phones'],
    ['Leave organisation', 'leave'],
  ]) {
    await getButton(page, label).click();
    await captureScreen(page, `profile/${name}-dialog`);
    await confirmDialog(page, 'Cancel');
  }
});

test('a member who is removed', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', LONG_NAME);
  await owner.org.admin.setRole(member.userId, 'admin');
  const page = await openAs(owner.account);
  await openProfileRow(page, 'Member directory');
  await page.getByTestId('directory-member').getByText(LONG_NAME).click();
  await captureScreen(page, 'profile/member-long-name');
  await owner.org.admin.removeMember(member.userId);
  await page.getByText('No longer in').waitFor();
  await captureScreen(page, 'profile/member-removed');
});
