import {describe, expect, it} from 'vitest';
import {LOCK_DELAY_MS} from '../../src/domain/games/timing';
import {generateRound} from '../../src/domain/activities/questionPacks';
import {decryptEnvelope} from '../../src/services/crypto/envelope';
import {
  advanceClock,
  finishIntro,
  getPlayerInPhase,
  setUpGames,
} from '../support/gameFixture';
import {
  answerQuestion,
  buildQuestion,
  buildTypedQuestion,
  getHostSession,
  waitForPhase,
  waitForState,
  waitForView,
} from '../support/games';

const {createLobby, createOpenQuestion} = setUpGames();

/** Decrypts without the schema, which would strip unexpected fields. */
const decryptStateFrame = async ({org}, {game, keyId, envelope}) => ({
  game,
  view: await decryptEnvelope(
    (await org.keyring.getKey(keyId)).aesKey,
    org.orgId,
    {
      id: game.id,
      type: `game.state.${game.phase}`,
      parentId: game.questionIndex,
      authorId: game.hostId,
      envelope,
    },
  ),
});

const playToResult = async ({host, tom, priya}, answer) => {
  await answerQuestion(tom, answer);
  await answerQuestion(priya, 'Sydney');
  await waitForPhase(host, 'reveal');
  const {resultId} = getHostSession(host).store.getState();
  getHostSession(host).showNextQuestion();
  await waitForPhase(tom, 'finished');
  return host.org.records.waitUntilSynced(resultId);
};

describe('a live game', () => {
  it('sends a player no frame with the answer before the reveal', async () => {
    const question = buildTypedQuestion({
      id: 'SECRET-id',
      sourceId: 'SECRET-source',
      answer: 'SECRET answer',
      alternatives: ['SECRET alternative'],
    });
    const {host, tom, priya} = await createLobby({
      questions: [question, buildTypedQuestion({answer: 'SECRET next'})],
    });
    const stateFrames = [];
    const answerFrames = [];
    tom.client.realtime.subscribe('game.state', frame =>
      stateFrames.push(frame),
    );
    tom.client.realtime.subscribe('game.answer', frame =>
      answerFrames.push(frame),
    );

    getHostSession(host).addTeam();
    await waitForView(tom, ({view}) => view.teams.length === 3);
    getHostSession(host).startGame();
    await finishIntro(tom);
    await answerQuestion(priya, question.answer);
    await answerQuestion(tom, 'A guess');
    await waitForPhase(tom, 'reveal');

    const plaintexts = await Promise.all(
      stateFrames.map(frame => decryptStateFrame(tom, frame)),
    );
    const findings = plaintexts.map(
      frame =>
        `${frame.game.phase}: ${JSON.stringify(frame).match(/SECRET[^"]*/g) ?? 'none'}`,
    );
    expect([...new Set(findings)]).toEqual([
      'lobby: none',
      'intro: none',
      'question: none',
      'locked: none',
      'reveal: SECRET answer',
    ]);
    expect(answerFrames).toEqual([]);
  });

  it('counts and scores three submissions by one of three players once', async () => {
    const {host, tom, priya} = await createOpenQuestion({
      hasAuthorSeenAnswers: false,
    });

    await Promise.all([1, 2, 3].map(() => answerQuestion(tom, 'Canberra')));

    expect(
      await waitForView(priya, ({view}) => view.answerCount > 0),
    ).toMatchObject({
      game: {phase: 'question'},
      view: {answerCount: 1, playerCount: 3},
    });
    getHostSession(host).lockQuestion();
    expect(await getPlayerInPhase(tom, 'reveal')).toMatchObject({score: 200});
  });

  it('reveals at the deadline without the missing answers', async () => {
    const {tom} = await createOpenQuestion();

    advanceClock(20_000 + LOCK_DELAY_MS);

    expect(await getPlayerInPhase(tom, 'reveal')).toMatchObject({
      points: null,
      score: 0,
    });
  });

  it('tells the players how many picked each choice, only at the reveal', async () => {
    const {tom, priya} = await createOpenQuestion();
    await answerQuestion(tom, 'Canberra');
    const openState = await waitForView(
      priya,
      ({view}) => view.answerCount > 0,
    );

    await answerQuestion(priya, 'Perth');

    expect(openState.view.choiceCounts).toBeUndefined();
    expect((await waitForPhase(priya, 'reveal')).view.choiceCounts).toEqual([
      0, 1, 0, 1,
    ]);
  });

  it('saves a result that every member can read', async () => {
    const fixture = await createOpenQuestion({
      questions: [buildQuestion({sourceId: 'trivia-001'})],
    });
    const {tom, priya} = fixture;

    const {id} = await playToResult(fixture, 'Canberra');

    await priya.org.records.loadAllPages({type: 'game_result'});
    expect(priya.org.records.getRecord(id).data).toMatchObject({
      sourceIds: ['trivia-001'],
      teams: [
        {id: 'fox', score: 200, memberIds: [tom.userId]},
        {id: 'owl', score: 0, memberIds: [priya.userId]},
      ],
    });
  });

  it('keeps the teams and draws new pack questions for a rematch', async () => {
    const questions = generateRound({template: 'trivia', questionCount: 1});
    const fixture = await createOpenQuestion({questions});
    const {host, priya, activity} = fixture;
    const result = await playToResult(fixture, questions[0].answer);

    await priya.org.records.loadAllPages({type: 'game_result'});
    await priya.org.games.hostGame(activity.id, {previousResult: result.data});

    const state = await waitForState(
      getHostSession(priya).store,
      ({players}) => players.length > 0,
    );
    expect(state.players).toMatchObject([
      {userId: priya.userId, teamId: 'owl'},
    ]);
    expect(state.questions[0].sourceId).not.toBe(questions[0].sourceId);
    expect(getHostSession(host)).toBeNull();
  });

  it('repeats an edited pack question in a rematch', async () => {
    const [packQuestion] = generateRound({
      template: 'trivia',
      questionCount: 1,
    });
    const question = {...packQuestion, prompt: 'Which did Maya pick?'};
    const fixture = await createOpenQuestion({questions: [question]});
    const {priya, activity} = fixture;
    const result = await playToResult(fixture, question.answer);

    await priya.org.games.hostGame(activity.id, {previousResult: result.data});

    expect(getHostSession(priya).store.getState().questions).toEqual([
      question,
    ]);
  });
});
