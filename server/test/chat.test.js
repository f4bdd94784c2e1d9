import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {records} from '../src/db/schema/records.js';
import {
  buildGrants,
  buildMessage,
  buildReport,
  createChatFixture,
  createConversation,
  createMessage,
  listConversations,
} from './support/chat.js';
import {buildKeyCreation, buildUpdate} from './support/factories.js';
import {deleteRecord, listRecords, putRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const server = setUpServer();
const {backend} = server;

describe('the conversation list', () => {
  /** Resolves to the list of a member who received two messages in one conversation and sent one in another. */
  const createListFixture = async () => {
    const {org, owner, sender, recipient, conversation} =
      await createChatFixture(server);
    const other = await createConversation(org, owner, recipient);
    const first = await createMessage(conversation, sender);
    const second = await createMessage(conversation, sender);
    const own = await createMessage(other, recipient);
    return {first, second, own, list: await listConversations(recipient, org)};
  };

  it("holds the sequences of other members' unread messages, newest first", async () => {
    const {first, second, own, list} = await createListFixture();

    expect(
      Object.fromEntries(
        list.conversations.map(({id, unreadSequences}) => [
          id,
          unreadSequences,
        ]),
      ),
    ).toEqual({
      [first.parentId]: [second.sequence, first.sequence],
      [own.parentId]: [],
    });
  });

  it("holds each conversation's last message", async () => {
    const {second, own, list} = await createListFixture();

    expect(new Set(list.lastMessages.map(({envelope}) => envelope))).toEqual(
      new Set([second.envelope, own.envelope]),
    );
  });

  it('gives both members the same id before the conversation exists', async () => {
    const {org, owner, member} = await server.createOrgFixture();
    const ownerList = await listConversations(owner, org);
    const memberList = await listConversations(member, org);

    const {id} = await createConversation(org, member, owner);

    expect(ownerList.conversationIdsByPeerId).toEqual({[member.id]: id});
    expect(memberList.conversationIdsByPeerId).toEqual({[owner.id]: id});
  });
});

it("gives an admin the same responses for others' conversation as for an unknown id", async () => {
  const fixture = await createChatFixture(server);
  const {org, owner, sender, conversation} = fixture;
  await createMessage(conversation, sender);
  const {sendFrame} = await owner.connectSocket();
  const collectResponses = async id => {
    const path = `/orgs/${org.id}`;
    const address = {orgId: org.id, conversationId: id};
    const report = {conversationId: id, grants: buildGrants([owner])};
    const message = buildMessage({...conversation, id}, owner, {id: org.id});
    const responses = await Promise.all([
      putRecord(owner, message),
      listRecords(owner, org, {type: 'message', parentId: id}),
      owner.sendRequest('GET', `${path}/scopes/${id}/key-holders`),
      owner.sendRequest('POST', `${path}/keys`, buildKeyCreation(id, [owner])),
      owner.sendRequest('PATCH', `${path}/conversations/${id}`, {
        isMuted: true,
      }),
      owner.sendRequest(
        'POST',
        `${path}/reports`,
        buildReport(fixture, report),
      ),
      sendFrame('conversation.typing', address),
      sendFrame('message.read', {...address, sequence: 1}),
    ]);
    return responses.map(({status, body, payload}) =>
      JSON.stringify([status, body, payload]).replaceAll(id, 'ID'),
    );
  };

  expect(await collectResponses(conversation.id)).toEqual(
    await collectResponses(randomUUID()),
  );
});

it.each([
  ['oneself', ({member}) => member.id, 'invalid_request'],
  ['a user who is not a member', () => randomUUID(), 'recipient_unavailable'],
])('refuses a conversation with %s', async (label, selectPeerId, code) => {
  const fixture = await server.createOrgFixture();

  const response = await fixture.member.sendRequest(
    'PUT',
    `/orgs/${fixture.org.id}/direct-conversations/${selectPeerId(fixture)}`,
  );

  expect(response.body.code).toBe(code);
});

describe('editing and deleting', () => {
  const createAgedMessage = async ageMinutes => {
    const fixture = await createChatFixture(server);
    const message = await createMessage(fixture.conversation, fixture.sender);
    await backend.context.db
      .update(records)
      .set({createdAt: new Date(Date.now() - ageMinutes * 60_000)})
      .where(eq(records.id, message.id));
    return {...fixture, message};
  };

  it.each([
    ['sender', 14, 200],
    ['sender', 16, 403],
    ['recipient', 0, 403],
  ])(
    'by the %s after %i minutes return status %i',
    async (role, age, status) => {
      const {message, [role]: user} = await createAgedMessage(age);

      const edit = await putRecord(user, buildUpdate(message));
      const deletion = await deleteRecord(user, message);

      expect([edit.status, deletion.status]).toEqual([status, status]);
    },
  );
});

describe('a block', () => {
  const createBlock = async () => {
    const fixture = await createChatFixture(server);
    const {org, sender, recipient, conversation} = fixture;
    const message = await createMessage(conversation, recipient);
    const path = `/orgs/${org.id}/blocks/${sender.id}`;
    assertSuccess(await recipient.sendRequest('PUT', path));
    return {...fixture, message, path};
  };

  it.each(['sender', 'recipient'])(
    'refuses a message by the %s',
    async role => {
      const {conversation, [role]: user} = await createBlock();

      const response = await putRecord(user, buildMessage(conversation, user));

      expect(response.body.code).toBe('recipient_unavailable');
    },
  );

  it('refuses a reaction', async () => {
    const {conversation, sender, message} = await createBlock();
    const routing = {type: 'reaction', parentId: message.id};

    const response = await putRecord(
      sender,
      buildMessage(conversation, sender, routing),
    );

    expect(response.body.code).toBe('recipient_unavailable');
  });

  it('is listed only for the member who made it', async () => {
    const {org, sender, recipient} = await createBlock();

    expect([
      (await listConversations(recipient, org)).blockedUserIds,
      (await listConversations(sender, org)).blockedUserIds,
    ]).toEqual([[sender.id], []]);
  });

  it('ends when it is deleted', async () => {
    const {conversation, sender, recipient, path} = await createBlock();

    await recipient.sendRequest('DELETE', path);

    const response = await putRecord(
      sender,
      buildMessage(conversation, sender),
    );
    expect(response.status).toBe(200);
  });
});
