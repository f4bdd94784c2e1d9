import uniq from 'lodash/uniq';

/** The `activity` record's data for a draft. Whose Baby Photo has no questions yet, so it keeps its settings. */
export const summarizeDraft = ({
  template,
  title,
  questions,
  questionCount,
  timeLimitSec,
}) => {
  const timeLimits = uniq(questions.map(question => question.timeLimitSec));
  return {
    template,
    title,
    questionCount: template === 'baby_photo' ? questionCount : questions.length,
    timeLimitSec:
      timeLimits.length > 1 ? null : (timeLimits[0] ?? timeLimitSec),
  };
};

/** Replaces the question with the same id, or appends when there is none. */
export const putQuestion = (questions, question) =>
  questions.some(({id}) => id === question.id)
    ? questions.map(other => (other.id === question.id ? question : other))
    : [...questions, question];
