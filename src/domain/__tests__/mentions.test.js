import {
  completeMention,
  findMentionInput,
  resolveMentions,
  suggestMembers,
} from '../mentions';

const ANN = {userId: 'ann', name: 'Ann'};
const ANN_LEE = {userId: 'ann-lee', name: 'Ann Lee'};
const SOFIA = {userId: 'sofia', name: 'Sofia Marín'};
const MEMBERS = [ANN, ANN_LEE, SOFIA];

describe('resolveMentions', () => {
  it.each([
    ['Thanks @Ann Lee!', [ANN_LEE]],
    ['(@ann) and @Ann again', [ANN]],
    ['@Sofia Marín’s idea', [SOFIA]],
    ['@Annabel', []],
    ['team@Ann.example', []],
    ['https://social.example/@ann', []],
  ])('resolves %j', (body, expectedMentions) => {
    expect(resolveMentions({body, mentions: []}, MEMBERS)).toEqual(
      expectedMentions,
    );
  });

  it('prefers the selected member to a namesake', () => {
    const namesake = {userId: 'other', name: 'Ann Lee'};

    expect(
      resolveMentions({body: '@Ann Lee', mentions: [namesake]}, MEMBERS),
    ).toEqual([namesake]);
  });

  it('drops a selected member whose name was deleted from the body', () => {
    expect(
      resolveMentions({body: 'Hello', mentions: [SOFIA]}, MEMBERS),
    ).toEqual([]);
  });
});

describe('suggestMembers', () => {
  it.each([
    ['', MEMBERS],
    ['marin', [SOFIA]],
    ['ann l', [ANN_LEE]],
    [' 5pm', []],
    ['Ann Lee ', []],
  ])(
    'matches the query %j at the start of a word',
    (query, expectedMembers) => {
      expect(suggestMembers(MEMBERS, query)).toEqual(expectedMembers);
    },
  );
});

it('completes a mention in the middle of the body', () => {
  const draft = {body: 'Ask @so about it', mentions: []};

  expect(
    completeMention(draft, findMentionInput(draft.body, 7), SOFIA),
  ).toEqual({
    body: 'Ask @Sofia Marín about it',
    mentions: [SOFIA],
  });
});
