import {overrideResponse} from './appStatusFlows';
import {getButton} from './flows';

export const getInviteCodeInput = page =>
  page.getByRole('textbox', {name: 'Invite code'});

export const getRecoveryKeyInput = page =>
  page.getByRole('textbox', {name: 'Recovery key'});

export const submitInviteCode = async (page, code) => {
  await getInviteCodeInput(page).fill(code);
  await getButton(page, 'Find organisation').click();
};

/** Opens Invite from the empty feed, and resolves to its code. */
export const openInvite = async page => {
  await getButton(page, 'Invite people').click();
  return page.getByTestId('invite-code').textContent();
};

/** Restarts the app through an invite link. */
export const relaunchWithInviteLink = async (page, code) => {
  await page.goto(`${page.url()}#/join/${code}`);
  await page.reload();
};

export const pasteText = async (page, text) => {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
};

/** Ends the page's session as the deletion job does. The job itself runs in test/integration/account.test.js. */
export const simulateAccountDeletion = async (page, phone) => {
  await overrideResponse(page, '**/users/*/status', {isDeleted: true});
  await phone.client.session.endOtherSessions();
};
