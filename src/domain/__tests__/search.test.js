import {buildExcerpt} from '../search';

const formatSegments = segments =>
  segments.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join('');

it.each([
  ['ignores case and accents', 'The Café', 'cafe', 'The [Café]'],
  [
    'marks every term',
    'tea\nor more tea',
    ' or tea',
    '[tea] [or] m[or]e [tea]',
  ],
  ['stays aligned after a ligature', 'ﬁne 🎉 day', 'day', 'ﬁne 🎉 [day]'],
  [
    'starts at a word shortly before a late match',
    'Please remember to bring your membership card',
    'card',
    '…your membership [card]',
  ],
  [
    'reaches a late match in a script without spaces',
    `${'あ'.repeat(300)}会議です`,
    '会議',
    `…${'あ'.repeat(20)}[会議]です`,
  ],
  ['starts at the beginning without a match', 'Lunch?', 'ada', 'Lunch?'],
])('an excerpt %s', (label, text, query, expected) => {
  expect(formatSegments(buildExcerpt(text, query))).toBe(expected);
});
