import {buildTimeline} from '../timeline';

const buildMessages = (...rows) =>
  rows.map(([authorId, localTime], index) => ({
    id: `m${index + 1}`,
    createdSequence: index + 1,
    authorId,
    createdAt: new Date(`2027-03-${localTime}`).toISOString(),
  }));

const listGroupStarts = items =>
  items.filter(item => item.isFirstInGroup).map(item => item.id);

const listKinds = items => items.map(item => item.kind);

it('starts a group at a new author or after five minutes', () => {
  const messages = buildMessages(
    ['ada', '01T09:00'],
    ['ada', '01T09:05'],
    ['ada', '01T09:11'],
    ['ben', '01T09:11'],
  );

  expect(listGroupStarts(buildTimeline(messages))).toEqual(['m1', 'm3', 'm4']);
});

it('ends a group before a deleted message, so that its ticks show', () => {
  const [first, second] = buildMessages(
    ['ada', '01T09:00'],
    ['ada', '01T09:01'],
  );
  const messages = [
    {...first, data: {body: 'Hi'}},
    {...second, data: null, isDeleted: true},
  ];

  expect(listGroupStarts(buildTimeline(messages))).toEqual(['m1', 'm2']);
});

it('divides days at local midnight', () => {
  const messages = buildMessages(['ada', '01T23:59'], ['ada', '02T00:00']);

  expect(listKinds(buildTimeline(messages))).toEqual([
    'day',
    'message',
    'day',
    'message',
  ]);
});

it('does not repeat a day for a message that was queued earlier', () => {
  const messages = buildMessages(['ben', '02T08:00'], ['ada', '01T22:00']);

  expect(listKinds(buildTimeline(messages))).toEqual([
    'day',
    'message',
    'message',
  ]);
});

it('splits a group with the unread divider', () => {
  const messages = buildMessages(['ada', '01T09:00'], ['ada', '01T09:01']);

  const items = buildTimeline(messages, {unread: {firstSequence: 2, count: 1}});

  expect(listKinds(items)).toEqual(['day', 'message', 'unread', 'message']);
  expect(listGroupStarts(items)).toEqual(['m1', 'm2']);
});

it('inserts a key change at its time', () => {
  const messages = buildMessages(['ada', '01T09:00'], ['ada', '01T11:00']);
  const keyChanges = [{userId: 'ada', timeMs: Date.parse('2027-03-01T10:00')}];

  expect(listKinds(buildTimeline(messages, {keyChanges}))).toEqual([
    'day',
    'message',
    'keyChange',
    'message',
  ]);
});
