const splitWords = name => name.trim().split(/\s+/);

const getFirstCodePoint = word => [...word][0] ?? '';

export const getFirstName = name => splitWords(name)[0];

export const getInitial = name => getFirstCodePoint(name.trim()).toUpperCase();

/** Emoji and punctuation after a name are not initials. */
export const getInitials = name => {
  const lastWord = splitWords(name)
    .slice(1)
    .findLast(word => /^[\p{L}\p{N}]/u.test(word));
  return getInitial(name) + getInitial(lastWord ?? '');
};

/** Collapses the line breaks, tabs and repeated spaces of pasted text. Text with no visible character is empty. */
export const normalizeName = text =>
  /[^\s\p{Cf}]/u.test(text) ? splitWords(text).join(' ') : '';
