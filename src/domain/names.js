const splitWords = name => name.trim().split(/\s+/);

const getFirstCodePoint = word => [...word][0] ?? '';

export const getFirstName = name => splitWords(name)[0];

export const getInitial = name => getFirstCodePoint(name.trim()).toUpperCase();

export const getInitials = name => {
  const words = splitWords(name);
  return words.length > 1
    ? getInitial(words[0]) + getInitial(words.at(-1))
    : getInitial(name);
};

/** Collapses the line breaks, tabs and repeated spaces of pasted text. */
export const normalizeName = text => splitWords(text).join(' ');
