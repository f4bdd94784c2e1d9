import pick from 'lodash/pick';

const DETAIL_FIELDS = [
  'title',
  'startsAt',
  'endsAt',
  'location',
  'description',
];

/** Compares the fields that guests are notified about, ignoring the cover, activity order and cancellation. */
export const haveDetailsChanged = (previousData, nextData) =>
  DETAIL_FIELDS.some(field => previousData[field] !== nextData[field]);

export const selectDetails = eventData => pick(eventData, DETAIL_FIELDS);
