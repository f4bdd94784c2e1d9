import {getInitials, normalizeName} from '../names';

it.each([
  ['collapses whitespace', ' Maya \t\n Okafor ', 'Maya Okafor'],
  ['empties a name of invisible characters', '\u200B \u200E', ''],
  ['keeps a joiner inside an emoji', '👩\u200D💻', '👩\u200D💻'],
])('normalizeName %s', (_, text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

it.each([
  ['Maya', 'M'],
  ['maya de okafor', 'MO'],
  ['Maya Okafor 🌻', 'MO'],
])('getInitials of %s is %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
