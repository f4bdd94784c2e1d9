import {MAX_CHOICE_COUNT, questionSchema} from '../records/activities';

const removeBlankTexts = texts => texts.filter(text => text.trim() !== '');

// Pasted line breaks would push the answers off a player's screen.
const collapseWhitespace = text => text.replace(/\s+/g, ' ');

export const replaceText = (texts, index, text) =>
  texts.map((other, otherIndex) => (otherIndex === index ? text : other));

/**
 * The editor's fields for a question, which needs only `id` and `timeLimitSec`. A typed answer is held as the
 * correct choice, so that switching the answer type loses nothing.
 */
export const buildQuestionForm = ({answer, choices = [answer], ...fields}) => ({
  prompt: '',
  clue: '',
  answerType: 'choice',
  alternatives: [],
  ...fields,
  choices: Array.from(
    {length: MAX_CHOICE_COUNT},
    (_, index) => choices[index] ?? '',
  ),
  correctIndex: answer ? choices.indexOf(answer) : null,
});

const getErrorCode = ({path}, answerType) => {
  if (path[0] === 'choices') {
    return path.length > 1 ? 'duplicateChoices' : 'tooFewChoices';
  }
  return path[0] === 'answer' && answerType === 'choice'
    ? 'noCorrectChoice'
    : `${path[0]}Required`;
};

/** Returns `{question, errorCodes}`. `errorCodes` is keyed by field, and `question` is undefined unless it is empty. */
export const parseQuestionForm = ({
  choices,
  correctIndex,
  alternatives,
  ...fields
}) => {
  const {data, error} = questionSchema.safeParse({
    ...fields,
    prompt: collapseWhitespace(fields.prompt),
    clue: collapseWhitespace(fields.clue),
    ...(fields.answerType === 'choice'
      ? {
          answer: choices[correctIndex] ?? '',
          choices: removeBlankTexts(choices),
        }
      : {
          answer: choices[correctIndex ?? 0],
          alternatives: removeBlankTexts(alternatives),
        }),
  });
  return {
    question: data,
    errorCodes: Object.fromEntries(
      (error?.issues ?? []).map(issue => [
        issue.path[0],
        getErrorCode(issue, fields.answerType),
      ]),
    ),
  };
};
