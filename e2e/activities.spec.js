import {commitRound} from '../test/support/activities';
import {commitActivities, commitEvent} from '../test/support/eventActions';
import {
  choosePhoto,
  chooseTemplate,
  getQuestionRows,
  getTextbox,
  openActivity,
  openActivityEditor,
  openBuilder,
  selectQuestionAction,
} from './support/activityFlows';
import {expectRecordData, openEvent} from './support/eventFlows';
import {expect, test as baseTest} from './support/fixtures';
import {confirmDialog, getButton} from './support/flows';

const EVENT_TITLE = 'Quiz night';

const test = baseTest.extend({
  /** An organisation with one event, and its owner's page. */
  scene: async ({createOrgPhones, openAs}, provide) => {
    const [owner, member] = await createOrgPhones(
      'Maya Okafor',
      'Tom Whitlock',
    );
    const event = await commitEvent(owner, EVENT_TITLE);
    await provide({owner, member, event, page: await openAs(owner.account)});
  },
});

test('a template gives a ready round whose answers stay hidden', async ({
  scene: {owner, page},
}) => {
  await openBuilder(page, EVENT_TITLE);

  await chooseTemplate(page, 'Guess the Flag');
  await expect(getQuestionRows(page)).toHaveText(
    Array(10).fill(/Whose flag is this\?.*Hidden/),
  );
  await getButton(page, 'More questions').click();
  await getButton(page, 'Less time').click();
  await getButton(page, 'Add to event').dblclick();

  await expect(page.getByRole('listitem')).toContainText([
    '11 questions · 15 sec each',
  ]);
  await expectRecordData(owner, 'question_set').toMatchObject([
    {hasAuthorSeenAnswers: false},
  ]);
});

test('a custom activity saves a choice question with a photo and a typed question', async ({
  scene: {owner, page},
}) => {
  await openBuilder(page, EVENT_TITLE);
  await page.getByRole('button', {name: 'Make your own'}).click();
  await getTextbox(page, 'Activity name').fill('Office lore');

  await getButton(page, 'Write a question').click();
  await getTextbox(page, 'Question').fill('Whose dogs are these?');
  await choosePhoto(page, 'Add a picture', 'pets-two-dogs.jpg');
  await getButton(page, 'Replace').waitFor();
  await getTextbox(page, 'Choice 1').fill('Tom');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Leo');
  await page.getByRole('radio', {name: 'Choice 2 is right'}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Write a question').click();
  await getTextbox(page, 'Question').fill('Where was our first office?');
  await getButton(page, 'Add a clue').click();
  await getTextbox(page, 'Clue (optional)').fill('🗽');
  await page.getByRole('radio', {name: 'Typed answer'}).click();
  await getTextbox(page, 'Right answer').fill('New York');
  await getButton(page, 'Accept another answer').click();
  await getTextbox(page, 'Alternative 1').fill('NYC');
  await getButton(page, 'More time').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add to event').click();

  await expectRecordData(owner, 'activity').toEqual([
    {
      template: 'custom',
      title: 'Office lore',
      questionCount: 2,
      timeLimitSec: null,
    },
  ]);
  await expectRecordData(owner, 'question_set').toMatchObject([
    {
      hasAuthorSeenAnswers: true,
      questions: [
        {
          choices: ['Tom', 'Leo'],
          answer: 'Leo',
          media: {kind: 'photo'},
          timeLimitSec: 20,
        },
        {
          clue: '🗽',
          answerType: 'text',
          answer: 'New York',
          alternatives: ['NYC'],
          timeLimitSec: 25,
        },
      ],
    },
  ]);
});

test('an incomplete question is explained and its text is kept', async ({
  scene: {page},
}) => {
  await openBuilder(page, EVENT_TITLE);
  await page.getByRole('button', {name: 'Make your own'}).click();
  await getButton(page, 'Write a question').click();
  await getTextbox(page, 'Question').fill('Who ate the last biscuit?');

  await getButton(page, 'Done').click();
  await expect(page.getByRole('alert').first()).toHaveText(
    'Give at least two choices.',
  );
  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Keep editing');

  await expect(getTextbox(page, 'Question')).toHaveValue(
    'Who ate the last biscuit?',
  );
});

test('the author moves, swaps and deletes saved questions', async ({
  scene: {owner, event, page},
}) => {
  const questionSet = await commitRound(owner, {
    eventId: event.id,
    template: 'trivia',
  });
  const [first, second, third, , ...remaining] = questionSet.data.questions;
  await openEvent(page, EVENT_TITLE);
  await openActivity(page, 'Round of trivia');
  await openActivityEditor(page);

  await selectQuestionAction(page, 1, 'Move down');
  await selectQuestionAction(page, 3, 'Swap for another');
  await selectQuestionAction(page, 4, 'Delete');
  await getButton(page, 'Save changes').click();

  await expectRecordData(owner, 'question_set').toEqual([
    {
      hasAuthorSeenAnswers: false,
      questions: [
        second,
        first,
        expect.not.objectContaining({sourceId: third.sourceId}),
        ...remaining,
      ],
    },
  ]);
});

test('a question is dragged to a new position', async ({scene: {page}}) => {
  await openBuilder(page, EVENT_TITLE);
  await chooseTemplate(page, 'Guess the Flag');
  const getPicture = index => getQuestionRows(page).nth(index).locator('img');
  const draggedRow = getQuestionRows(page).nth(6);
  await getQuestionRows(page).last().scrollIntoViewIfNeeded();
  await draggedRow.hover();
  const pictureUrl = await getPicture(6).getAttribute('src');
  const {x, y, width, height} = await draggedRow.boundingBox();
  const distance = (await getQuestionRows(page).nth(7).boundingBox()).y - y;

  await page.mouse.down();
  await expect(draggedRow.locator('..')).toHaveCSS('opacity', '0.75');
  await page.mouse.move(x + width / 2, y + height / 2 + distance, {steps: 20});
  await page.mouse.up();

  await expect(getPicture(7)).toHaveAttribute('src', pictureUrl);
});

test('showing the answers is recorded without saving', async ({
  scene: {owner, event, page},
}) => {
  const questionSet = await commitRound(owner, {
    eventId: event.id,
    template: 'logo',
  });
  await openEvent(page, EVENT_TITLE);
  await openActivity(page, 'Round of logo');
  await openActivityEditor(page);

  await getButton(page, 'Show answers').click();
  await confirmDialog(page, 'Show answers');

  await expect(getQuestionRows(page)).toContainText(
    questionSet.data.questions.map(({answer}) => answer),
  );
  await expectRecordData(owner, 'question_set').toMatchObject([
    {hasAuthorSeenAnswers: true},
  ]);
});

test('drawing new questions keeps an edited one', async ({scene: {page}}) => {
  await openBuilder(page, EVENT_TITLE);
  await chooseTemplate(page, 'Guess the Movie');
  await selectQuestionAction(page, 1, 'Edit');
  await confirmDialog(page, 'Show answers');
  await getTextbox(page, 'Question').fill('Which film made Tom cry?');
  await getButton(page, 'Done').click();
  const secondRowText = await getQuestionRows(page).nth(1).textContent();

  await getButton(page, 'New questions').click();

  await expect(getQuestionRows(page).nth(1)).not.toHaveText(secondRowText);
  await expect(getQuestionRows(page).first()).toContainText(
    'Which film made Tom cry?',
  );
});

test('a baby photo is submitted, replaced and removed', async ({
  scene: {member, event, page},
}) => {
  await commitRound(member, {eventId: event.id, template: 'baby_photo'});
  const listVersions = () =>
    member.org.records
      .listRecords('photo_submission')
      .map(record => record.version);
  await openEvent(page, EVENT_TITLE);
  await openActivity(page, 'Round of baby_photo');

  await choosePhoto(page, 'Add your photo', 'outdoors-puffin.jpg');
  await expect(page.getByText('Sent in')).toBeVisible();
  await choosePhoto(page, 'Replace photo', 'pets-two-dogs.jpg');
  await expect.poll(listVersions).toEqual([2]);
  await getButton(page, 'Remove').click();
  await confirmDialog(page, 'Remove');

  await expect.poll(listVersions).toEqual([]);
});

test('the upgrade prompt replaces the button when a colleague adds the fifth activity', async ({
  scene: {member, event, page},
}) => {
  await commitActivities(member, event, ['One', 'Two', 'Three', 'Four']);
  await openBuilder(page, EVENT_TITLE);
  await chooseTemplate(page, 'Emoji Puzzle');
  await getButton(page, 'Add to event').waitFor();

  await commitActivities(member, event, ['Five']);

  await expect(getButton(page, 'Upgrade to Pro')).toBeVisible();
  await expect(getButton(page, 'Add to event')).toBeHidden();
});

test('the editor gives way to a notice when the event is deleted', async ({
  scene: {owner, event, page},
}) => {
  await openBuilder(page, EVENT_TITLE);
  await chooseTemplate(page, 'Emoji Puzzle');
  await getButton(page, 'Add to event').waitFor();

  await owner.org.records.deleteRecord(event.id);

  await expect(getButton(page, 'Add to event')).toBeHidden();
  await getButton(page, 'Go back').click();
  await expect(getButton(page, 'See all events')).toBeVisible();
});

test('an admin can delete another member’s activity but not edit it', async ({
  scene: {member, event, page},
}) => {
  await commitRound(member, {eventId: event.id, template: 'song'});
  await openEvent(page, EVENT_TITLE);
  await openActivity(page, 'Round of song');
  await page.getByText('Added by Tom Whitlock').waitFor();
  await expect(page.getByText('Edit activity')).toBeHidden();

  await getButton(page, 'Delete activity').click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No activities yet')).toBeVisible();
  await expectRecordData(member, 'question_set').toEqual([]);
});
