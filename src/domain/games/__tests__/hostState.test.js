import {
  buildQuestion,
  buildTypedQuestion,
} from '../../../../test/support/games';
import {buildLobbyState, getUserId} from '../../../../test/support/hostStates';
import {MAX_RECORD_BYTES} from '../../../constants/limits';
import {buildGameView} from '../gameView';
import {
  buildGameResult,
  endGame,
  lockQuestion,
  openQuestion,
  revealAnswer,
  showNextQuestion,
  skipQuestion,
  startGame,
} from '../hostState';
import {addTeam} from '../teamAssignment';

/** Player `index` answers `texts[index]` with 15 of 20 seconds left. */
const playQuestion = (introState, texts) =>
  revealAnswer(lockQuestion(openQuestion(introState)), {
    deadlineMs: 20_000,
    answersByUserId: new Map(
      texts.map((text, index) => [
        getUserId(index),
        {text, receivedAtMs: 5000},
      ]),
    ),
  });

describe('the host state', () => {
  it('gives two teams of 65 correct players 11,375 points each', () => {
    const state = playQuestion(
      startGame(buildLobbyState(130)),
      Array(130).fill('Canberra'),
    );

    expect(buildGameResult(state).teams.map(team => team.score)).toEqual([
      11_375, 11_375,
    ]);
  });

  it('distinguishes an accepted alternative, a wrong answer and no answer', () => {
    const questions = [
      buildTypedQuestion({answer: 'Netherlands', alternatives: ['Holland']}),
    ];

    const state = playQuestion(startGame(buildLobbyState(3, {questions})), [
      'holland',
      'Belgium',
    ]);

    expect(state.players.map(player => player.points)).toEqual([175, 0, null]);
  });

  it('forgives no typo in a choice', () => {
    const questions = [
      buildQuestion({
        choices: ['Stationary', 'Stationery'],
        answer: 'Stationery',
      }),
    ];

    const state = playQuestion(startGame(buildLobbyState(2, {questions})), [
      'Stationary',
    ]);

    expect(state.players[0].points).toBe(0);
  });

  it('resets a streak after a wrong answer', () => {
    const firstReveal = playQuestion(startGame(buildLobbyState(2)), [
      'Canberra',
      'Canberra',
    ]);

    const state = playQuestion(showNextQuestion(firstReveal), [
      'Canberra',
      'Perth',
    ]);

    expect(state.players.map(player => player.streak)).toEqual([2, 0]);
  });

  it('does not start with one occupied team', () => {
    expect(startGame(buildLobbyState(1)).phase).toBe('lobby');
  });

  it('drops empty teams at the start', () => {
    expect(startGame(addTeam(buildLobbyState(2))).teams).toHaveLength(2);
  });

  it('skips one question when the call is repeated', () => {
    const state = skipQuestion(
      skipQuestion(startGame(buildLobbyState(2)), 0),
      0,
    );

    expect(state).toMatchObject({
      phase: 'intro',
      questionIndex: 1,
      scoredQuestionCount: 0,
    });
  });

  it('ends with a podium only after a scored question', () => {
    const state = startGame(buildLobbyState(2));

    expect(endGame(state).phase).toBe('cancelled');
    expect(endGame(playQuestion(state, [])).phase).toBe('finished');
  });

  it('fits the view and the result of 2,000 players in one envelope each', () => {
    const state = playQuestion(
      startGame(buildLobbyState(2000)),
      Array(2000).fill('Canberra'),
    );

    expect(JSON.stringify(buildGameView(state, new Map())).length).toBeLessThan(
      MAX_RECORD_BYTES,
    );
    expect(JSON.stringify(buildGameResult(state)).length).toBeLessThan(
      MAX_RECORD_BYTES,
    );
  });
});
