import {buildAccount} from '../test/support/phone';
import {commitPost} from '../test/support/posts';
import {confirmRecoveryKey} from './support/adminFlows';
import {ORG_NAME, expect, fakeGoogle, test} from './support/fixtures';
import {
  answerDriveConsent,
  chooseFiles,
  confirmDialog,
  getButton,
  openTab,
  signIn,
} from './support/flows';
import {openInvite, submitInviteCode} from './support/onboardingFlows';

const startOrgCreation = async (launchApp, decision) => {
  const account = buildAccount('Maya Okafor');
  const page = await launchApp();
  await signIn(page, account);
  await getButton(page, 'Create an organisation').click();
  await page.getByLabel('Organisation name').fill(ORG_NAME);
  await answerDriveConsent(page, 'Connect drive and create', decision);
  const listFolders = async () =>
    (await fakeGoogle.get(`/accounts/${account.email}/folders`)).data;
  return {page, listFolders};
};

const writePost = async (page, body, fileName) => {
  await getButton(page, 'Write a post').click();
  await page.getByLabel('Post text').fill(body);
  if (fileName) {
    await chooseFiles(page, /^Photo/, [fileName]);
    await getButton(page, 'Remove attachment 1').waitFor();
  }
  await getButton(page, 'Post').click();
};

const findInvite = async (launchApp, code) => {
  const page = await launchApp();
  await signIn(page, buildAccount('Sam Rivera'));
  await getButton(page, 'Join with invite code').click();
  await submitInviteCode(page, code);
  return page;
};

test('sign-in waits for the age confirmation', async ({launchApp}) => {
  await expect(
    getButton(await launchApp(), 'Continue with Google'),
  ).toBeDisabled();
});

test('a failed sign-in is explained on Welcome', async ({launchApp}) => {
  const page = await launchApp();
  await page.getByRole('checkbox', {name: 'I’m 18 or older'}).click();
  await page.context().setOffline(true);

  await getButton(page, 'Continue with Google').click();

  await expect(page.getByRole('alert')).toContainText('We can’t reach Ourfold');
});

test('acceptance 1: granting drive access creates the folder and an empty feed', async ({
  launchApp,
}) => {
  const {page, listFolders} = await startOrgCreation(launchApp, 'Allow');

  await confirmRecoveryKey(page);

  await expect(
    page.getByText('No posts yet – share the first moment.'),
  ).toBeVisible();
  expect(await listFolders()).toMatchObject([{name: `Ourfold - ${ORG_NAME}`}]);
});

test('acceptance 2: denying drive access offers Retry and creates nothing', async ({
  launchApp,
}) => {
  const {page, listFolders} = await startOrgCreation(launchApp, 'Deny');

  await expect(
    page.getByText('Drive access is needed to store your organisation'),
  ).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
  expect(await listFolders()).toEqual([]);
  await page.reload();
  await expect(
    page.getByText('You’re not in an organisation yet'),
  ).toBeVisible();
});

test('acceptance 3: a second user joins while the admin is signed out and reads earlier posts', async ({
  launchApp,
}) => {
  const {page: adminPage} = await startOrgCreation(launchApp, 'Allow');
  await confirmRecoveryKey(adminPage);
  const code = await openInvite(adminPage);
  await getButton(adminPage, 'Done').click();
  await writePost(adminPage, 'First run is on Sunday');
  await adminPage.getByTestId('post-synced').waitFor();
  await openTab(adminPage, 'Profile');
  await getButton(adminPage, 'Sign out').click();
  await confirmDialog(adminPage, 'Sign out');
  await getButton(adminPage, 'Continue with Google').waitFor();

  const page = await findInvite(launchApp, code.toLowerCase());
  await getButton(page, `Join ${ORG_NAME}`).click();
  await getButton(page, 'I’ll do this later').click();

  await expect(page.getByText('Private · 2 members')).toBeVisible();
  await expect(page.getByText('First run is on Sunday')).toBeVisible();
});

test('acceptance 4: a photo posted offline is pending, then synced', async ({
  openAs,
  createOrgPhones,
}) => {
  const [, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await getButton(page, 'Write a post').waitFor();
  await page.context().setOffline(true);

  await writePost(page, 'Coffee first', 'food-espresso.jpg');
  await expect(page.getByTestId('post-pending')).toContainText('Pending');
  await page.context().setOffline(false);

  await expect(
    page.getByTestId('post-synced').locator('img[src^="blob:"]'),
  ).toBeVisible();
});

test("another member's post appears live", async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await page.getByText('No posts yet').waitFor();

  await commitPost(owner, 'Track is closed tonight');

  await expect(page.getByRole('article')).toContainText(
    'Track is closed tonight',
  );
});
