import {commitDirectMessage, getDirectId} from '../../test/support/chat';
import {
  chooseMenuAction,
  chooseSheetAction,
  getChatRow,
  getComposer,
  getMessage,
  longPressMessage,
  sendText,
} from '../support/chat';
import {ORG_NAME, fakeGoogle, test} from '../support/fixtures';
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
import {captureScreen} from './captureScreen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';

test('the demo conversations', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openTab(page, 'Chats');
  await getChatRow(page, 'Tom Whitlock').waitFor();
  await captureScreen(page, 'chat/list');
  await getChatRow(page, 'Tom Whitlock').click();
  await getMessage(page, 'matching chairs').waitFor();
  await captureScreen(page, 'chat/direct');
  await longPressMessage(page, 'matching chairs');
  await captureScreen(page, 'chat/message-sheet');
  await chooseSheetAction(page, 'Report conversation');
  await page.getByRole('radio', {name: 'Bullying or harassment'}).click();
  await captureScreen(page, 'chat/report-sheet');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getChatRow(page, 'Studio Ops').click();
  await getMessage(page, 'sign for the samples').waitFor();
  await captureScreen(page, 'chat/team');
  await getButton(page, /^3 reactions/).click();
  await captureScreen(page, 'chat/reactions');
  await page.mouse.click(200, 120);
  await chooseMenuAction(page, 'Report conversation');
  await captureScreen(page, 'chat/report-team');
  await getButton(page, 'Cancel').click();
  await chooseMenuAction(page, 'Search this chat');
  await page.getByLabel('Search messages').fill('the');
  await captureScreen(page, 'chat/search');
  await getButton(page, 'Back').click();
  await getButton(page, 'More options').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'New chat').click();
  await captureScreen(page, 'chat/new');
});

test('the states of a conversation', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones(LONG_NAME, 'Tom Whitlock');
  const page = await openAs(member.account);
  await openTab(page, 'Chats');
  await getButton(page, 'Start a chat').waitFor();
  await captureScreen(page, 'chat/list-empty');
  await getButton(page, 'Start a chat').click();
  await page.getByRole('button', {name: LONG_NAME}).click();
  await captureScreen(page, 'chat/empty');
  for (const body of [
    'The route is at https://maps.example/routes/harbourside-loop-with-the-long-hill?day=sunday',
    'صباح الخير! نلتقي عند الميناء في الساعة التاسعة',
    '🎉',
  ]) {
    await commitDirectMessage(owner, member, body);
  }
  await fakeGoogle.patch(`/accounts/${owner.account.email}`, {isFull: true});
  await sendText(page, 'Almond or plain?');
  await getButton(page, 'Retry').waitFor();
  owner.org.chat.typing.notifyTyping(getDirectId(owner, member));
  await captureScreen(page, 'chat/failed');
  await fakeGoogle.patch(`/accounts/${owner.account.email}`, {isFull: false});
  await getButton(page, 'Retry').click();
  await page.getByRole('img', {name: 'Delivered'}).waitFor();
  await page.context().setOffline(true);
  await sendText(page, 'On my way');
  await longPressMessage(page, '🎉');
  await chooseSheetAction(page, 'Reply');
  await chooseFiles(page, 'Add photos', ['food-espresso.jpg']);
  await getComposer(page).fill('Coffee first, then the hill, then more coffee');
  await getButton(page, 'Remove photo 1').waitFor();
  await captureScreen(page, 'chat/offline-composer');
  await page.context().setOffline(false);
  await getButton(page, 'More options').click();
  await captureScreen(page, 'chat/menu');
  await chooseSheetAction(page, 'Report conversation');
  await captureScreen(page, 'chat/report-only-admin');
  await getButton(page, 'Cancel').click();
  await owner.org.admin.updateSettings({isPaused: true});
  await page.getByText('once the organisation is resumed').waitFor();
  await captureScreen(page, 'chat/paused');
  await chooseMenuAction(page, /^Block/);
  await captureScreen(page, 'chat/block-dialog');
  await confirmDialog(page, 'Block');
  await getButton(page, 'Unblock').waitFor();
  await captureScreen(page, 'chat/blocked');
});

test('loading and errors', async ({launchApp, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await commitDirectMessage(owner, member, 'Hello');
  const page = await launchApp();
  const heldRoutes = [];
  await page.route('**/conversations', route => heldRoutes.push(route));
  await signIn(page, member.account);
  await openOrg(page, ORG_NAME);
  await openTab(page, 'Chats');
  await captureScreen(page, 'chat/list-loading');
  await page.route('**/conversations', route => route.abort());
  await Promise.all(heldRoutes.map(route => route.abort()));
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'chat/list-error');
});
