import {
  commitDirectMessage,
  commitMessage,
  createTeamChat,
} from '../../test/support/chat';
import {
  chooseMenuAction,
  chooseSheetAction,
  getChatRow,
  getComposer,
  getMessage,
  longPressMessage,
  openChat,
  sendText,
} from '../support/chat';
import {ORG_NAME, test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  getButton,
  getDemoAccount,
  openOrg,
  openTab,
  signIn,
} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
const ARABIC_NAME = 'ليلى عبد الرحمن';

test('the demo chats', async ({openAs}) => {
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
  await page.getByLabel('Search people and teams').fill('an');
  await captureScreen(page, 'chat/list-search');
  await getButton(page, 'New chat').click();
  await captureScreen(page, 'chat/new');
  await page.getByLabel('Search people', {exact: true}).fill('zz');
  await captureScreen(page, 'chat/new-no-match');
});

test('a demo team chat', async ({openAs}) => {
  const page = await openAs(getDemoAccount('tom'), DEMO_ORG_NAME);
  await openChat(page, 'Studio Ops');
  await getMessage(page, 'sign for the samples').waitFor();
  await captureScreen(page, 'chat/team');
  await getButton(page, /^3 reactions/).click();
  await captureScreen(page, 'chat/reactions');
  await page.mouse.click(200, 120);
  await chooseMenuAction(page, 'Report conversation');
  await captureScreen(page, 'chat/report-team');
  await getButton(page, 'Cancel').click();
  await chooseMenuAction(page, 'Search this chat');
  await captureScreen(page, 'chat/search-prompt');
  await page.getByLabel('Search messages').fill('zz');
  await captureScreen(page, 'chat/search-no-match');
  await page.getByLabel('Search messages').fill('the');
  await captureScreen(page, 'chat/search');
  await getButton(page, /warn the clients/).click();
  await chooseMenuAction(page, 'Team members');
  await captureScreen(page, 'chat/members');
});

test('the states of a row', async ({openAs, createOrgPhones}) => {
  const phones = await createOrgPhones(
    'Tom Whitlock',
    LONG_NAME,
    ARABIC_NAME,
    'Dan Kerr',
  );
  const [tom, maximiliana, layla, dan] = phones;
  const team = await createTeamChat(
    tom,
    phones,
    'Sunday long run and brunch club 🏃',
  );
  await createTeamChat(tom, phones);
  await commitMessage(layla, team.conversationId, '9 at the harbour?');
  await tom.org.chat.setMuted(team.conversationId, true);
  await commitDirectMessage(
    layla,
    tom,
    'صباح الخير! نلتقي عند الميناء في الساعة التاسعة',
  );
  const message = await commitDirectMessage(maximiliana, tom, 'Oops');
  await commitDirectMessage(dan, tom, 'Bye');
  await dan.org.chat.blockMember(tom.userId);
  const page = await openAs(tom.account);
  await openChat(page, 'Dan Kerr');
  await maximiliana.org.chat.deleteMessage(message.id);
  await sendText(page, 'Wait');
  await getButton(page, 'Retry').waitFor();
  await getButton(page, 'Back').click();
  await getChatRow(page, 'Coaches').click();
  await chooseMenuAction(page, 'Report conversation');
  await captureScreen(page, 'chat/report-no-authors');
  await chooseSheetAction(page, 'Close');
  await getComposer(page).fill('Who has the cones?');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await page.getByText('You’re offline.').last().waitFor();
  await captureScreen(page, 'chat/list-offline');
  await getChatRow(page, 'Sunday long run').click();
  await captureScreen(page, 'chat/team-offline');
});

test('the list loading, failed and empty', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await launchApp();
  await captureLoadStates(page, 'chat/list', '**/conversations', async () => {
    await signIn(page, owner.account);
    await openOrg(page, ORG_NAME);
    await openTab(page, 'Chats');
  });
  await getButton(page, 'Start a chat').waitFor();
  await captureScreen(page, 'chat/list-empty');
  await getButton(page, 'Start a chat').click();
  await captureScreen(page, 'chat/new-empty');
});
