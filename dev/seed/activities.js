import ACTIVITY_TEXT from '../../src/i18n/locales/en/activities.json';
import {getAssetPath} from './seedRecord';

const TYPOGRAPHY_QUESTIONS = [
  {
    prompt: 'What is adjusting the space between two letters called?',
    choices: ['Leading', 'Kerning', 'Hinting', 'Bleeding'],
    answer: 'Kerning',
  },
  {
    prompt: 'Which country does Helvetica come from?',
    choices: ['Germany', 'Sweden', 'Switzerland', 'Netherlands'],
    answer: 'Switzerland',
  },
  {
    prompt: 'What is this character called?',
    clue: '&',
    answer: 'Ampersand',
    alternatives: ['And sign'],
  },
  {
    prompt: 'Which typeface was drawn for the London Underground?',
    choices: ['Johnston', 'Futura', 'Baskerville', 'Univers'],
    answer: 'Johnston',
  },
].map(question => ({
  ...question,
  id: crypto.randomUUID(),
  answerType: question.choices ? 'choice' : 'text',
  timeLimitSec: 20,
}));

/** `photosByLogin` holds animal photos, because the repository ships no photos of children. */
const ACTIVITIES_BY_EVENT_TITLE = {
  'Summer party': [
    {author: 'maya', template: 'flag'},
    {
      author: 'maya',
      template: 'baby_photo',
      photosByLogin: {priya: 'outdoors-puffin.jpg', leo: 'pets-two-dogs.jpg'},
    },
    {author: 'maya', template: 'song'},
  ],
  'Type walk and picnic': [
    {
      author: 'sofia',
      template: 'custom',
      title: 'Know your type',
      questions: TYPOGRAPHY_QUESTIONS,
    },
    {author: 'sofia', template: 'logo'},
  ],
  'Pub quiz night': [
    {author: 'tom', template: 'movie'},
    {author: 'tom', template: 'emoji'},
  ],
};

const seedActivity = async (
  orgsByLogin,
  eventTitle,
  {author, template, photosByLogin = {}, ...draftFields},
) => {
  const {activities, records} = orgsByLogin[author];
  await records.loadAllPages({type: 'event', includeChildren: false});
  const draft = await activities.buildNewDraft({
    eventId: records
      .listRecords('event')
      .find(({data}) => data.title === eventTitle).id,
    template,
    title: ACTIVITY_TEXT.templates[template].name,
  });
  await records.waitUntilSynced(
    await activities.saveDraft({...draft, ...draftFields}),
  );

  for (const [login, fileName] of Object.entries(photosByLogin)) {
    const org = orgsByLogin[login];
    await org.records.waitUntilSynced(
      await org.activities.submitPhoto(draft.activityId, {
        kind: 'photo',
        uri: getAssetPath(fileName),
      }),
    );
  }
};

export const seedActivities = async orgsByLogin => {
  for (const [eventTitle, activities] of Object.entries(
    ACTIVITIES_BY_EVENT_TITLE,
  )) {
    for (const activity of activities) {
      await seedActivity(orgsByLogin, eventTitle, activity);
    }
  }
};
