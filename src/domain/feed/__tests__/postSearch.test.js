import {searchPosts} from '../postSearch';

const NAME_BY_USER_ID = {ada: 'Ada Lund', ben: 'Ben Okafor'};
const RECORDS = [
  {
    id: 'post',
    createdSequence: 1,
    authorId: 'ada',
    data: {body: 'The café is open'},
  },
  {
    id: 'poll',
    createdSequence: 3,
    authorId: 'ben',
    data: {body: 'Lunch?', pollOptions: ['Park', 'Cafe']},
  },
  {
    id: 'comment',
    createdSequence: 2,
    authorId: 'ben',
    data: {body: 'Which café?'},
  },
];

const searchIds = query =>
  searchPosts(RECORDS, query, userId => NAME_BY_USER_ID[userId]).map(
    record => record.id,
  );

it('finds posts, poll options and comments, newest first', () => {
  expect(searchIds('cafe')).toEqual(['poll', 'comment', 'post']);
});

it("matches each word against the text or its author's name", () => {
  expect(searchIds('ben which')).toEqual(['comment']);
});
