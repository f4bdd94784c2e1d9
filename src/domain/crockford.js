// Whitespace, dashes, dots, quotes and the invisible characters that messengers insert.
const SEPARATORS =
  /[\s\-_.,"'\u00AD\u200B-\u201F\u202A-\u202E\u2060-\u2069\u2212]/g;
const CANONICAL_TEXT = /^[0-9A-HJKMNP-TV-Z]+$/;

/** Returns `text` as `length` canonical Crockford base32 characters, or null. */
export const normalizeCrockford = (text, length) => {
  const canonical = text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return canonical.length === length && CANONICAL_TEXT.test(canonical)
    ? canonical
    : null;
};

export const splitIntoGroups = canonicalText => canonicalText.match(/.{4}/g);
