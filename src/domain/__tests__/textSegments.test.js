import {splitTextSegments} from '../textSegments';

const listUrls = text =>
  splitTextSegments(text).flatMap(segment => segment.url ?? []);

it.each([
  ['See (example.com/a).', ['https://example.com/a']],
  ['Write to hello@example.com', ['mailto:hello@example.com']],
  ['file:///data/notes.txt', []],
  ['Lunch at 12.30, e.g. soup', []],
])('finds the links in %j', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

it('keeps every character around links and mentions', () => {
  expect(
    splitTextSegments('🎉 @Ann: example.com\n👍', [
      {userId: 'ann', name: 'Ann'},
    ]),
  ).toEqual([
    {text: '🎉 '},
    {text: '@Ann', userId: 'ann'},
    {text: ': '},
    {text: 'example.com', url: 'https://example.com'},
    {text: '\n👍'},
  ]);
});
