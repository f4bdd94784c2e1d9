import {randomUUID} from 'node:crypto';
import {buildKeyCreation, buildRecord, generateBase64} from './factories.js';
import {putRecord} from './requests.js';
import {assertSuccess} from './testServer.js';

/** Creates the direct conversation of two users, with its first key. Resolves to `{org, id, keyId}`. */
export const createConversation = async (org, user, peer) => {
  const {id} = assertSuccess(
    await user.sendRequest(
      'PUT',
      `/orgs/${org.id}/direct-conversations/${peer.id}`,
    ),
  );
  const key = buildKeyCreation(id, [user, peer]);
  assertSuccess(await user.sendRequest('POST', `/orgs/${org.id}/keys`, key));
  return {org, id, keyId: key.keyId};
};

/** Resolves to `{org, owner, sender, recipient, conversation}`. The owner is not a participant. */
export const createChatFixture = async ({createOrgFixture, addMember}) => {
  const {org, owner, member: sender} = await createOrgFixture();
  const recipient = await addMember(org, owner);
  const conversation = await createConversation(org, sender, recipient);
  return {org, owner, sender, recipient, conversation};
};

export const buildMessage = ({org, id, keyId}, author, overrides) =>
  buildRecord(org, author, {
    type: 'message',
    parentId: id,
    keyId,
    ...overrides,
  });

/** Commits a message. Resolves to its write, with the committed `sequence`. */
export const createMessage = async (conversation, author) => {
  const message = buildMessage(conversation, author);
  const {sequence} = assertSuccess(await putRecord(author, message));
  return {...message, sequence};
};

export const listConversations = async (user, org) =>
  assertSuccess(await user.sendRequest('GET', `/orgs/${org.id}/conversations`));

export const buildGrants = users =>
  users.map(user => ({userId: user.id, wrappedKey: generateBase64(80)}));

/** A report of `sender` by `recipient`, shared with `owner`. */
export const buildReport = (fixture, overrides) => ({
  id: randomUUID(),
  conversationId: fixture.conversation.id,
  reportedUserId: fixture.sender.id,
  sharedKeys: generateBase64(120),
  grants: buildGrants([fixture.recipient, fixture.owner]),
  ...overrides,
});
