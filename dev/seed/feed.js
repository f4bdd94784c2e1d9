import {prepareDemoPhotos, seedRecord} from './seedRecord';

const POSTS = [
  {
    author: 'maya',
    age: {days: 9},
    body: 'Welcome to our own corner of the internet. It’s only us in here, so share away.',
  },
  {
    author: 'leo',
    age: {days: 4},
    body: 'Bring-your-dog day has been a complete success. No work was done.',
    photos: ['pets-two-dogs'],
  },
  {
    author: 'maya',
    age: {days: 2},
    body: 'The top floor is finally open. Big table, soft sofas and the best light in the building. Come up!',
    photos: ['people-lounge-chat', 'office-meeting-room'],
  },
  {
    author: 'sofia',
    age: {days: 1},
    body: 'The risograph prints have arrived! Yours is on your desk.',
  },
  {
    author: 'aisha',
    age: {hours: 3},
    body: 'The coffee machine lives! Huge thanks to Owen and his very small screwdriver.',
    photos: ['food-espresso'],
  },
  {
    author: 'hana',
    age: {minutes: 34},
    body: 'First day! Come and say hello 👋',
    photos: ['people-team-laptops'],
  },
  {
    author: 'priya',
    age: {minutes: 25},
    body: 'Still thinking about that 5 am sunrise. Best retreat yet, blisters and all 🥾',
    photos: [
      'people-friends-valley-view',
      'outdoors-summit-sunrise',
      'outdoors-green-valley',
      'people-hikers-highlands',
      'outdoors-snow-hike',
    ],
  },
];

export const seedFeed = async orgsByLogin => {
  for (const {author, age, body, photos = []} of POSTS) {
    const org = orgsByLogin[author];
    const media = await prepareDemoPhotos(org, photos);
    await seedRecord(
      org,
      {
        type: 'post',
        data: {kind: media.length > 0 ? 'media' : 'text', body, media},
      },
      age,
    );
  }
};
