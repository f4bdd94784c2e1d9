import {applyIncomingMessage, mergeConversation} from '../conversationState';

const buildConversation = overrides => ({
  readSequence: 0,
  peerDeliveredSequence: 0,
  peerReadSequence: 0,
  unreadSequences: [],
  ...overrides,
});

it('counts a message once when the list and a push both hold it', () => {
  const conversation = buildConversation({unreadSequences: [7]});

  const updated = applyIncomingMessage(conversation, {createdSequence: 7});

  expect(updated.unreadSequences).toEqual([7]);
});

it.each([
  [
    'keeps a message that arrived after the list',
    {unreadSequences: [12]},
    [12, 8],
  ],
  [
    'drops a message that the list no longer holds',
    {unreadSequences: [9]},
    [8],
  ],
  ['drops a message that was read offline', {readSequence: 8}, []],
])('merging %s', (label, localFields, expectedSequences) => {
  const remote = buildConversation({unreadSequences: [8]});

  const merged = mergeConversation(remote, buildConversation(localFields), 10);

  expect(merged.unreadSequences).toEqual(expectedSequences);
});
