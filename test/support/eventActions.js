import {DateTime} from 'luxon';
import {commitRecord} from './orgActions';
import {PHOTO_ASSET} from './posts';

/** Commits a three-hour event that starts `startsIn`, a Luxon duration, from now, and resolves to its record. */
export const commitEvent = async (
  phone,
  title,
  {startsIn = {days: 2}, ...details} = {},
) => {
  const start = DateTime.utc().plus(startsIn);
  const eventId = await phone.org.events.createEvent({
    title,
    startsAt: start.toISO(),
    endsAt: start.plus({hours: 3}).toISO(),
    ...details,
  });
  return phone.org.records.waitUntilSynced(eventId);
};

export const commitActivities = async (phone, event, titles) => {
  for (const title of titles) {
    await commitRecord(phone, {
      type: 'activity',
      parentId: event.id,
      data: {template: 'trivia', title, questionCount: 10, timeLimitSec: 20},
    });
  }
};

export const commitGalleryPhotos = (phone, event, count) =>
  Promise.all(
    Array.from({length: count}, async () =>
      commitRecord(phone, {
        type: 'gallery_item',
        parentId: event.id,
        data: {
          media: await phone.org.media.prepareMedia(PHOTO_ASSET),
        },
      }),
    ),
  );
