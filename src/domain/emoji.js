import EMOJI_DATA from 'unicode-emoji-json/data-by-group.json';
import {createSearchMatcher} from './search';

// Android 11 and iOS 14 draw a newer emoji as an empty box.
const MAX_EMOJI_VERSION = 13;

const listSupportedEmoji = group =>
  group.emojis.filter(
    entry => Number(entry.emoji_version) <= MAX_EMOJI_VERSION,
  );

/** Both functions return `{emoji, name}` entries. */
export const listGroupEmoji = groupSlug =>
  listSupportedEmoji(EMOJI_DATA.find(group => group.slug === groupSlug));

export const searchEmoji = query => {
  const matchesQuery = createSearchMatcher(query);
  return EMOJI_DATA.flatMap(listSupportedEmoji).filter(entry =>
    matchesQuery(`${entry.name} ${entry.emoji}`),
  );
};
