import {
  commitDirectMessage,
  commitMessage,
  commitReport,
  createTeamChat,
  getDirectId,
  listMessageBodies,
} from '../test/support/chat';
import {
  chooseMenuAction,
  chooseMessageAction,
  chooseSheetAction,
  getChatRow,
  getComposer,
  getMessage,
  longPressMessage,
  openChat,
  openOwnReports,
  openReportQueue,
  reactToMessage,
  sendText,
  startReply,
} from './support/chat';
import {expect, fakeGoogle, test as baseTest} from './support/fixtures';
import {chooseFiles, confirmDialog, getButton, openTab} from './support/flows';

const NAMES = ['Maya Okafor', 'Tom Whitlock', 'Dan Kerr'];
// Android shrinks the layout by about this much for the keyboard.
const KEYBOARD_HEIGHT = 290;

const test = baseTest.extend({
  /** Tom's page, open on his conversation with Maya, the only admin, who has written "Lunch?". */
  chat: async ({openAs, createOrgPhones}, provide) => {
    const [maya, tom] = await createOrgPhones(...NAMES.slice(0, 2));
    const {id, parentId} = await commitDirectMessage(maya, tom, 'Lunch?');
    const page = await openAs(tom.account);
    await openChat(page, 'Maya Okafor');
    await getMessage(page, 'Lunch?').waitFor();
    await provide({page, maya, tom, conversationId: parentId, messageId: id});
  },

  /** Tom's page, open on a team conversation with 60 unread messages from Maya. */
  teamChat: async ({openAs, createOrgPhones}, provide) => {
    const [maya, tom] = await createOrgPhones(...NAMES.slice(0, 2));
    const {conversationId} = await createTeamChat(maya, [maya, tom]);
    for (let index = 1; index <= 60; index++) {
      await commitMessage(maya, conversationId, `Lap ${index}.`);
    }
    const page = await openAs(tom.account);
    await page.getByRole('tab', {name: 'Chats, 60 new'}).waitFor();
    await openChat(page, 'Coaches');
    await expect(getMessage(page, 'Lap 1.')).toBeInViewport();
    await provide({page, maya, conversationId});
  },
});

const getTicks = (page, text, status) =>
  getMessage(page, text).getByRole('img', {name: status, exact: true});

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

test('a first message typed offline goes from sending to delivered to read', async ({
  openAs,
  createOrgPhones,
}) => {
  const [maya, tom] = await createOrgPhones(...NAMES);
  const page = await openAs(tom.account);
  await openTab(page, 'Chats');
  await getButton(page, 'Start a chat').click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', {name: 'Search people'}).fill('okaf');
  await getButton(page, /^Maya Okafor/).click();
  await expect(page.getByText('Say hello to Maya')).toBeVisible();

  await sendText(page, 'Hello');

  await expect(getTicks(page, 'Hello', 'Sending')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getTicks(page, 'Hello', 'Delivered')).toBeVisible();
  maya.org.chat.activateConversation(getDirectId(maya, tom));
  await expect(getTicks(page, 'Hello', 'Read')).toBeVisible();
});

test('a reaction is removed from the list of reactions', async ({
  chat: {page},
}) => {
  await reactToMessage(page, 'Lunch?', '👍');
  await getButton(page, '1 reaction: 👍').click();

  await chooseSheetAction(page, /Tap to remove/);

  await expect(getButton(page, '1 reaction: 👍')).toBeHidden();
});

test('a refused reaction says so', async ({chat: {page, maya, tom}}) => {
  await maya.org.chat.blockMember(tom.userId);

  await reactToMessage(page, 'Lunch?', '👍');

  await expect(getMessage(page, 'Lunch?')).toContainText('Reaction not saved');
});

test('a double tap on Send does not open the camera', async ({
  chat: {page},
}) => {
  await getComposer(page).fill('At noon');
  await page.clock.setFixedTime(Date.now());

  await getButton(page, 'Send').dblclick();

  await getTicks(page, 'At noon', 'Delivered').waitFor();
  await expect(getButton(page, 'Take a photo')).toBeEnabled();
});

test('sending removes the unread divider', async ({chat: {page}}) => {
  const divider = page
    .getByTestId('message-list')
    .getByText('1 unread message');
  await divider.waitFor();

  await sendText(page, 'At noon');

  await expect(divider).toBeHidden();
});

test('Send stays above the keyboard at 320x568, under a quote and a photo', async ({
  chat: {page},
}) => {
  await startReply(page, 'Lunch?');
  await chooseFiles(page, 'Add photos', ['food-espresso.jpg']);
  await page.setViewportSize({width: 320, height: 568 - KEYBOARD_HEIGHT});

  await getComposer(page).fill('one\ntwo\nthree\nfour\nfive');

  await expect(getButton(page, 'Send')).toBeInViewport({ratio: 1});
});

test('a reply quotes its message', async ({chat: {page}}) => {
  await startReply(page, 'Lunch?');

  await sendText(page, 'At noon');

  await expect(getMessage(page, 'At noon')).toContainText('Lunch?');
});

test('a reply is sent without a quote once its message is deleted', async ({
  chat,
}) => {
  const {page, maya, messageId} = chat;
  await startReply(page, 'Lunch?');
  await maya.org.chat.deleteMessage(messageId);
  await getButton(page, 'Cancel reply').waitFor({state: 'detached'});

  await sendText(page, 'At noon');

  await expect(getMessage(page, 'At noon')).toHaveText(/^At noon/);
});

test('an edit reaches the other member', async ({chat}) => {
  const {page, maya, conversationId} = chat;
  await sendText(page, 'At noon');
  await chooseMessageAction(page, 'At noon', 'Edit');
  await expect(getComposer(page)).toHaveValue('At noon');

  await getComposer(page).fill('At one');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listMessageBodies(maya, conversationId))
    .toEqual(['Lunch?', 'At one']);
});

test('Reply replaces an edit in progress', async ({chat: {page}}) => {
  await sendText(page, 'At noon');
  await chooseMessageAction(page, 'At noon', 'Edit');

  await chooseMessageAction(page, 'Lunch?', 'Reply');

  await expect(getButton(page, 'Cancel reply')).toBeVisible();
});

test('a deleted message leaves a marker in the conversation and the Chats list', async ({
  chat,
}) => {
  const {page, maya, tom, conversationId} = chat;
  await commitDirectMessage(tom, maya, 'At noon');

  await chooseMessageAction(page, 'At noon', 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(page.getByTestId('message')).toHaveText([
    /You deleted this message/,
    /Lunch\?/,
  ]);
  await expect
    .poll(() => listMessageBodies(maya, conversationId))
    .toEqual(['Lunch?']);
  await getButton(page, 'Back').click();
  await expect(getChatRow(page, 'You deleted this message')).toBeVisible();
});

test("a message's sheet closes when its author deletes it", async ({chat}) => {
  const {page, maya, messageId} = chat;
  await longPressMessage(page, 'Lunch?');

  await maya.org.chat.deleteMessage(messageId);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getMessage(page, 'This message was deleted')).toBeVisible();
});

test("the header opens the other member's profile", async ({
  chat: {page, maya},
}) => {
  await page.getByText('Just the two of you').click();

  await expect(page.getByText(maya.account.email)).toBeVisible();
});

test('a failed photo message is sent by Retry', async ({chat}) => {
  const {page, maya} = chat;
  const setDriveFull = isFull =>
    fakeGoogle.patch(`/accounts/${maya.account.email}`, {isFull});
  await setDriveFull(true);
  await chooseFiles(page, 'Add photos', ['food-espresso.jpg']);
  await getButton(page, 'Remove photo 1').waitFor();
  await sendText(page, 'Coffee first');
  await expect(getMessage(page, 'Coffee first')).toContainText('Not sent');
  await setDriveFull(false);

  await getButton(page, 'Retry').click();

  await expect(getTicks(page, 'Coffee first', 'Delivered')).toBeVisible();
  await expect(
    getMessage(page, 'Coffee first').locator('img[src^="blob:"]'),
  ).toBeVisible();
});

test('a draft of 4 lines and Send fit above the keyboard at 360x640, and the draft is kept', async ({
  chat: {page},
}) => {
  const text = 'one\ntwo\nthree\nfour';
  await page.setViewportSize({width: 360, height: 640 - KEYBOARD_HEIGHT});

  await getComposer(page).fill(text);

  await expect(getComposer(page)).toBeInViewport({ratio: 1});
  await expect(getButton(page, 'Send')).toBeInViewport({ratio: 1});
  expect(
    await getComposer(page).evaluate(
      input => input.scrollHeight - input.clientHeight,
    ),
  ).toBe(0);
  await getButton(page, 'Back').click();
  await getChatRow(page, 'Draft: one two three four').click();
  await expect(getComposer(page)).toHaveValue(text);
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
