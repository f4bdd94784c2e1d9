import {commitRound} from '../../test/support/activities';
import {commitActivities, commitEvent} from '../../test/support/eventActions';
import {
  chooseTemplate,
  getQuestionRows,
  getTextbox,
  openActivity,
  openBuilder,
  selectQuestionAction,
} from '../support/activityFlows';
import {openEvent} from '../support/eventFlows';
import {test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  chooseFiles,
  confirmDialog,
  getButton,
  getDemoAccount,
} from '../support/flows';
import {captureScreen} from './captureScreen';

test('building from a template', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openBuilder(page, 'Summer party');
  await page.getByRole('radio', {name: 'Emoji Puzzle'}).click();
  await captureScreen(page, 'activities/picker');
  await chooseTemplate(page, 'Emoji Puzzle');
  await captureScreen(page, 'activities/round');
  await getButton(page, 'Back').click();
  await chooseTemplate(page, 'Whose Baby Photo');
  await captureScreen(page, 'activities/round-baby-photo');
  await getButton(page, 'Back').click();
  await chooseTemplate(page, 'Guess the Song');
  await selectQuestionAction(page, 1, 'Edit');
  await captureScreen(page, 'activities/show-answers');
  await confirmDialog(page, 'Show answers');
  await getButton(page, 'Play the tune').click();
  await getButton(page, 'Stop the tune').waitFor();
  await captureScreen(page, 'activities/question-song');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await chooseTemplate(page, 'Guess the Place');
  await selectQuestionAction(page, 7, 'Edit');
  await confirmDialog(page, 'Show answers');
  await captureScreen(page, 'activities/question-place');
  await getButton(page, 'Done').click();
  await getQuestionRows(page).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'activities/round-answers');
  await getButton(page, 'Options for question 9').click();
  await captureScreen(page, 'activities/question-menu');
});

test('building a custom activity', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const event = await commitEvent(owner, 'Quiz night');
  const page = await openAs(owner.account);
  await openBuilder(page, 'Quiz night');
  await page.getByRole('button', {name: 'Make your own'}).click();
  await captureScreen(page, 'activities/custom-empty');
  await getTextbox(page, 'Activity name').fill(
    'The extraordinarily long end-of-year quiz 🎉 مسابقة نهاية العام',
  );
  await getButton(page, 'Write a question').click();
  await captureScreen(page, 'activities/question-new');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'activities/question-invalid');
  await getTextbox(page, 'Question').fill('ما هي عاصمة مصر؟');
  await page.getByRole('radio', {name: 'Typed answer'}).click();
  await getTextbox(page, 'Right answer').fill(
    'Cairo, the city of a thousand minarets on the river Nile',
  );
  await getButton(page, 'Accept another answer').click();
  await getTextbox(page, 'Alternative 1').fill('القاهرة');
  await captureScreen(page, 'activities/question-typed');
  await getButton(page, 'Done').click();
  await commitActivities(owner, event, ['One', 'Two', 'Three', 'Four', 'Five']);
  await getButton(page, 'Upgrade to Pro').waitFor();
  await captureScreen(page, 'activities/custom-at-limit');
});

test('waiting for a round', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await commitEvent(owner, 'Quiz night');
  const page = await openAs(owner.account);
  await page.route(/type=game_result/, () => {});
  await openBuilder(page, 'Quiz night');
  await chooseTemplate(page, 'Trivia Quiz');
  await captureScreen(page, 'activities/round-loading');
});

test('an activity’s detail', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const {id: eventId} = await commitEvent(owner, 'Summer party');
  await commitRound(member, {
    eventId,
    template: 'flag',
    title: 'Guess the Flag',
  });
  const {parentId: activityId} = await commitRound(member, {
    eventId,
    template: 'baby_photo',
    title: 'Whose Baby Photo',
  });
  const page = await openAs(member.account);
  await openEvent(page, 'Summer party');
  await openActivity(page, 'Guess the Flag');
  await captureScreen(page, 'activities/detail');
  await getButton(page, 'Delete activity').click();
  await captureScreen(page, 'activities/delete-dialog');
  await confirmDialog(page, 'Cancel');
  await getButton(page, 'Back').click();
  await openActivity(page, 'Whose Baby Photo');
  await captureScreen(page, 'activities/photo-empty');
  await page.context().setOffline(true);
  await getButton(page, 'Add your photo').click();
  await captureScreen(page, 'activities/photo-sheet');
  await chooseFiles(page, 'Choose from library', ['outdoors-puffin.jpg']);
  await getButton(page, 'Replace photo').waitFor();
  await captureScreen(page, 'activities/photo-offline');
  await owner.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'activities/photo-paused');
  await owner.org.records.deleteRecord(activityId);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'activities/detail-deleted');
});
