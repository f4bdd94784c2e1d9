const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
// In characters. The first match stays within three lines at 200% text.
const MAX_UNCUT_LEADING_LENGTH = 32;
const MAX_LEADING_LENGTH = 20;
const MAX_EXCERPT_LENGTH = 240;

export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

const splitTerms = query =>
  normalizeSearchText(query).split(/\s+/).filter(Boolean);

/** Returns a predicate: the text holds every word of `query`, ignoring case and accents. */
export const createSearchMatcher = query => {
  const terms = splitTerms(query);
  return text => {
    const normalizedText = normalizeSearchText(text);
    return terms.every(term => normalizedText.includes(term));
  };
};

/** Returns, for each of `characters`, whether it is part of an occurrence of one of `terms`. */
const markMatches = (characters, terms) => {
  const normalizedText = normalizeSearchText(characters.join(''));
  // Normalization changes lengths, so each of its offsets is mapped back to a character.
  const indexByOffset = characters.flatMap((character, index) =>
    Array(normalizeSearchText(character).length).fill(index),
  );
  const matchFlags = characters.map(() => false);
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset >= 0) {
      const endOffset = offset + term.length;
      matchFlags.fill(true, indexByOffset[offset], indexByOffset[endOffset]);
      offset = normalizedText.indexOf(term, endOffset);
    }
  }
  return matchFlags;
};

/** The excerpt starts at a word, unless the script has no spaces. */
const findExcerptStart = (characters, matchIndex) => {
  if (matchIndex <= MAX_UNCUT_LEADING_LENGTH) {
    return 0;
  }
  const earliestIndex = matchIndex - MAX_LEADING_LENGTH;
  const spaceIndex = characters.indexOf(' ', earliestIndex - 1);
  return spaceIndex >= 0 && spaceIndex < matchIndex
    ? spaceIndex + 1
    : earliestIndex;
};

/** Returns the `{text, isMatch}` segments around the first match of `query` in `text`. */
export const buildExcerpt = (text, query) => {
  const characters = [...text.replace(/\s+/g, ' ')];
  const matchFlags = markMatches(characters, splitTerms(query));
  const startIndex = findExcerptStart(characters, matchFlags.indexOf(true));
  const endIndex = Math.min(characters.length, startIndex + MAX_EXCERPT_LENGTH);
  const segments = startIndex > 0 ? [{text: '…', isMatch: false}] : [];
  for (let index = startIndex; index < endIndex; index++) {
    if (segments.at(-1)?.isMatch !== matchFlags[index]) {
      segments.push({text: '', isMatch: matchFlags[index]});
    }
    segments.at(-1).text += characters[index];
  }
  return segments;
};
