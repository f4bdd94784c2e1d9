import {
  commitDirectMessage,
  commitMessage,
  commitReport,
  createTeamChat,
} from '../test/support/chat';
import {
  chooseMenuAction,
  getMessage,
  openChat,
  openOwnReports,
  openReportQueue,
  sendText,
} from './support/chat';
import {NAMES, test} from './support/chatFixtures';
import {expect, fakeGoogle} from './support/fixtures';
import {confirmDialog, getButton, openTab} from './support/flows';

/** Resolves to the indicator once it shows. */
const showTypingIndicator = async (page, {account, org}, conversationId) => {
  const indicator = page.getByRole('status', {
    name: `${account.name} is typing…`,
  });
  await expect(async () => {
    org.chat.typing.notifyTyping(conversationId);
    expect(await indicator.isVisible()).toBe(true);
  }).toPass();
  return indicator;
};

const listDriveFileIds = async ({account}) =>
  (await fakeGoogle.get(`/accounts/${account.email}/folders`)).data[0].fileIds;

test("acceptance 5: others' direct chat is not listed for the admin, and its drive file is ciphertext", async ({
  openAs,
  createOrgPhones,
}) => {
  const [maya, tom, dan] = await createOrgPhones(...NAMES);
  const earlierFileIds = await listDriveFileIds(maya);
  await commitDirectMessage(tom, dan, 'Surprise party on Friday');
  const fileId = (await listDriveFileIds(maya)).find(
    id => !earlierFileIds.includes(id),
  );
  const page = await openAs(maya.account);

  await openTab(page, 'Chats');

  await expect(page.getByText('No chats yet')).toBeVisible();
  const {data: file} = await fakeGoogle.get(`/files/${fileId}`);
  expect(Object.keys(file)).toEqual(['formatVersion', 'iv', 'ciphertext']);
  expect(Buffer.from(file.ciphertext, 'base64').includes('Surprise')).toBe(
    false,
  );
});

test('acceptance 6: the admin reads a reported chat, and the reporter sees the outcome', async ({
  openAs,
  createOrgPhones,
}) => {
  const [maya, tom, dan] = await createOrgPhones(...NAMES);
  await commitDirectMessage(dan, tom, 'You can’t ignore me');
  const page = await openAs(tom.account);
  await openChat(page, 'Dan Kerr');

  await chooseMenuAction(page, 'Report conversation');
  await page.getByRole('radio', {name: 'Bullying or harassment'}).click();
  await getButton(page, 'Report and share with admins').click();
  await page.getByText('Report sent').waitFor();
  await commitDirectMessage(dan, tom, 'Written later');

  const adminPage = await openAs(maya.account);
  await openReportQueue(adminPage);
  await getButton(adminPage, /Bullying or harassment/).click();
  await getButton(adminPage, /^Read the conversation/).click();
  await expect(adminPage.getByTestId('message')).toHaveText([
    /You can’t ignore me/,
  ]);

  await getButton(adminPage, 'Back').click();
  await getButton(adminPage, 'Close report').click();
  await adminPage.getByLabel('Outcome').fill('We spoke to Dan');
  await getButton(adminPage, 'Close and tell the reporter').click();
  await getButton(page, 'Back').click();
  await openOwnReports(page);
  await getButton(page, /Closed.*Bullying or harassment/).click();
  await expect(page.getByText('We spoke to Dan')).toBeVisible();
});

test('a link in a reported chat cannot be opened', async ({
  openAs,
  createOrgPhones,
}) => {
  const [maya, tom, dan] = await createOrgPhones(...NAMES);
  await commitDirectMessage(dan, tom, 'Pay at https://scam.example');
  await commitReport(tom, dan);
  const page = await openAs(maya.account);
  await openReportQueue(page);
  await getButton(page, /Bullying or harassment/).click();

  await getButton(page, /^Read the conversation/).click();

  await getMessage(page, 'scam.example').waitFor();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('sending removes the unread divider', async ({chat: {page}}) => {
  const divider = page
    .getByTestId('message-list')
    .getByText('1 unread message');
  await divider.waitFor();

  await sendText(page, 'At noon');

  await expect(divider).toBeHidden();
});

test("the header opens the other member's profile", async ({
  chat: {page, maya},
}) => {
  await page.getByText('Just the two of you').click();

  await expect(page.getByText(maya.account.email)).toBeVisible();
});

test('a team chat opens at its first unread message, and holds its position as messages arrive', async ({
  teamChat: {page, maya, conversationId},
}) => {
  await expect(page.getByText('60 unread messages')).toBeInViewport();

  const message = await commitMessage(maya, conversationId, 'Finished');

  await expect
    .poll(() => maya.org.chat.getConversation(conversationId).peerReadSequence)
    .toBe(message.createdSequence);
  await expect(getMessage(page, 'Lap 1.')).toBeInViewport();
  await expect(getButton(page, 'Go to 1 new message')).toBeVisible();
});

test('the typing indicator does not move earlier messages', async ({
  teamChat: {page, maya, conversationId},
}) => {
  const frame = await getMessage(page, 'Lap 1.').boundingBox();

  await showTypingIndicator(page, maya, conversationId);

  expect(await getMessage(page, 'Lap 1.').boundingBox()).toEqual(frame);
});

test('a chat at its latest message follows new ones', async ({
  teamChat: {page, maya, conversationId},
}) => {
  await getButton(page, 'Go to the latest message').click();
  await expect(getMessage(page, 'Lap 60.')).toBeInViewport();

  await commitMessage(maya, conversationId, 'Well\ndone\nall\nof\nyou\ntoday');

  await expect(getMessage(page, 'Well')).toBeInViewport({ratio: 0.99});
});

test('a search result opens at its message, which stays in view under another screen', async ({
  teamChat: {page},
}) => {
  await chooseMenuAction(page, 'Search this chat');
  await page.getByLabel('Search messages').fill('lap 32');

  await getButton(page, /Lap 32/).click();

  await expect(getMessage(page, 'Lap 32.')).toBeInViewport();
  await chooseMenuAction(page, 'Team members');
  await getButton(page, /Tom Whitlock/).waitFor();
  await getButton(page, 'Back').click();
  await expect(getMessage(page, 'Lap 32.')).toBeInViewport();
});

test('a team member whose only message is deleted can be reported', async ({
  openAs,
  createOrgPhones,
}) => {
  const [maya, tom, dan] = await createOrgPhones(...NAMES);
  const {conversationId} = await createTeamChat(maya, [tom, dan]);
  const message = await commitMessage(dan, conversationId, 'Rude');
  await dan.org.chat.deleteMessage(message.id);
  const page = await openAs(tom.account);
  await openChat(page, 'Coaches');
  await getMessage(page, 'This message was deleted').waitFor();

  await chooseMenuAction(page, 'Report conversation');

  await expect(page.getByRole('radio', {name: 'Dan Kerr'})).toBeChecked();
});

test('the typing indicator shows until the message arrives', async ({chat}) => {
  const {page, maya, conversationId} = chat;
  const indicator = await showTypingIndicator(page, maya, conversationId);

  await commitMessage(maya, conversationId, 'Or dinner?');

  await expect(getMessage(page, 'Or dinner?')).toBeVisible();
  await expect(indicator).toBeHidden();
});

test('the only admin can be blocked, and reporting them warns first', async ({
  chat: {page, maya, tom},
}) => {
  await chooseMenuAction(page, 'Block Maya');
  await confirmDialog(page, 'Block');
  await getButton(page, 'Unblock').waitFor();

  await chooseMenuAction(page, 'Report conversation');

  await expect(page.getByText('Maya is the only admin')).toBeVisible();
  await expect(commitDirectMessage(maya, tom, 'Hello?')).rejects.toMatchObject({
    code: 'recipient_unavailable',
  });
});
