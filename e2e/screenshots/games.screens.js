import {generateRound} from '../../src/domain/activities/questionPacks';
import {
  answerQuestion,
  buildQuestion,
  buildTypedQuestion,
  commitActivity,
  getHostSession,
  joinRunningGame,
} from '../../test/support/games';
import {commitRecord} from '../../test/support/orgActions';
import {PHOTO_ASSET} from '../../test/support/posts';
import {commitTeam} from '../../test/support/work';
import {openEvent} from '../support/eventFlows';
import {test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  confirmDialog,
  getButton,
  getDemoAccount,
} from '../support/flows';
import {
  chooseSheetAction,
  dragPlayer,
  getChoice,
  getHeading,
  hostActivity,
  joinGame,
} from '../support/gameFlows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

const LONG_QUESTION = buildQuestion({
  prompt:
    'Which of these did the studio really order for the 2026 winter party, before anybody checked the budget? 🎉',
  choices: [
    'A life-size ice sculpture of the office dog',
    'مئتا قطعة من البقلاوة',
    'Donaudampfschifffahrtskapitän',
    '🌮🌮🌮',
  ],
  answer: 'A life-size ice sculpture of the office dog',
  timeLimitSec: 60,
});

const TEAM_NAME_BY_PLAYER = {
  'Tom Whitlock': 'Track',
  'Priya Nair': 'Saturday morning beginners and returners',
  'Maximiliana Featherstonehaugh': 'Juniors',
  'ليلى حداد': 'فريق الفجر',
  'Leo Chen': 'Marathon',
  'Hana Sato': 'Coaches 📣',
  'Owen Price': 'Fell runners',
  'Niamh Doyle': 'Engineering',
};

const captureState = async (page, locator, name) => {
  await locator.waitFor();
  await captureScreen(page, `games/${name}`);
};

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('hosting', async ({createOrgPhones, openAs}) => {
  test.slow();
  const [maya, ...others] = await createOrgPhones(
    'Maya Okafor',
    'Tom Whitlock',
    'Priya Nair',
    'Maximiliana Featherstonehaugh',
    'ليلى حداد',
    'Leo Chen',
    'Hana Sato',
  );
  const questions = generateRound({
    template: 'flag',
    questionCount: 10,
    timeLimitSec: 60,
  });
  const activity = await commitActivity(maya, {
    template: 'flag',
    title: 'Guess the Flag',
    questions,
  });
  await commitActivity(maya, {
    eventId: activity.parentId,
    template: 'baby_photo',
    title: 'Whose Baby Photo',
    questions: [],
    questionCount: 12,
  });
  for (const name of ['Brand', 'Product']) {
    await commitRecord(maya, {type: 'team', data: {name}});
  }
  const page = await openAs(maya.account);
  await openEvent(page, 'Quiz night');
  await getButton(page, 'Host Whose Baby Photo').click();
  await captureState(page, getButton(page, 'Add your photo'), 'no-photos');
  await getButton(page, 'Close').click();
  await captureLoadStates(page, 'games/opening', /\/games$/, () =>
    getButton(page, 'Host Guess the Flag').click(),
  );
  await getButton(page, 'Start game').waitFor();
  await captureScreen(page, 'games/lobby-empty');
  for (const phone of others) {
    await joinRunningGame(phone);
  }
  await getButton(page, 'Add a team').click();
  await getButton(page, 'Add a team').click();
  await captureScreen(page, 'games/lobby');
  await dragPlayer(page, 'Tom Whitlock', 'Whales');
  await page.screenshot({path: 'build/screenshots/games/lobby-drag.png'});
  await page.mouse.move(0, 0);
  await page.mouse.up();
  await getButton(page, 'Start game').click();

  for (const [questionIndex, {answer}] of questions.slice(0, 2).entries()) {
    await Promise.all(
      others.map((phone, index) =>
        answerQuestion(phone, index % 3 === questionIndex ? 'Wrong' : answer),
      ),
    );
    if (questionIndex > 0) {
      await captureScreen(page, 'games/question');
    }
    await getChoice(page, answer).click();
    if (questionIndex === 0) {
      await getButton(page, 'Next question').click();
    }
  }
  await captureState(page, getHeading(page, 'Spot on!'), 'reveal-correct');
  await getButton(page, 'Close').click();
  await captureState(page, page.getByRole('dialog'), 'host-leave');
  await chooseSheetAction(page, 'End game');
  await captureState(page, getButton(page, 'Play again'), 'podium');
  await getButton(page, 'Share to feed').click();
  await captureScreen(page, 'games/share');
  await confirmDialog(page, 'Cancel');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Full table').click();
  await maya.org.records.deleteRecord(activity.parentId);
  await captureState(page, getHeading(page, 'No medals yet'), 'season-empty');
});

test('playing', async ({createOrgPhones, openAs}) => {
  test.slow();
  const [maya, tom] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const activity = await commitActivity(maya, {
    template: 'custom',
    title: 'The big end-of-year quiz about absolutely everyone 🎄',
    questions: [LONG_QUESTION, buildQuestion()],
  });
  await maya.org.games.hostGame(activity.id);
  const page = await openAs(tom.account);
  await captureState(page, getButton(page, 'Join'), 'banner');
  await joinGame(page);
  await captureScreen(page, 'games/player-lobby');
  getHostSession(maya).startGame();
  await page.getByText('Get ready…').waitFor();
  maya.setOnline(false);
  await captureScreen(page, 'games/intro');
  await captureState(page, page.getByText('The host is away'), 'host-away');
  maya.setOnline(true);
  await captureState(page, page.getByRole('timer'), 'template-custom');
  await getChoice(page, '🌮🌮🌮').click();
  await captureScreen(page, 'games/locked-in');
  getHostSession(maya).lockQuestion();
  await captureState(page, getHeading(page, 'Not quite'), 'reveal-wrong');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'games/player-leave');
  await confirmDialog(page, 'Keep playing');
  getHostSession(maya).showNextQuestion();
  await answerQuestion(maya, 'Canberra');
  getHostSession(maya).lockQuestion();
  await getHeading(page, 'Time’s up').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'games/reveal-unanswered-offline');
  await page.context().setOffline(false);
  await maya.org.admin.updateSettings({isPaused: true});
  await captureState(page, page.getByText('the game is on hold'), 'paused');
  await maya.org.games.cancelGame(getHostSession(maya).gameId);
  await captureState(page, getButton(page, 'Done'), 'cancelled');
});

test('eight teams', async ({createOrgPhones, openAs}) => {
  test.slow();
  const [maya, ...players] = await createOrgPhones(
    'Maya Okafor',
    ...Object.keys(TEAM_NAME_BY_PLAYER),
  );
  for (const phone of players) {
    await commitTeam(maya, [phone], TEAM_NAME_BY_PLAYER[phone.account.name]);
  }
  const question = buildQuestion({
    prompt:
      'Where did the design team drink this on the last morning of the tour?',
    clue: 'It is a capital, and it is not the one you think',
    media: await maya.org.media.prepareMedia(PHOTO_ASSET),
    timeLimitSec: 60,
  });
  await commitActivity(maya, {
    questions: [question],
    hasAuthorSeenAnswers: true,
  });
  const [tom, ...others] = players;
  const host = await openAs(maya.account);
  const player = await openAs(tom.account);
  await openEvent(host, 'Quiz night');
  await hostActivity(host);
  await joinGame(player);
  await Promise.all(others.map(joinRunningGame));
  await getButton(host, 'Our teams').click();
  await captureScreen(host, 'games/eight-lobby');
  await getButton(host, 'Move Tom Whitlock').press('Enter');
  await captureScreen(host, 'games/eight-move');
  await chooseSheetAction(host, TEAM_NAME_BY_PLAYER['Tom Whitlock'], 'radio');
  await getButton(host, 'Start game').click();
  await Promise.all(
    others.map((phone, index) =>
      answerQuestion(phone, index % 2 ? 'Sydney' : 'Canberra'),
    ),
  );
  await captureScreen(host, 'games/quizmaster-question');
  await getButton(host, 'Skip ahead').click();
  await captureScreen(host, 'games/skip');
  await chooseSheetAction(host, 'Show the answer now');
  await captureState(host, getHeading(host, 'The answer'), 'quizmaster-reveal');
  await captureScreen(player, 'games/eight-reveal');
  await getButton(host, 'Show the podium').click();
  await getButton(host, 'Play again').click();
  await captureState(player, getButton(player, 'Join rematch'), 'eight-podium');
});

test('watching and joining late', async ({createOrgPhones, openAs}) => {
  const [maya, tom, priya, leo] = await createOrgPhones(
    'Maya Okafor',
    'Tom Whitlock',
    'Priya Nair',
    'Leo Chen',
  );
  const activity = await commitActivity(maya, {
    questions: [buildTypedQuestion({timeLimitSec: 60})],
    hasAuthorSeenAnswers: true,
  });
  await tom.org.games.hostGame(activity.id);
  await joinRunningGame(priya);
  const spectator = await openAs(maya.account);
  await getButton(spectator, 'Join').click();
  await captureState(
    spectator,
    spectator.getByText('You’re watching'),
    'spectator-lobby',
  );
  getHostSession(tom).startGame();
  await captureState(
    spectator,
    spectator.getByRole('timer'),
    'spectator-question',
  );
  await answerQuestion(tom, 'Canberra');
  await answerQuestion(priya, 'Sydney');
  const latecomer = await openAs(leo.account);
  await joinGame(latecomer);
  await captureScreen(latecomer, 'games/reveal-joined');
  getHostSession(tom).showNextQuestion();
  await captureState(
    latecomer,
    getButton(latecomer, 'Play again'),
    'podium-two',
  );
  await getButton(spectator, 'Close').click();
  await openEvent(spectator, 'Quiz night');
  await getButton(spectator, /won Trivia Quiz/).click();
  await getButton(spectator, /^Delete/).click();
  await captureScreen(spectator, 'games/result-delete-dialog');
  await confirmDialog(spectator, 'Cancel');
  const [result] = tom.org.records.listRecords('game_result');
  await tom.org.records.deleteRecord(result.id);
  await captureState(
    spectator,
    getHeading(spectator, /deleted/),
    'result-deleted',
  );
});

test('a host on a second phone', async ({createOrgPhones, openAs}) => {
  const [maya] = await createOrgPhones('Maya Okafor');
  await maya.org.games.hostGame((await commitActivity(maya)).id);
  const page = await openAs(maya.account);
  await getButton(page, 'Return').click();
  await captureState(
    page,
    page.getByText('on another phone'),
    'host-elsewhere',
  );
});

test('results', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openEvent(page, 'Studio retreat');
  const resultRow = page.getByRole('button', {
    name: 'Foxes won Guess the Flag',
  });
  await resultRow.click();
  await captureScreen(page, 'games/result');
  await getHeading(page, 'Who played').evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, 'games/result-players');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Full table').evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, 'games/season-summary');
  await getButton(page, 'Full table').click();
  await captureScreen(page, 'games/season');
});
