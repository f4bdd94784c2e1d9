import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  buildMessage,
  buildReport,
  createChatFixture,
  createMessage,
  listConversations,
} from './support/chat.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer();

const sendWrite = async (user, {orgId, id, ...write}) => {
  const {sendFrame} = await user.connectSocket();
  return sendFrame('message.send', {orgId, recordId: id, write});
};

/** Returns `listFrameTypes()`, which resolves to the types pushed to `user` so far. */
const observeFrames = async user => {
  const {frames, sendFrame} = await user.connectSocket();
  return async () => {
    await sendFrame('ping', {});
    return frames.map(frame => frame.type).filter(type => type !== 'ack');
  };
};

describe('message.send', () => {
  it('relays a new message before its commit', async () => {
    const {sender, recipient, conversation} = await createChatFixture(server);
    const listFrameTypes = await observeFrames(recipient);

    await sendWrite(sender, buildMessage(conversation, sender));

    expect(await listFrameTypes()).toEqual(['message.send', 'record.changed']);
  });

  it('acknowledges a retry without relaying it', async () => {
    const {sender, recipient, conversation} = await createChatFixture(server);
    const message = buildMessage(conversation, sender);
    await sendWrite(sender, message);
    const listFrameTypes = await observeFrames(recipient);

    const {payload} = await sendWrite(sender, message);

    expect(payload).toMatchObject({id: message.id, version: 1});
    expect(await listFrameTypes()).toEqual([]);
  });

  it('retracts a relayed message whose write fails', async () => {
    const {owner, sender, recipient, conversation} =
      await createChatFixture(server);
    server.backend.google.faults.setSwitches(owner.email, {isFull: true});
    const listFrameTypes = await observeFrames(recipient);

    await sendWrite(sender, buildMessage(conversation, sender));

    expect(await listFrameTypes()).toEqual([
      'message.send',
      'org.changed',
      'message.retracted',
    ]);
  });

  const REFUSALS = {
    'a member who is not a participant': {code: 'forbidden', role: 'owner'},
    "another member's authorId": {
      code: 'forbidden',
      buildOverrides: ({owner}) => ({authorId: owner.id}),
    },
    'the organisation key': {
      code: 'stale_key',
      buildOverrides: ({org}) => ({keyId: org.id}),
    },
    'a missing parentId': {
      code: 'invalid_request',
      buildOverrides: () => ({parentId: null}),
    },
    'a retired key': {
      code: 'stale_key',
      arrangeState: fixture =>
        fixture.recipient.sendRequest(
          'POST',
          `/orgs/${fixture.org.id}/reports`,
          buildReport(fixture),
        ),
    },
    'a blocked sender': {
      code: 'recipient_unavailable',
      arrangeState: ({org, sender, recipient}) =>
        recipient.sendRequest('PUT', `/orgs/${org.id}/blocks/${sender.id}`),
    },
    'a removed sender': {
      code: 'not_member',
      arrangeState: ({org, owner, sender}) =>
        owner.sendRequest('DELETE', `/orgs/${org.id}/members/${sender.id}`),
    },
    'a removed recipient': {
      code: 'recipient_unavailable',
      arrangeState: ({org, owner, recipient}) =>
        owner.sendRequest('DELETE', `/orgs/${org.id}/members/${recipient.id}`),
    },
    'a paused organisation': {
      code: 'org_paused',
      arrangeState: ({org}) => server.updateOrgRow(org, {isPaused: true}),
    },
  };

  it.each(Object.entries(REFUSALS))(
    'relays nothing for %s',
    async (label, {code, role = 'sender', arrangeState, buildOverrides}) => {
      const fixture = await createChatFixture(server);
      const {conversation, recipient, [role]: author} = fixture;
      await arrangeState?.(fixture);
      const listFrameTypes = await observeFrames(recipient);

      const {payload} = await sendWrite(
        author,
        buildMessage(conversation, author, buildOverrides?.(fixture)),
      );

      expect(payload.code).toBe(code);
      expect(await listFrameTypes()).toEqual([]);
    },
  );
});

describe('message.read', () => {
  const createUnreadMessage = async () => {
    const fixture = await createChatFixture(server);
    const {org, conversation, sender, recipient} = fixture;
    const {sequence} = await createMessage(conversation, sender);
    const {sendFrame} = await recipient.connectSocket();
    const sendReceipt = value =>
      sendFrame('message.read', {
        orgId: org.id,
        conversationId: conversation.id,
        sequence: value,
      });
    return {...fixture, sequence, sendReceipt};
  };

  it('notifies the author once', async () => {
    const {sender, sequence, sendReceipt} = await createUnreadMessage();
    const listFrameTypes = await observeFrames(sender);

    await sendReceipt(sequence);
    await sendReceipt(sequence);

    expect(await listFrameTypes()).toEqual(['message.read']);
  });

  it('never lowers the high-water mark', async () => {
    const {org, sender, sequence, sendReceipt} = await createUnreadMessage();

    await sendReceipt(sequence);
    await sendReceipt(1);

    expect((await listConversations(sender, org)).conversations).toMatchObject([
      {peerReadSequence: sequence},
    ]);
  });

  it('refuses a sequence that does not exist yet', async () => {
    const {sequence, sendReceipt} = await createUnreadMessage();

    const {payload} = await sendReceipt(sequence + 1);

    expect(payload.code).toBe('invalid_request');
  });
});

describe('conversation.typing', () => {
  const observeTyping = async ({org, conversation, sender, recipient}) => {
    const listFrameTypes = await observeFrames(recipient);
    const {sendFrame} = await sender.connectSocket();
    await sendFrame('conversation.typing', {
      orgId: org.id,
      conversationId: conversation.id,
    });
    return listFrameTypes();
  };

  it('reaches the other participant', async () => {
    const fixture = await createChatFixture(server);

    expect(await observeTyping(fixture)).toEqual(['conversation.typing']);
  });

  it('does not reach a member who blocked the sender', async () => {
    const fixture = await createChatFixture(server);
    const {org, sender, recipient} = fixture;
    await recipient.sendRequest('PUT', `/orgs/${org.id}/blocks/${sender.id}`);

    expect(await observeTyping(fixture)).toEqual([]);
  });

  it('is refused under the id of another organisation', async () => {
    const fixture = await createChatFixture(server);
    const org = {id: randomUUID()};

    expect(await observeTyping({...fixture, org})).toEqual([]);
  });
});
