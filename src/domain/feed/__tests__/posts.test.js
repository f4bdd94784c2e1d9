import {postSchema} from '../../records/feed';
import {buildPostData, insertAdItems} from '../posts';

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

it('keeps one blank line of a pasted run, and the indentation after it', () => {
  const draft = {
    body: 'Kit:\n\r\n \n\n  Vest\n  Shoes',
    media: [],
    mentions: [],
  };

  expect(buildPostData(draft, []).body).toBe('Kit:\n\n  Vest\n  Shoes');
});

it('inserts an ad after every eighth post', () => {
  const items = insertAdItems(Array(23).fill({type: 'post'}));

  expect(
    items.flatMap((item, index) => (item.type === 'ad' ? index : [])),
  ).toEqual([8, 17]);
});
