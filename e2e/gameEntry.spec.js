import {
  answerQuestion,
  commitActivity,
  getHostSession,
  joinRunningGame,
} from '../test/support/games';
import {openActivity} from './support/activityFlows';
import {openEvent} from './support/eventFlows';
import {test, expect} from './support/fixtures';
import {getButton} from './support/flows';
import {chooseSheetAction, getHeading, hostActivity} from './support/gameFlows';

test('an activity offers Play instead of Host while its game runs', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya, tom] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const activity = await commitActivity(maya);
  const page = await openAs(tom.account);
  await openEvent(page, 'Quiz night');
  await getButton(page, 'Host Trivia Quiz').waitFor();

  await maya.org.games.hostGame(activity.id);
  await expect(page.getByRole('listitem')).toContainText('Maya is hosting');
  await expect(getButton(page, 'Play Trivia Quiz now')).toHaveText('Play');
  await getButton(page, 'Play Trivia Quiz now').click();
  await expect(page.getByText('You’re playing for Owls')).toBeVisible();

  getHostSession(maya).endGame();
  await getButton(page, 'Done').dblclick();
  await expect(getButton(page, 'Host Trivia Quiz')).toBeVisible();
});

test('a host who stepped out returns from the activity', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya] = await createOrgPhones('Maya Okafor');
  await commitActivity(maya);
  const page = await openAs(maya.account);
  await openEvent(page, 'Quiz night');
  await hostActivity(page);
  await getButton(page, 'Close').click();
  await chooseSheetAction(page, 'Step out');

  await expect(getButton(page, 'Return to Trivia Quiz')).toBeVisible();
  await openActivity(page, 'Trivia Quiz');
  await getButton(page, 'Return to your game').click();

  await expect(getButton(page, 'Start game')).toBeVisible();
});

test('a member who joins during a reveal is not told that their time is up', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya, tom, priya] = await createOrgPhones(
    'Maya Okafor',
    'Tom Whitlock',
    'Priya Nair',
  );
  await maya.org.games.hostGame((await commitActivity(maya)).id);
  await joinRunningGame(tom);
  getHostSession(maya).startGame();
  await Promise.all([maya, tom].map(phone => answerQuestion(phone, 'Perth')));
  const page = await openAs(priya.account);

  await getButton(page, 'Join').click();

  await expect(getHeading(page, 'You’re in!')).toBeVisible();
});

test('hosting Whose Baby Photo without photos leads to adding one', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya] = await createOrgPhones('Maya Okafor');
  await commitActivity(maya, {
    template: 'baby_photo',
    title: 'Babies',
    questions: [],
    questionCount: 12,
  });
  const page = await openAs(maya.account);
  await openEvent(page, 'Quiz night');

  await getButton(page, 'Host Babies').click();
  await getButton(page, 'Add your photo').click();

  await expect(page.getByText('Show us little you')).toBeVisible();
});
