import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createFakeRecoveryKeyBackup} from '../dev/recoveryKeyBackup.fake';
import {INTRO_DURATION_MS} from '../src/domain/games/timing';
import {generateRound} from '../src/domain/activities/questionPacks';
import {
  buildQuestion,
  buildTypedQuestion,
  commitActivity,
  getHostSession,
  joinRunningGame,
} from '../test/support/games';
import {assembleOrg} from '../test/support/orgActions';
import {buildAccount, startPhone} from '../test/support/phone';
import {openEvent} from './support/eventFlows';
import {ORG_NAME, test as baseTest, expect} from './support/fixtures';
import {confirmDialog, getButton, openTab} from './support/flows';
import {
  chooseSheetAction,
  dragPlayer,
  getChoice,
  getHeading,
  getTeamCard,
  hostActivity,
  joinGame,
} from './support/gameFlows';

const PLAYER_CLOCK_ERROR_MS = 30_000;

const test = baseTest.extend({
  /** A separate backend with an organisation of two `phones`. `setServerTime(timeMs)` fixes its clock. */
  fixedClockBackend: async ({}, provide) => {
    const child = fork(require.resolve('./support/fixedClockBackend.mjs'), {
      execArgv: [],
    });
    const [urls] = await once(child, 'message');
    const phones = await Promise.all(
      ['Maya Okafor', 'Tom Whitlock'].map(name =>
        startPhone({
          apiUrl: urls.apiUrl,
          account: buildAccount(name),
          adapterOverrides: {
            recoveryKeyBackup: createFakeRecoveryKeyBackup(urls.googleUrl),
          },
        }),
      ),
    );
    await assembleOrg(phones, ORG_NAME);
    const setServerTime = timeMs => {
      child.send(timeMs);
      return once(child, 'message');
    };
    await provide({urls, phones, setServerTime});
    await Promise.all(phones.map(phone => phone.dispose()));
    child.disconnect();
    await once(child, 'exit');
  },
});

test('acceptance 8: a correct answer with 15 of 20 seconds left adds 175 points, on a phone whose clock is 30 s fast', async ({
  fixedClockBackend,
  openAs,
}) => {
  const {urls, phones, setServerTime} = fixedClockBackend;
  await commitActivity(phones[0]);
  const host = await openAs(phones[0].account, ORG_NAME, urls);
  const player = await openAs(phones[1].account, ORG_NAME, urls);
  await openEvent(host, 'Quiz night');
  await hostActivity(host);
  const startMs = Date.now();
  const setElapsedTime = async elapsedMs => {
    await setServerTime(startMs + elapsedMs);
    await player.clock.setFixedTime(
      startMs + elapsedMs + PLAYER_CLOCK_ERROR_MS,
    );
    await host.clock.setFixedTime(startMs + elapsedMs);
  };
  await joinGame(player);
  await setElapsedTime(0);
  // A reconnect makes the phone sample the server's clock now instead of at its next heartbeat.
  await player.context().setOffline(true);
  await expect(player.getByText('Reconnecting…')).toBeVisible();
  await player.context().setOffline(false);
  await getButton(host, 'Start game').click();
  await expect(player.getByText('Get ready…')).toBeVisible();
  await setElapsedTime(INTRO_DURATION_MS);
  await expect(player.getByRole('timer')).toHaveText('20');

  await setElapsedTime(INTRO_DURATION_MS + 5000);
  await expect(player.getByRole('timer')).toHaveText('15');
  await getChoice(player, 'Canberra').click();
  await getChoice(host, 'Sydney').click();

  await expect(player.getByRole('alert')).toContainText('+175');
  await expect(
    host.getByRole('listitem', {name: '1. Owls, 175 points'}),
  ).toBeVisible();
  await expect(
    host.getByRole('listitem', {name: '2. Foxes, 0 points'}),
  ).toBeVisible();
});

test('three members play to the podium, and the result reaches the feed and the season table', async ({
  createOrgPhones,
  openAs,
}) => {
  test.slow();
  const phones = await createOrgPhones(
    'Maya Okafor',
    'Tom Whitlock',
    'Priya Nair',
  );
  await commitActivity(phones[0], {
    questions: [
      buildQuestion({timeLimitSec: 60}),
      buildTypedQuestion({
        prompt: '“Dinner” in French?',
        answer: 'Le Dîner',
        timeLimitSec: 60,
      }),
    ],
  });
  const [maya, tom, priya] = await Promise.all(
    phones.map(phone => openAs(phone.account)),
  );
  await openEvent(tom, 'Quiz night');
  await hostActivity(tom);
  await joinGame(priya);
  await joinGame(maya);
  await expect(tom.getByText('Teams are uneven')).toBeVisible();
  await getButton(tom, 'Add a team').click();
  await getButton(tom, 'Start game').click();

  await getChoice(priya, 'Canberra').click();
  await expect(maya.getByText('1 of 3')).toBeVisible();
  await getChoice(maya, 'Perth').click();
  await getChoice(tom, 'Canberra').click();
  await expect(getHeading(maya, 'Not quite')).toBeVisible();
  await getButton(tom, 'Next question').click();
  for (const [page, text] of [
    [priya, ' le diner '],
    [maya, 'souper'],
    [tom, 'déjeuner'],
  ]) {
    await page.getByLabel('Your answer').fill(text);
    await getButton(page, 'Send').click();
  }
  await expect(priya.getByText('2 in a row')).toBeVisible();
  await getButton(tom, 'Show the podium').click();

  for (const page of [maya, tom, priya]) {
    await expect(getHeading(page, 'Owls win!')).toBeVisible();
  }
  await getButton(priya, 'Share to feed').click();
  await confirmDialog(priya, 'Post');
  await getButton(maya, 'Close').click();
  await expect(maya.getByText('🥇 Owls').first()).toBeVisible();
  await openTab(maya, 'Events');
  await expect(maya.getByText('3 pts')).toBeVisible();
  await getButton(tom, 'Play again').click();
  await getButton(priya, 'Join rematch').click();
  await expect(priya.getByText('You’re playing for Owls')).toBeVisible();
});

test('the host moves a player by dragging or tapping', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya, tom] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await commitActivity(maya);
  const page = await openAs(maya.account);
  await openEvent(page, 'Quiz night');
  await hostActivity(page);
  await joinRunningGame(tom);

  await dragPlayer(page, 'Tom Whitlock', 'Foxes');
  await page.mouse.up();
  await expect(getTeamCard(page, 'Foxes')).toContainText('Tom');
  await expect(getButton(page, 'Start game')).toBeDisabled();

  await getButton(page, 'Move Tom Whitlock').click();
  await chooseSheetAction(page, 'Owls', 'radio');
  await expect(getTeamCard(page, 'Owls')).toContainText('Tom');
});

test('a song plays when its question opens, and the host can skip it', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya, tom] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const questions = generateRound({
    template: 'song',
    questionCount: 2,
    timeLimitSec: 60,
  });
  await commitActivity(maya, {
    template: 'song',
    title: 'Guess the Song',
    questions,
  });
  const page = await openAs(maya.account);
  await openEvent(page, 'Quiz night');
  await hostActivity(page, 'Guess the Song');
  await joinRunningGame(tom);

  await getButton(page, 'Start game').click();
  await expect(getButton(page, 'Stop the tune')).toBeVisible();

  await getButton(page, 'Skip ahead').click();
  await chooseSheetAction(page, 'Skip this question');
  await expect(page.getByText('Question 2 of 2')).toBeVisible();
});

test('an admin ends a game whose host is away', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya, tom] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await tom.org.games.hostGame((await commitActivity(tom)).id);
  const page = await openAs(maya.account);
  await joinGame(page);
  getHostSession(tom).startGame();
  await page.getByText('Question 1 of 1').waitFor();

  tom.setOnline(false);
  await expect(page.getByText('The host is away')).toBeVisible();
  await getButton(page, 'End game').click();
  await confirmDialog(page, 'End game');

  await expect(getHeading(page, 'This game has ended')).toBeVisible();
});

test('a member cannot answer while the organisation is paused', async ({
  createOrgPhones,
  openAs,
}) => {
  const [maya, tom] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const activity = await commitActivity(maya, {
    questions: [buildQuestion({timeLimitSec: 60})],
  });
  await maya.org.games.hostGame(activity.id);
  const page = await openAs(tom.account);
  await joinGame(page);
  getHostSession(maya).startGame();
  await expect(getChoice(page, 'Canberra')).toBeEnabled();

  await maya.org.admin.updateSettings({isPaused: true});

  await expect(getChoice(page, 'Canberra')).toBeDisabled();
});
