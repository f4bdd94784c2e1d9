import {addToDate, getDateInZone} from '../src/domain/calendarDates';
import {commitDirectMessage, commitReaction} from '../test/support/chat';
import {
  answerQuestion,
  buildQuestion,
  commitActivity,
  joinRunningGame,
} from '../test/support/games';
import {buildAccount} from '../test/support/phone';
import {commitPost} from '../test/support/posts';
import {ZONE, commitAttendance} from '../test/support/work';
import {chooseTemplate, selectQuestionAction} from './support/activityFlows';
import {openAdminConsole, pressRow} from './support/adminFlows';
import {
  openCrashScreen,
  openStartFailedScreen,
  openStorageUnavailableScreen,
  openUpdateScreen,
} from './support/appStatusFlows';
import {auditScreen} from './support/auditScreen';
import {getChatRow, longPressMessage, openChat} from './support/chat';
import {getEventButton, openEvent} from './support/eventFlows';
import {choosePostAction} from './support/feedFlows';
import {test as baseTest, expect} from './support/fixtures';
import {
  DEMO_ORG_NAME,
  answerDriveConsent,
  confirmDialog,
  getButton,
  getDemoAccount,
  openTab,
  signIn,
} from './support/flows';
import {getChoice, hostActivity} from './support/gameFlows';

const test = baseTest.extend({
  /** The demo organisation's feed, as its owner. */
  demoPage: async ({openAs}, provide) =>
    provide(await openAs(getDemoAccount('maya'), DEMO_ORG_NAME)),
});

// Touch targets are smallest on the smallest phone.
test.use({
  viewport: {width: 320, height: 568},
  contextOptions: {reducedMotion: 'reduce'},
});

const closeScreen = page =>
  getButton(page, /^(Back|Close)$/)
    .first()
    .click();

/** Presses the first button named `buttonName` and audits what it opens. */
const openAndAudit = async (page, buttonName, screenName) => {
  await getButton(page, buttonName).first().click();
  await auditScreen(page, screenName);
};

const visitAndAudit = async (page, buttonName, screenName) => {
  await openAndAudit(page, buttonName, screenName);
  await closeScreen(page);
};

const auditTab = async (page, name) => {
  await openTab(page, name);
  await auditScreen(page, name);
};

test('the onboarding screens are accessible', async ({launchApp}) => {
  const page = await launchApp();
  await getButton(page, 'Continue with Google').waitFor();
  await auditScreen(page, 'Welcome');
  await signIn(page, buildAccount('Maya Okafor'));
  await getButton(page, 'Join with invite code').waitFor();
  await auditScreen(page, 'OrgPicker');
  await visitAndAudit(page, 'Your account', 'Account');
  await visitAndAudit(page, 'Join with invite code', 'JoinOrg');
  await openAndAudit(page, 'Create an organisation', 'CreateOrg');
  await page.getByLabel('Organisation name').fill('Harbourside Runners');
  await answerDriveConsent(page, 'Connect drive and create', 'Allow');
  await page.getByRole('checkbox').click();
  await auditScreen(page, 'RecoveryKey');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Invite people').waitFor();
  await auditScreen(page, 'empty Feed');
  await openAndAudit(page, 'Invite people', 'Invite');
});

test('the restore screens are accessible', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await launchApp({keyBackup: 'off'});
  await signIn(page, owner.account);
  await openAndAudit(page, 'Restore', 'Restore');
  await openAndAudit(page, 'I’ve lost my recovery key', 'confirmation dialog');
  await confirmDialog(page, 'Reset my key');
  await getButton(page, /Harbourside/).click();
  await page.getByRole('checkbox').click();
  await openAndAudit(page, 'Continue', 'InviteNeeded');
  await openAndAudit(page, 'Choose an admin', 'ChooseAdmin');
});

test('the feed screens are accessible', async ({demoPage: page}) => {
  await auditScreen(page, 'Feed');
  await visitAndAudit(page, /got it$/, 'Acknowledgements');
  await visitAndAudit(page, 'Search posts', 'PostSearch');
  await openAndAudit(page, /^Notifications/, 'Inbox');
  await visitAndAudit(page, 'Notification settings', 'NotificationSettings');
  await closeScreen(page);
  await getButton(page, 'Write a post').click();
  await openAndAudit(page, 'Poll', 'Composer');
  await getButton(page, 'Remove poll').click();
  await closeScreen(page);
  await openAndAudit(page, '3 comments', 'PostDetail');
  await visitAndAudit(page, 'Photo 1 of 5', 'MediaViewer');
  await visitAndAudit(page, 'See who reacted', 'Reactions');
  await openAndAudit(page, 'Comment options', 'reaction sheet');
  await openAndAudit(page, 'More emoji', 'emoji picker');
});

test('the post editor is accessible', async ({createOrgPhones, openAs}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await commitPost(owner, 'Track session at six');
  const page = await openAs(owner.account);
  await choosePostAction(page, 'Track session at six', /^Edit/);
  await auditScreen(page, 'EditPost');
});

test('the chat screens are accessible', async ({demoPage: page}) => {
  await auditTab(page, 'Chats');
  await visitAndAudit(page, 'New chat', 'NewChat');
  await getChatRow(page, 'Studio Ops').click();
  await auditScreen(page, 'Conversation');
  await visitAndAudit(page, /Studio Ops/, 'ConversationMembers');
  await openAndAudit(page, 'More options', 'action sheet');
  await getButton(page, 'Search this chat').click();
  await page.getByLabel('Search messages').fill('the');
  await auditScreen(page, 'MessageSearch');
  await closeScreen(page);
  await longPressMessage(page, 'sign for the samples');
  await auditScreen(page, 'message sheet');
  await openAndAudit(page, 'Report conversation', 'report sheet');
});

test("a message's reactions and a deleted message are accessible", async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const message = await commitDirectMessage(member, owner, 'Six o’clock?');
  await commitReaction(owner, message, '👍');
  await member.org.chat.deleteMessage(
    (await commitDirectMessage(member, owner, 'Oops')).id,
  );
  const page = await openAs(owner.account);
  await openChat(page, 'Tom Whitlock');
  await page.getByText('This message was deleted').last().waitFor();
  await auditScreen(page, 'deleted message');
  await openAndAudit(page, /^1 reaction/, 'reaction list sheet');
});

test('the event screens are accessible', async ({demoPage: page}) => {
  await auditTab(page, 'Events');
  await visitAndAudit(page, 'New event', 'EventForm');
  await visitAndAudit(page, 'Full table', 'Season');
  await getEventButton(page, 'Studio retreat').click();
  await auditScreen(page, 'past EventDetail');
  await visitAndAudit(page, /Foxes won Guess the Flag/, 'GameResult');
  await openAndAudit(page, /^See all/, 'Gallery');
  await openAndAudit(page, 'Photo by Priya Nair', 'GalleryViewer');
});

test('the activity screens are accessible', async ({demoPage: page}) => {
  await openEvent(page, 'Summer party');
  await auditScreen(page, 'EventDetail');
  await visitAndAudit(page, 'Guest list', 'GuestList');
  await page
    .getByRole('listitem')
    .getByText('Whose Baby Photo')
    .first()
    .click();
  await auditScreen(page, 'ActivityDetail');
  await closeScreen(page);
  await openAndAudit(page, 'Add an activity', 'ActivityBuilder');
  await chooseTemplate(page, 'Guess the Flag');
  await auditScreen(page, 'ActivityEditor');
  await selectQuestionAction(page, 1, 'Edit');
  await confirmDialog(page, 'Show answers');
  await auditScreen(page, 'QuestionEditor');
});

test('the game screens are accessible', async ({createOrgPhones, openAs}) => {
  const [host, player] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const question = buildQuestion({timeLimitSec: 60});
  await commitActivity(host, {questions: [question]});
  const page = await openAs(host.account);
  await openEvent(page, 'Quiz night');
  await hostActivity(page);
  await joinRunningGame(player);
  await getButton(page, 'Move Tom Whitlock').waitFor();
  await auditScreen(page, 'lobby');
  await getButton(page, 'Start game').click();
  await answerQuestion(player, 'Wrong');
  await page.getByRole('timer').waitFor();
  await auditScreen(page, 'question');
  await getChoice(page, question.answer).click();
  await page.getByRole('heading', {name: 'Spot on!'}).waitFor();
  await auditScreen(page, 'reveal');
  await getButton(page, 'Show the podium').click();
  await getButton(page, 'Play again').waitFor();
  await auditScreen(page, 'podium');
});

test('the work screens are accessible', async ({demoPage: page}) => {
  await auditTab(page, 'Work');
  await visitAndAudit(page, /^Who’s in/, 'TeamAttendance');
  await openAndAudit(page, /^Leave/, 'Leave');
  await visitAndAudit(page, /^Priya/, 'LeaveDetail');
  await visitAndAudit(page, 'Request leave', 'LeaveRequest');
  await visitAndAudit(page, 'Allowance', 'LeaveSettings');
  await closeScreen(page);
  await openAndAudit(page, /^Schedule/, 'Schedule');
  await visitAndAudit(page, 'Add shift', 'ShiftEditor');
  await closeScreen(page);
  await openAndAudit(page, /^See /, 'Attendance');
});

test('the attendance corrections are accessible', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await commitAttendance(owner, {
    date: addToDate(getDateInZone(Date.now(), ZONE), {days: -2}),
    startTime: '09:00',
  });
  const page = await openAs(owner.account);
  await openTab(page, 'Work');
  await visitAndAudit(page, 'Add check-out time', 'MissingCheckOut');
  await getButton(page, 'Check in').click();
  await getButton(page, /^See /).click();
  await openAndAudit(page, /\d\d:\d\d/, 'attendance sheet');
  await openAndAudit(page, 'Correct times', 'AttendanceCorrection');
});

test('the profile screens are accessible', async ({demoPage: page}) => {
  await auditTab(page, 'Profile');
  await visitAndAudit(page, /^Edit profile/, 'EditProfile');
  await visitAndAudit(page, 'Credits', 'Document');
  await visitAndAudit(page, /^Your reports/, 'MyReports');
  await visitAndAudit(page, /^Switch organisation/, 'filled OrgPicker');
  await openAndAudit(page, /^Member directory/, 'MemberDirectory');
  await openAndAudit(page, /^Leo Chen/, 'MemberProfile');
});

test('the admin screens are accessible', async ({demoPage: page}) => {
  await openAdminConsole(page);
  await auditScreen(page, 'AdminConsole');
  await visitAndAudit(page, /^Members/, 'Members');
  await visitAndAudit(page, /^Rename organisation/, 'RenameOrg');
  await visitAndAudit(page, /^Drive/, 'Drive');
  await openAndAudit(page, /^History/, 'History');
  await visitAndAudit(page, 'Anyone', 'HistoryPerson');
  await closeScreen(page);
  await openAndAudit(page, /^Teams/, 'Teams');
  await pressRow(page, 'Brand');
  await auditScreen(page, 'TeamDetail');
  await visitAndAudit(page, 'Edit team', 'TeamForm');
  await openAndAudit(page, 'Choose members', 'TeamMembers');
});

test('the report screens are accessible', async ({demoPage: page}) => {
  await getButton(page, '3 comments').click();
  await getButton(page, 'Post options').last().click();
  await visitAndAudit(page, /^Report/, 'ReportContent');
  await closeScreen(page);
  await openAdminConsole(page);
  await openAndAudit(page, /^Reports/, 'Reports');
  await openAndAudit(page, /Spam or a scam/, 'ReportDetail');
  await openAndAudit(page, /^Read the conversation/, 'Transcript');
});

test('the upgrade screens are accessible', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await openTab(page, 'Profile');
  await getButton(page, /^Switch organisation/).click();
  await openAndAudit(page, 'Create an organisation', 'limit sheet');
  await openAndAudit(page, 'Upgrade to Pro', 'Upgrade');
});

test('the update screen is accessible', async ({launchApp}) => {
  const page = await launchApp();
  await openUpdateScreen(page);
  await auditScreen(page, 'OutdatedApp');
});

test('the crash screen is accessible', async ({page, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await openCrashScreen(page, owner);
  await auditScreen(page, 'Crash');
});

test('the failed start screen is accessible', async ({page}) => {
  await openStartFailedScreen(page);
  await auditScreen(page, 'StartFailed');
});

test('the storage screens are accessible', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const ownerPage = await openAs(owner.account);
  const memberPage = await openAs(member.account);
  await openStorageUnavailableScreen(memberPage, owner);
  await auditScreen(memberPage, "a member's StorageUnavailable");
  await getButton(ownerPage, 'Open the bin').waitFor();
  await auditScreen(ownerPage, "the owner's StorageUnavailable");
});

for (const [reducedMotion, isAnimated] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`a skeleton is ${isAnimated ? 'animated' : 'static'} when reduced motion is ${reducedMotion}`, async ({
    demoPage: page,
  }) => {
    await page.route(/\/history/, () => {});
    await page.emulateMedia({reducedMotion});
    await page.reload();
    await openAdminConsole(page);

    await pressRow(page, 'History');

    await getButton(page, 'Any time').waitFor();
    const skeleton = page.getByRole('progressbar', {name: 'Loading'});
    await expect
      .poll(() =>
        skeleton.evaluate(
          element => element.getAnimations({subtree: true}).length > 0,
        ),
      )
      .toBe(isAnimated);
  });
}
