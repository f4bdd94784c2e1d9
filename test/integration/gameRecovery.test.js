import {describe, expect, it} from 'vitest';
import {
  advanceClock,
  finishIntro,
  getPlayerInPhase,
  setUpGames,
} from '../support/gameFixture';
import {
  answerQuestion,
  buildQuestion,
  getHostSession,
  getPlayerSession,
  joinRunningGame,
  waitForPhase,
  waitForState,
  waitForView,
} from '../support/games';

const {createOpenQuestion} = setUpGames();

const buildQuestions = length => Array.from({length}, () => buildQuestion());

const playQuestion = async ({host, tom, priya}) => {
  await answerQuestion(tom, 'Canberra');
  await answerQuestion(priya, 'Perth');
  await Promise.all(
    [host, tom, priya].map(phone => waitForPhase(phone, 'reveal')),
  );
};

const openNextQuestion = ({host, tom}) => {
  getHostSession(host).showNextQuestion();
  return finishIntro(tom);
};

/** What another phone of the same user sends when it closes the game. */
const sendLeaveFrame = phone =>
  phone.client.realtime.sendRequest('game.leave', {
    gameId: getPlayerSession(phone).gameId,
  });

describe('a player', () => {
  it('keeps their team and 175 points after a restart in question 2, and can answer', async () => {
    const fixture = await createOpenQuestion({questions: buildQuestions(2)});
    const {tom} = fixture;
    advanceClock(5000);
    await playQuestion(fixture);
    await openNextQuestion(fixture);

    await tom.restartApp();
    await joinRunningGame(tom);

    expect(await getPlayerInPhase(tom, 'question')).toMatchObject({
      team: {id: 'fox'},
      score: 175,
    });
    await playQuestion(fixture);
    expect(await getPlayerInPhase(tom, 'reveal')).toMatchObject({score: 375});
  });

  it('sends an answer given offline after reconnecting', async () => {
    const {tom, priya} = await createOpenQuestion();
    await answerQuestion(priya, 'Perth');
    tom.setOnline(false);
    await answerQuestion(tom, 'Canberra');

    advanceClock(10_000);
    tom.setOnline(true);

    expect(await getPlayerInPhase(tom, 'reveal')).toMatchObject({points: 150});
  });

  it('is not waited for after being removed from the organisation', async () => {
    const {host, tom, priya} = await createOpenQuestion();
    await answerQuestion(tom, 'Canberra');

    await host.org.admin.removeMember(priya.userId);

    expect(await getPlayerInPhase(tom, 'reveal')).toMatchObject({points: 200});
  });
});

describe('a host', () => {
  it('resumes at reveal 7 after a restart, and can go to question 8', async () => {
    const fixture = await createOpenQuestion({questions: buildQuestions(8)});
    const {host} = fixture;
    for (let questionIndex = 0; questionIndex < 6; questionIndex++) {
      await playQuestion(fixture);
      await openNextQuestion(fixture);
    }
    await playQuestion(fixture);

    await host.restartApp();
    await waitForState(
      host.client.connection.store,
      state => state.isConnected,
    );
    await host.org.games.hostGame(fixture.activity.id);

    expect(await waitForPhase(host, 'reveal')).toMatchObject({
      game: {questionIndex: 6},
      view: {teams: [{score: 1400}, {score: 0}]},
    });
    expect((await openNextQuestion(fixture)).game.questionIndex).toBe(7);
  });

  it('scores answers that arrived while it was offline at their original time', async () => {
    const {host, tom} = await createOpenQuestion();
    host.setOnline(false);
    advanceClock(5000);
    await answerQuestion(tom, 'Canberra');

    advanceClock(60_000);
    host.setOnline(true);

    expect(await getPlayerInPhase(tom, 'reveal')).toMatchObject({points: 175});
  });

  it('publishes an ending chosen offline after reconnecting', async () => {
    const fixture = await createOpenQuestion({questions: buildQuestions(2)});
    const {host, tom} = fixture;
    await playQuestion(fixture);
    host.setOnline(false);

    getHostSession(host).endGame();
    host.setOnline(true);

    const {view} = await waitForView(
      tom,
      ({game}) => game.phase === 'finished',
    );
    expect(view.topPlayer).toEqual({userId: tom.userId, score: 200});
  });

  it('stops hosting a game that was cancelled while it was offline', async () => {
    const {host, tom} = await createOpenQuestion();
    await host.org.admin.setRole(tom.userId, 'admin');
    host.setOnline(false);
    await tom.org.games.cancelGame(getPlayerSession(tom).gameId);

    host.setOnline(true);
    await waitForState(
      host.org.games.store,
      state => state.hostSession === null,
    );
    await host.restartApp();

    expect(getHostSession(host)).toBeNull();
  });
});

it.each([
  ['host', 'host'],
  ['player', 'priya'],
])(
  'a %s keeps receiving frames after leaving the game on another phone',
  async (_role, phoneName) => {
    const fixture = await createOpenQuestion({questions: buildQuestions(2)});
    const phone = fixture[phoneName];
    await playQuestion(fixture);

    await sendLeaveFrame(phone);
    await openNextQuestion(fixture);

    expect((await waitForPhase(phone, 'question')).game.questionIndex).toBe(1);
  },
);
