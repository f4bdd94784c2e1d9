import {selectByHash} from '../selectByHash';

export const COVER_NAMES = [
  'sunset',
  'tiles',
  'arches',
  'hills',
  'aurora',
  'confetti',
];

/** Without a known `coverName`, the cover follows from the event's id. */
export const getCoverName = ({id, data: {coverName}}) =>
  COVER_NAMES.includes(coverName) ? coverName : selectByHash(COVER_NAMES, id);
