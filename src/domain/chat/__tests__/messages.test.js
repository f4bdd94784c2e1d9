import {CHAT_RECORD_TYPES} from '../../records/chat';
import {canModifyMessage, isEmojiOnly, mergeRelayedMessages} from '../messages';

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
