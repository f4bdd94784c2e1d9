import {
  commitDirectMessage,
  getDirectId,
  listMessageBodies,
} from '../test/support/chat';
import {
  chooseMessageAction,
  chooseSheetAction,
  getChatRow,
  getComposer,
  getMessage,
  getTicks,
  longPressMessage,
  reactToMessage,
  sendText,
  startReply,
} from './support/chat';
import {NAMES, test} from './support/chatFixtures';
import {expect, fakeGoogle} from './support/fixtures';
import {chooseFiles, confirmDialog, getButton, openTab} from './support/flows';

// Android shrinks the layout by about this much for the keyboard.
const KEYBOARD_HEIGHT = 290;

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

test('deleting a message that is being sent does not claim that it is unsent', async ({
  chat: {page, maya, conversationId},
}) => {
  await fakeGoogle.patch(`/accounts/${maya.account.email}`, {latencyMs: 5000});
  await sendText(page, 'At noon');
  await expect
    .poll(() => listMessageBodies(maya, conversationId))
    .toContain('At noon');

  await chooseMessageAction(page, 'At noon', 'Delete');

  await expect(page.getByRole('alertdialog')).toContainText(
    'removed for everyone',
  );
});

test('a message can be pressed while the snackbar for Copy shows', async ({
  chat: {page},
}) => {
  await sendText(page, 'one\ntwo\nthree\nfour');
  await chooseMessageAction(page, 'Lunch?', 'Copy text');
  await page.getByText('Copied').last().waitFor();

  // Without `force`, Playwright would wait for the snackbar to close.
  await page.getByRole('article').getByText('Lunch?').hover({force: true});
  await page.mouse.down();

  await expect(getButton(page, 'Copy text')).toBeVisible();
});
