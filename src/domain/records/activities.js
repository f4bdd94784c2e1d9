import {z} from 'zod';
import {mediaItemSchema} from './media';

// Together, these limits keep a question set under MAX_RECORD_BYTES.
export const MAX_QUESTION_COUNT = 20;
export const MAX_PROMPT_LENGTH = 140;
export const MAX_CLUE_LENGTH = 160;
export const MAX_ANSWER_LENGTH = 60;
export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 4;
export const MAX_ALTERNATIVE_COUNT = 4;
export const MIN_TIME_LIMIT_SEC = 10;
export const MAX_TIME_LIMIT_SEC = 60;

const answerSchema = z.string().trim().min(1).max(MAX_ANSWER_LENGTH);

const checkChoices = ({answerType, choices = [], answer}, context) => {
  if (answerType === 'choice' && !choices.includes(answer)) {
    context.addIssue({
      code: 'custom',
      path: ['answer'],
      message: 'answer must be one of choices',
    });
  }
  choices.forEach((choice, index) => {
    if (choices.indexOf(choice) < index) {
      context.addIssue({
        code: 'custom',
        path: ['choices', index],
        message: `choices[${index}] repeats an earlier choice`,
      });
    }
  });
};

export const questionSchema = z
  .object({
    id: z.string().min(1).max(36),
    /** The id of the pack entry that the question came from. */
    sourceId: z.string().max(20).optional(),
    prompt: z.string().trim().min(1).max(MAX_PROMPT_LENGTH),
    /** Emoji or a sentence, shown under the prompt. */
    clue: z.string().trim().max(MAX_CLUE_LENGTH).optional(),
    media: mediaItemSchema.optional(),
    /** A picture or audio clip that ships in the app; see `getGameAsset`. */
    assetId: z.string().max(20).optional(),
    answerType: z.enum(['choice', 'text']),
    choices: z
      .array(answerSchema)
      .min(MIN_CHOICE_COUNT)
      .max(MAX_CHOICE_COUNT)
      .optional(),
    answer: answerSchema,
    /** Other accepted typed answers. */
    alternatives: z.array(answerSchema).max(MAX_ALTERNATIVE_COUNT).default([]),
    timeLimitSec: z.int().min(MIN_TIME_LIMIT_SEC).max(MAX_TIME_LIMIT_SEC),
  })
  .superRefine(checkChoices);

/** `questions` is empty for Whose Baby Photo, whose questions are built when the game starts. */
const questionSetSchema = z.object({
  questions: z.array(questionSchema).max(MAX_QUESTION_COUNT),
  hasAuthorSeenAnswers: z.boolean().default(false),
});

export const ACTIVITIES_RECORD_TYPES = {
  question_set: {
    schema: questionSetSchema,
    uniqueBy: ['parentId'],
    listMedia: ({questions}) => questions.flatMap(({media}) => media ?? []),
  },
  photo_submission: {
    schema: z.object({media: mediaItemSchema}),
    uniqueBy: ['parentId', 'authorId'],
    listMedia: ({media}) => [media],
  },
};
