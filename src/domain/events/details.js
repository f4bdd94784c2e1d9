import pick from 'lodash/pick';
import {selectByHash} from '../selectByHash';

const DETAIL_FIELDS = [
  'title',
  'startsAt',
  'endsAt',
  'location',
  'description',
];
const COVER_NAMES = [
  'sunset',
  'tiles',
  'arches',
  'hills',
  'aurora',
  'confetti',
];

/** Compares the fields of the event form, ignoring the activity order and cancellation. */
export const haveDetailsChanged = (previousData, nextData) =>
  DETAIL_FIELDS.some(field => previousData[field] !== nextData[field]);

export const selectDetails = eventData => pick(eventData, DETAIL_FIELDS);

export const selectCoverName = eventId => selectByHash(COVER_NAMES, eventId);
