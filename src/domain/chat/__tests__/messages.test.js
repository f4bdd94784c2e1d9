import {CHAT_RECORD_TYPES} from '../../records/chat';
import {
  canModifyMessage,
  hasDraftContent,
  isEmojiOnly,
  listMessageActions,
  mergeRelayedMessages,
} from '../messages';

it.each([
  [4000, true],
  [4001, false],
  [0, false],
])('validates a body of %i characters as %s', (length, isValid) => {
  const data = {body: 'a'.repeat(length)};

  expect(CHAT_RECORD_TYPES.message.schema.safeParse(data).success).toBe(
    isValid,
  );
});

it.each([
  ['an own message after 15 minutes', {sequence: 1}, 15, true],
  ['an own message after 16 minutes', {sequence: 1}, 16, false],
  ['an unsent message after an hour', {}, 60, true],
  ["another member's message", {sequence: 1, authorId: 'ben'}, 0, false],
])(
  'decides whether to offer editing for %s',
  (label, fields, minutes, expected) => {
    const message = {
      authorId: 'ada',
      createdAt: new Date(0).toISOString(),
      ...fields,
    };

    expect(canModifyMessage(message, 'ada', minutes * 60_000)).toBe(expected);
  },
);

it.each([
  ['an own message', {}, {}, ['reply', 'copy', 'edit', 'delete']],
  [
    "another member's message",
    {authorId: 'ben'},
    {},
    ['reply', 'copy', 'report'],
  ],
  ['a failed message', {syncState: 'failed'}, {}, ['copy', 'edit', 'delete']],
  ['an own message after a block', {}, {isReadOnly: true}, ['copy', 'delete']],
  [
    'an own photo in a paused organisation',
    {data: {body: ''}},
    {isReadOnly: true, canWrite: false},
    [],
  ],
])('lists the actions for %s', (label, fields, permissions, expected) => {
  const message = {authorId: 'ada', data: {body: 'Hi'}, ...fields};
  const context = {
    userId: 'ada',
    isReadOnly: false,
    canWrite: true,
    ...permissions,
  };

  expect(listMessageActions(message, context)).toEqual(expected);
});

it.each([
  [undefined, false],
  [{body: ' \n', media: [], replyToId: 'm1'}, false],
  [{body: '', media: [{}]}, true],
])('decides whether the draft %j has content', (draft, expected) => {
  expect(hasDraftContent(draft)).toBe(expected);
});

it.each([
  ['🎉', true],
  ['👍🏽❤️', true],
  ['11', false],
  ['ok 🎉', false],
])('classifies %s as emoji only: %s', (body, expected) => {
  expect(isEmojiOnly(body)).toBe(expected);
});

it('orders a relayed message between those queued before and after it', () => {
  const messages = [
    {id: 'committed', sequence: 1, createdAt: '2027-03-01T09:00:09.000Z'},
    {id: 'earlier', createdAt: '2027-03-01T09:00:01.000Z'},
    {id: 'later', createdAt: '2027-03-01T09:00:03.000Z'},
  ];
  const relayed = [{id: 'relayed', createdAt: '2027-03-01T09:00:02.000Z'}];

  expect(mergeRelayedMessages(messages, relayed).map(({id}) => id)).toEqual([
    'committed',
    'earlier',
    'relayed',
    'later',
  ]);
});
