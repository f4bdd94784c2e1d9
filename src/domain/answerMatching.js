// Shorter answers are often one letter from another real answer: Iceland and Ireland.
const MIN_LENGTH_FOR_TYPO = 8;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
// The marks of other scripts, such as Devanagari, spell the word and stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const THOUSANDS_SEPARATOR = /(\d)[, ](?=\d{3}(?!\d))/g;
const IGNORED_CHARACTERS = /(?!#)[\s\p{P}\p{Cf}\p{Sc}\p{Sk}°\u0640]/gu;
const LEADING_ARTICLE =
  /^\p{P}*(?:(?:the|an?|les?|las?|el|los|il|une?|der|das)\s+|l['’])/u;
const NUMBERS = /(?:^[-.])?\p{N}+(?:[.,]\p{N}+)*/gu;
const SPELLED_NUMERALS = /\b[ivxl]+\b|[〇零一二三四五六七八九十百千万]/g;

/** Characters that Unicode normalization does not decompose. */
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '−': '-',
  '&': ' and ',
};

const normalizeText = text =>
  [...text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '')]
    .map(character => REPLACEMENTS[character] ?? character)
    .join('')
    .normalize('NFC')
    .replace(ARABIC_DIGITS, digit => digit.charCodeAt(0) % 16)
    .replace(THOUSANDS_SEPARATOR, '$1')
    .trim();

/** The significant characters of `text`: without its leading article, then with it. */
const listSpellings = text =>
  [text.replace(LEADING_ARTICLE, ''), text].map(spelling => [
    ...spelling.replace(IGNORED_CHARACTERS, ''),
  ]);

const hasSameMatches = (pattern, first, second) => {
  const joinMatches = text =>
    (text.match(pattern) ?? []).join(' ').replace(/,/g, '.');
  return joinMatches(first) === joinMatches(second);
};

const isSameSpelling = (first, second) => first.join('') === second.join('');

/** True for one replaced, missing or extra character, or one swap of adjacent characters. */
const isWithinOneEdit = (first, second) => {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const hasSameSuffix = (firstOffset, secondOffset) =>
    isSameSpelling(
      first.slice(index + firstOffset),
      second.slice(index + secondOffset),
    );
  const isSwap =
    first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasSameSuffix(1, 1) ||
    hasSameSuffix(1, 0) ||
    hasSameSuffix(0, 1) ||
    (isSwap && hasSameSuffix(2, 2))
  );
};

/** Forgives case, accents, spacing, punctuation, a leading article and one typo in a long answer, but never a different number. */
export const isAnswerCorrect = (typedAnswer, expectedAnswer) => {
  const typed = normalizeText(typedAnswer);
  const expected = normalizeText(expectedAnswer);
  const expectedSpellings = listSpellings(expected);
  const expectedLength = expectedSpellings[0].length;
  if (expectedLength === 0) {
    return typed !== '' && typed === expected;
  }
  if (!hasSameMatches(NUMBERS, typed, expected)) {
    return false;
  }
  const allowsTypo =
    expectedLength >= MIN_LENGTH_FOR_TYPO &&
    hasSameMatches(SPELLED_NUMERALS, typed, expected);
  const isMatch = allowsTypo ? isWithinOneEdit : isSameSpelling;
  return listSpellings(typed).some(spelling =>
    expectedSpellings.some(other => isMatch(spelling, other)),
  );
};
