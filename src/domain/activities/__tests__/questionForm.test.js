import {buildQuestionForm, parseQuestionForm} from '../questionForm';
import {generateRound} from '../questionPacks';

const buildForm = fields => ({
  ...buildQuestionForm({id: 'question-1', timeLimitSec: 20}),
  prompt: 'Who waters the plants?',
  choices: ['Ada', '', ' Ben ', ''],
  correctIndex: 2,
  ...fields,
});

describe('parseQuestionForm', () => {
  it.each(['flag', 'emoji'])(
    'returns an untouched %s question as it was',
    template => {
      const [question] = generateRound({template});

      expect(
        parseQuestionForm(buildQuestionForm(question)).question,
      ).toMatchObject(question);
    },
  );

  it('drops blank choices and trims the others', () => {
    expect(parseQuestionForm(buildForm()).question).toMatchObject({
      choices: ['Ada', 'Ben'],
      answer: 'Ben',
    });
  });

  it('collapses pasted line breaks in the prompt and the clue', () => {
    const form = buildForm({prompt: 'Who\n\n\nwaters?\n', clue: 'Not\t\nAda'});

    expect(parseQuestionForm(form).question).toMatchObject({
      prompt: 'Who waters?',
      clue: 'Not Ada',
    });
  });

  it('turns the correct choice into the typed answer', () => {
    const {question} = parseQuestionForm(
      buildForm({answerType: 'text', alternatives: ['Benjamin', ' ']}),
    );

    expect(question).toMatchObject({answer: 'Ben', alternatives: ['Benjamin']});
    expect(question).not.toHaveProperty('choices');
  });

  it.each([
    [{prompt: '  '}, {prompt: 'promptRequired'}],
    [{correctIndex: null}, {answer: 'noCorrectChoice'}],
    [{correctIndex: 1}, {answer: 'noCorrectChoice'}],
    [{choices: ['', '', 'Ben', '']}, {choices: 'tooFewChoices'}],
    [{choices: ['Ben', '', 'Ben ', '']}, {choices: 'duplicateChoices'}],
    [{answerType: 'text', correctIndex: 1}, {answer: 'answerRequired'}],
  ])('rejects %j with %j', (fields, expectedErrorCodes) => {
    expect(parseQuestionForm(buildForm(fields))).toEqual({
      errorCodes: expectedErrorCodes,
    });
  });

  it('takes the first choice as the typed answer when none was marked correct', () => {
    const {question} = parseQuestionForm(
      buildForm({answerType: 'text', correctIndex: null}),
    );

    expect(question.answer).toBe('Ada');
  });
});
