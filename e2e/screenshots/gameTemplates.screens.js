import {generateRound} from '../../src/domain/activities/questionPacks';
import {
  answerQuestion,
  commitActivity,
  commitGameEvent,
  getHostSession,
  waitForState,
} from '../../test/support/games';
import {commitRecord} from '../../test/support/orgActions';
import {PHOTO_ASSET} from '../../test/support/posts';
import {test} from '../support/fixtures';
import {getButton} from '../support/flows';
import {getChoice, getHeading, joinGame} from '../support/gameFlows';
import {captureScreen} from './captureScreen';

test.use({contextOptions: {reducedMotion: 'reduce'}});

// An event holds five activities on the free plan.
for (const templates of [
  ['trivia', 'song', 'movie', 'artist'],
  ['logo', 'place', 'emoji', 'baby_photo'],
]) {
  test(`templates ${templates.join(', ')}`, async ({
    createOrgPhones,
    openAs,
  }) => {
    test.slow();
    const [maya, tom] = await createOrgPhones(
      'Maya Okafor',
      'Tom Whitlock',
      'Priya Nair',
    );
    const event = await commitGameEvent(maya);
    const page = await openAs(tom.account);
    for (const template of templates) {
      const isPhotoRound = template === 'baby_photo';
      const activity = await commitActivity(maya, {
        eventId: event.id,
        template,
        questionCount: 1,
        timeLimitSec: 60,
        questions: isPhotoRound
          ? []
          : generateRound({template, questionCount: 1, timeLimitSec: 60}),
      });
      if (isPhotoRound) {
        await commitRecord(maya, {
          type: 'photo_submission',
          parentId: activity.id,
          data: {
            media: await maya.org.media.prepareMedia(PHOTO_ASSET),
          },
        });
      }
      await maya.org.games.hostGame(activity.id);
      const [{answer, choices}] =
        getHostSession(maya).store.getState().questions;
      await joinGame(page);
      getHostSession(maya).startGame();
      await page.getByRole('timer').waitFor();
      await captureScreen(page, `games/template-${template}`);
      if (choices) {
        await getChoice(page, answer).click();
      } else {
        await page.getByLabel('Your answer').fill(answer);
        await page.keyboard.press('Enter');
      }
      await answerQuestion(maya, 'Wrong');
      await getHeading(page, 'Spot on!').waitFor();
      getHostSession(maya).showNextQuestion();
      await waitForState(
        maya.org.games.store,
        state => state.hostSession === null,
      );
      await getButton(page, 'Play again').waitFor();
      await getButton(page, 'Close').click();
    }
  });
}
