import {confirmDialog, getButton, openTab, signIn} from './flows';

/** Presses the row that shows `title`. Its accessible name also holds its value and subtitle. */
export const pressRow = (page, title) =>
  page
    .getByRole('button')
    .filter({has: page.getByText(title, {exact: true})})
    .click();

export const openAdminConsole = async page => {
  await openTab(page, 'Profile');
  await pressRow(page, 'Admin Console');
  await page.getByRole('heading', {name: 'Oversight'}).waitFor();
};

export const getPauseSwitch = page =>
  page.getByRole('switch', {name: 'Pause organisation'});

export const getDriveFolderId = ownerPhone =>
  ownerPhone.org.snapshot.getSnapshot().driveFolderId;

/** Signs in on a device that cannot recover the identity, and resets it. */
export const signInAndResetIdentity = async (page, account) => {
  await signIn(page, account);
  await getButton(page, 'I’ve lost my recovery key').click();
  await confirmDialog(page, 'Reset my key');
};

export const confirmRecoveryKey = async page => {
  await page
    .getByRole('checkbox', {name: 'I’ve saved my recovery key'})
    .click();
  await getButton(page, 'Continue').click();
};
