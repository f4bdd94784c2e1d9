import {
  getCurrentQuestion,
  includesEveryPlayer,
  lockQuestion,
  openQuestion,
  revealAnswer,
} from './hostState';
import {
  INTRO_DURATION_MS,
  LOCK_DELAY_MS,
  MEDIA_TIMEOUT_MS,
  RESEND_TIMEOUT_MS,
} from './timing';

const isIntroOver = (state, {elapsedMs, readyUserIds}) =>
  elapsedMs >= MEDIA_TIMEOUT_MS ||
  (elapsedMs >= INTRO_DURATION_MS &&
    (!getCurrentQuestion(state).media ||
      includesEveryPlayer(state, readyUserIds)));

const isQuestionOver = (state, {nowMs, deadlineMs, answersByUserId}) =>
  nowMs >= deadlineMs + LOCK_DELAY_MS ||
  includesEveryPlayer(state, answersByUserId);

const hasAllAnswers = (state, {elapsedMs, answersByUserId, answerCount}) =>
  answersByUserId.size >= answerCount || elapsedMs >= RESEND_TIMEOUT_MS;

const RULES_BY_PHASE = {
  intro: {isDue: isIntroOver, transition: openQuestion},
  question: {isDue: isQuestionOver, transition: lockQuestion},
  locked: {isDue: hasAllAnswers, transition: revealAnswer},
};

/**
 * Applies the transition that needs no action from the host, if one is due. `progress` is
 * `{nowMs, elapsedMs, deadlineMs, answerCount, answersByUserId, readyUserIds}`, where `elapsedMs` is the time
 * since the phase was published and `answerCount` is the number of answers that the server accepted.
 */
export const advanceIfDue = (state, progress) => {
  const rule = RULES_BY_PHASE[state.phase];
  return rule?.isDue(state, progress)
    ? rule.transition(state, progress)
    : state;
};
