import {DateTime} from 'luxon';
import {buildEventWrite} from '../../src/stores/events/eventStore';
import {getAssetPath, seedRecord} from './seedRecord';

/** `start` is relative to midnight today. `gallery` holds `[author, fileName]` items, oldest first. */
const EVENTS = [
  {
    author: 'tom',
    coverName: 'arches',
    title: 'Pub quiz night',
    location: 'The Hope and Anchor',
    description: 'Losing team buys the crisps.',
    start: {days: -21, hours: 19},
    duration: {hours: 3},
    rsvps: {yes: ['tom', 'maya', 'leo', 'aisha', 'owen', 'niamh']},
  },
  {
    author: 'maya',
    coverName: 'hills',
    title: 'Studio retreat',
    location: 'Glen Nevis, Fort William',
    description: 'Three days of hills, sketchbooks and no deadlines.',
    start: {days: -6, hours: 9},
    duration: {days: 2, hours: 7},
    rsvps: {yes: ['maya', 'priya', 'tom', 'callum', 'sofia', 'jonas', 'leo']},
    gallery: [
      ['maya', 'people-lounge-chat.jpg'],
      ['tom', 'city-old-town-sunrise.jpg'],
      ['leo', 'pets-two-dogs.jpg'],
      ['callum', 'outdoors-summit-sunrise.jpg'],
      ['maya', 'food-espresso.jpg'],
      ['jonas', 'outdoors-snow-hike.jpg'],
      ['tom', 'people-hikers-highlands.jpg'],
      ['sofia', 'outdoors-ice-cave.jpg'],
      ['maya', 'people-team-laptops.jpg'],
      ['callum', 'demo-video.mp4'],
      ['leo', 'outdoors-puffin.jpg'],
      ['priya', 'people-friends-valley-view.jpg'],
    ],
  },
  {
    author: 'maya',
    coverName: 'sunset',
    title: 'Summer party',
    location: 'The Boathouse, Clevedon',
    description: 'Pizza, games and a swim for the brave.',
    start: {days: 1, hours: 17},
    duration: {hours: 5},
    rsvps: {
      yes: ['maya', 'priya', 'tom', 'sofia', 'hana', 'leo', 'owen', 'niamh'],
      maybe: ['callum', 'aisha'],
      no: ['jonas'],
    },
  },
  {
    author: 'sofia',
    coverName: 'tiles',
    title: 'Type walk and picnic',
    location: 'Castle Park',
    description:
      'An hour of ghost signs and shopfront lettering, then lunch on the grass. Bring a blanket.',
    start: {days: 15, hours: 12, minutes: 30},
    duration: {hours: 2},
    rsvps: {yes: ['sofia', 'priya', 'hana', 'felix'], maybe: ['leo']},
  },
];

const seedRsvps = (orgsByLogin, eventId, rsvps) =>
  Promise.all(
    Object.entries(rsvps).flatMap(([response, logins]) =>
      logins.map(login =>
        seedRecord(orgsByLogin[login], {
          type: 'rsvp',
          parentId: eventId,
          data: {response},
        }),
      ),
    ),
  );

const seedGallery = async (orgsByLogin, eventId, gallery) => {
  for (const [author, fileName] of gallery) {
    const org = orgsByLogin[author];
    const media = await org.media.prepareMedia({
      uri: getAssetPath(fileName),
      kind: fileName.endsWith('.mp4') ? 'video' : 'photo',
    });
    await seedRecord(
      org,
      {type: 'gallery_item', parentId: eventId, data: {media}},
      {days: 3},
    );
  }
};

const seedEvent = async (
  orgsByLogin,
  {author, start, duration, rsvps, gallery = [], ...details},
) => {
  const startTime = DateTime.now().startOf('day').plus(start);
  const eventId = await seedRecord(
    orgsByLogin[author],
    buildEventWrite({
      ...details,
      startsAt: startTime.toUTC().toISO(),
      endsAt: startTime.plus(duration).toUTC().toISO(),
    }),
  );
  await Promise.all([
    seedRsvps(orgsByLogin, eventId, rsvps),
    seedGallery(orgsByLogin, eventId, gallery),
  ]);
};

export const seedEvents = async orgsByLogin => {
  for (const event of EVENTS) {
    await seedEvent(orgsByLogin, event);
  }
};
