import path from 'node:path';
import TEST_LOGINS from '../../dev/testLogins.json';

export const DEMO_ORG_NAME = 'Northlight Studio';

export const getDemoAccount = loginName =>
  TEST_LOGINS.find(account => account.email.startsWith(`${loginName}@`));

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const confirmDialog = (page, label) =>
  getButton(page.getByRole('alertdialog'), label).click();

const openPopup = async (page, buttonName) => {
  const popup = page.waitForEvent('popup');
  await getButton(page, buttonName).click();
  return popup;
};

export const signIn = async (page, account) => {
  await page.getByRole('checkbox', {name: 'I’m 18 or older'}).click();
  const popup = await openPopup(page, 'Continue with Google');
  await popup.getByLabel('Name').fill(account.name);
  await popup.getByLabel('Email').fill(account.email);
  await getButton(popup, 'Next').click({noWaitAfter: true});
};

/** Presses `buttonName`, then `decision` on the consent page that it opens. */
export const answerDriveConsent = async (page, buttonName, decision) =>
  getButton(await openPopup(page, buttonName), decision).click({
    noWaitAfter: true,
  });

export const openOrg = async (page, orgName) => {
  await page.getByRole('button', {name: orgName}).click();
  await page.getByRole('tab', {name: 'Feed'}).waitFor();
};

/** Presses `buttonName` and picks the named files of the demo's assets. */
export const chooseFiles = async (page, buttonName, fileNames) => {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await chooser
  ).setFiles(
    fileNames.map(fileName =>
      path.resolve(__dirname, '../../dev/seed/assets', fileName),
    ),
  );
};

/** Sets the `DateTimeField` named `label` to `value`, which is yyyy-MM-dd or HH:mm. */
export const pickDateTime = async (page, label, value) => {
  await page.getByRole('button', {name: `${label}, `}).click();
  await page.getByLabel('Picker value').fill(value);
  await getButton(page, 'OK').click();
};
