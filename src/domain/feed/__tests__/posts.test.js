import {postSchema} from '../../records/feed';
import {buildPostData, insertAdItems} from '../posts';
import {buildExcerpt} from '../postSearch';

it.each([
  [['Tea', ' ', 'Coffee'], true],
  [['Tea', ' '], false],
  [['1', '2', '3', '4', '5', '6'], true],
  [['1', '2', '3', '4', '5', '6', '7'], false],
])('validates the poll options %j as %s', (pollOptions, isValid) => {
  const data = buildPostData(
    {body: 'Which?', media: [], mentions: [], pollOptions},
    [],
  );

  expect(postSchema.safeParse(data).success).toBe(isValid);
});

it('inserts an ad after every eighth post', () => {
  const items = insertAdItems(Array(23).fill({type: 'post'}));

  expect(
    items.flatMap((item, index) => (item.type === 'ad' ? index : [])),
  ).toEqual([8, 17]);
});

it('starts a search excerpt near the first match', () => {
  const excerpt = buildExcerpt({body: `${'word '.repeat(100)}Café`}, 'cafe');

  expect(excerpt).toHaveLength(10);
  expect(excerpt.at(-1)).toEqual({text: 'Café', isMatch: true});
});
