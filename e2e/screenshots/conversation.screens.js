import {API_URL} from '../../dev/urls';
import {
  commitDirectMessage,
  createTeamChat,
  getDirectId,
  setTeamPhones,
} from '../../test/support/chat';
import {joinOrg} from '../../test/support/orgActions';
import {startPhone} from '../../test/support/phone';
import {overrideResponse} from '../support/appStatusFlows';
import {
  chooseMenuAction,
  chooseMessageAction,
  chooseSheetAction,
  getComposer,
  getMessage,
  longPressMessage,
  openChat,
  reactToMessage,
  sendText,
  startReply,
} from '../support/chat';
import {fakeGoogle, test as baseTest} from '../support/fixtures';
import {chooseFiles, confirmDialog, getButton, openTab} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
const INCOMING_BODIES = [
  'The route is at https://maps.example/routes/harbourside-loop-with-the-long-hill?day=sunday',
  'صباح الخير! نلتقي عند الميناء في الساعة التاسعة',
  '🎉',
];

const test = baseTest.extend({
  /** A member's page, open on an empty conversation with the owner. */
  chat: async ({openAs, createOrgPhones}, provide) => {
    const [owner, member] = await createOrgPhones(LONG_NAME, 'Tom Whitlock');
    const page = await openAs(member.account);
    await openTab(page, 'Chats');
    await getButton(page, 'Start a chat').click();
    await page.getByRole('button', {name: LONG_NAME}).click();
    await getComposer(page).waitFor();
    await provide({page, owner, member});
  },
});

const receiveMessages = async ({owner, member}) => {
  for (const body of INCOMING_BODIES) {
    await commitDirectMessage(owner, member, body);
  }
};

test('writing, editing and deleting', async ({chat: {page, owner, member}}) => {
  await captureScreen(page, 'chat/empty');
  const message = await commitDirectMessage(owner, member, 'Oops');
  await owner.org.chat.deleteMessage(message.id);
  await commitDirectMessage(
    owner,
    member,
    'Sorry, wrong chat! When do we start?',
  );
  await commitDirectMessage(member, owner, 'No idea');
  await commitDirectMessage(member, owner, 'At eight');
  await chooseMessageAction(page, 'No idea', 'Delete');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'chat/delete-dialog');
  await confirmDialog(page, 'Delete');
  await chooseMessageAction(page, 'At eight', 'Edit');
  await getButton(page, 'Cancel edit').waitFor();
  await getComposer(page).fill('At nine. '.repeat(450));
  await captureScreen(page, 'chat/edit-too-long');
  await getComposer(page).fill('At nine');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'chat/deleted');
  await chooseFiles(page, 'Add photos', [
    'food-espresso.jpg',
    'outdoors-puffin.jpg',
    'outdoors-ice-cave.jpg',
  ]);
  await getButton(page, 'Remove photo 3').waitFor();
  await sendText(page, 'From last year');
  await captureScreen(page, 'chat/photos');
  await longPressMessage(page, 'From last year');
  await captureScreen(page, 'chat/message-sheet-own');
});

test('failed and offline writes', async ({chat}) => {
  const {page, owner, member} = chat;
  const setDriveFull = isFull =>
    fakeGoogle.patch(`/accounts/${owner.account.email}`, {isFull});
  await receiveMessages(chat);
  await setDriveFull(true);
  await reactToMessage(page, '🎉', '👍');
  await sendText(page, 'Almond or plain?');
  await page.getByText('Not sent', {exact: true}).waitFor();
  owner.org.chat.typing.notifyTyping(getDirectId(owner, member));
  await captureScreen(page, 'chat/failed');
  await setDriveFull(false);
  await getButton(getMessage(page, '🎉'), 'Discard').click();
  await getButton(getMessage(page, 'Almond'), 'Retry').click();
  await page.getByRole('img', {name: 'Delivered'}).waitFor();
  await page.context().setOffline(true);
  await sendText(page, 'On my way');
  await startReply(page, '🎉');
  await chooseFiles(page, 'Add photos', ['food-espresso.jpg']);
  await getComposer(page).fill('Coffee first, then the hill, then more coffee');
  await getButton(page, 'Remove photo 1').waitFor();
  await captureScreen(page, 'chat/offline-composer');
});

test('an unreadable message and a failed edit', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const damagedMessage = await commitDirectMessage(owner, member, 'When?');
  await commitDirectMessage(member, owner, 'At eight');
  const page = await openAs(member.account);
  const {records} = await member.client.api.listRecords(owner.org.orgId, {
    type: 'message',
  });
  await overrideResponse(page, /records\?type=message/, {
    records: records.map(record =>
      record.id === damagedMessage.id ? {...record, envelope: null} : record,
    ),
  });
  await openChat(page, 'Maya Okafor');
  await fakeGoogle.patch(`/accounts/${owner.account.email}`, {isFull: true});
  await chooseMessageAction(page, 'At eight', 'Edit');
  await getButton(page, 'Cancel edit').waitFor();
  await getComposer(page).fill('At nine');
  await getButton(page, 'Save').click();
  await page.getByText('Edit not saved').waitFor();
  await captureScreen(page, 'chat/unreadable-and-failed-edit');
});

test('paused and blocked', async ({chat}) => {
  const {page, owner} = chat;
  await receiveMessages(chat);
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

test('a member who replaced their key and was removed', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', LONG_NAME);
  await commitDirectMessage(member, owner, 'I’ve lost my phone');
  const page = await openAs(owner.account);
  await openChat(page, LONG_NAME);
  const newPhone = await startPhone({apiUrl: API_URL, account: member.account});
  await newPhone.client.identity.resetIdentity();
  await joinOrg(newPhone, (await owner.org.invites.createInvite()).code);
  await page.getByText('has a new security key').waitFor();
  await owner.org.admin.removeMember(newPhone.userId);
  await newPhone.dispose();
  await page.getByText('is no longer in this organisation').waitFor();
  await captureScreen(page, 'chat/key-change');
});

test('a team conversation loading, failed, empty and left', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const {teamId} = await createTeamChat(owner, [owner]);
  const page = await openAs(owner.account);
  await captureLoadStates(page, 'chat/messages', /records\?type=message/, () =>
    openChat(page, 'Coaches'),
  );
  await page.getByText('Start the conversation').waitFor();
  await captureScreen(page, 'chat/team-empty');
  await setTeamPhones(owner, teamId, []);
  await page.getByText('This chat isn’t available').waitFor();
  await captureScreen(page, 'chat/unavailable');
});
