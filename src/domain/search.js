const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** Returns a predicate: the text holds every word of `query`, ignoring case and accents. */
export const createSearchMatcher = query => {
  const words = normalizeSearchText(query).split(/\s+/);
  return text => {
    const normalizedText = normalizeSearchText(text);
    return words.every(word => normalizedText.includes(word));
  };
};
