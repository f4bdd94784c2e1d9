import {buildQuestion} from '../../../../test/support/games';
import {buildLobbyState, getUserId} from '../../../../test/support/hostStates';
import {advanceIfDue} from '../autoAdvance';
import {lockQuestion, openQuestion, startGame} from '../hostState';
import {
  INTRO_DURATION_MS,
  MEDIA_TIMEOUT_MS,
  RESEND_TIMEOUT_MS,
} from '../timing';

describe('advanceIfDue', () => {
  it.each([
    [INTRO_DURATION_MS - 1, [0, 1], 'intro'],
    [INTRO_DURATION_MS, [0], 'intro'],
    [INTRO_DURATION_MS, [0, 1], 'question'],
    [MEDIA_TIMEOUT_MS, [0], 'question'],
  ])(
    'after %i ms of a photo intro with players %j ready gives phase %s',
    (elapsedMs, readyIndexes, expectedPhase) => {
      const state = startGame(
        buildLobbyState(2, {
          questions: [buildQuestion({media: {kind: 'photo'}})],
        }),
      );

      expect(
        advanceIfDue(state, {
          elapsedMs,
          readyUserIds: new Set(readyIndexes.map(getUserId)),
        }).phase,
      ).toBe(expectedPhase);
    },
  );

  it.each([
    [0, 'locked'],
    [RESEND_TIMEOUT_MS, 'reveal'],
  ])(
    'after %i ms without an accepted answer gives phase %s',
    (elapsedMs, expectedPhase) => {
      const state = lockQuestion(openQuestion(startGame(buildLobbyState(2))));

      expect(
        advanceIfDue(state, {
          elapsedMs,
          answerCount: 1,
          answersByUserId: new Map(),
        }).phase,
      ).toBe(expectedPhase);
    },
  );
});
