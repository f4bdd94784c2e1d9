import sampleSize from 'lodash/sampleSize';
import shuffle from 'lodash/shuffle';
import {MAX_CHOICE_COUNT} from '../records/activities';
import {TEMPLATE_DEFAULTS} from './activityTemplates';

const PROMPT = 'Whose baby photo is this?';

/**
 * Builds a round from `photo_submission` records and active `members` (`{userId, name}`), in random order.
 * `questionCount` and `timeLimitSec` are the activity's. A former member's photo is left out.
 */
export const buildBabyPhotoQuestions = ({
  submissions,
  members,
  questionCount = TEMPLATE_DEFAULTS.baby_photo.questionCount,
  timeLimitSec = TEMPLATE_DEFAULTS.baby_photo.timeLimitSec,
}) => {
  const namesByUserId = new Map(
    members.map(({userId, name}) => [userId, name]),
  );
  const photos = submissions
    .filter(({authorId}) => namesByUserId.has(authorId))
    .map(({authorId, data}) => ({
      name: namesByUserId.get(authorId),
      media: data.media,
    }));

  return sampleSize(photos, questionCount).map(({name, media}) => {
    // Other submitters come first, because players can rule out someone who sent no photo.
    const candidateNames = new Set([
      name,
      ...shuffle(photos.map(photo => photo.name)),
      ...shuffle([...namesByUserId.values()]),
    ]);
    return {
      id: crypto.randomUUID(),
      prompt: PROMPT,
      media,
      ...(candidateNames.size > 1
        ? {
            answerType: 'choice',
            choices: shuffle([...candidateNames].slice(0, MAX_CHOICE_COUNT)),
          }
        : {answerType: 'text'}),
      answer: name,
      alternatives: [],
      timeLimitSec,
    };
  });
};
