import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {records} from '../src/db/schema/records.js';
import {deriveTeamConversationId} from '../src/modules/chat/conversationIds.js';
import {deleteOrphanedConversations} from '../src/modules/chat/retention.js';
import {buildReport, createChatFixture, createMessage} from './support/chat.js';
import {failRowChanges} from './support/database.js';
import {buildKeyCreation} from './support/factories.js';
import {createRecord, deleteRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const server = setUpServer({environment: {LOG_LEVEL: 'error'}});
const {backend} = server;

/** Resolves to the message of a team that was deleted afterwards. */
const createDeletedTeamMessage = async ({isReported} = {}) => {
  const fixture = await createChatFixture(server);
  const {org, owner, sender, recipient} = fixture;
  const path = `/orgs/${org.id}`;
  const team = await createRecord(org, owner, {type: 'team'});
  await owner.sendRequest('PUT', `${path}/teams/${team.id}/members`, {
    userIds: [sender.id, recipient.id],
  });
  const id = deriveTeamConversationId(org.id, team.id);
  const key = buildKeyCreation(id, [sender, recipient]);
  await sender.sendRequest('POST', `${path}/keys`, key);
  const message = await createMessage({org, id, keyId: key.keyId}, sender);
  if (isReported) {
    const report = buildReport(fixture, {conversationId: id});
    assertSuccess(
      await recipient.sendRequest('POST', `${path}/reports`, report),
    );
  }
  assertSuccess(await deleteRecord(owner, team));
  return message;
};

const isDeleted = async message => {
  const [row] = await backend.context.db
    .select()
    .from(records)
    .where(eq(records.id, message.id));
  return row.isDeleted;
};

it("deletes a deleted team's messages", async () => {
  const message = await createDeletedTeamMessage();

  await deleteOrphanedConversations(backend.context);

  expect(await isDeleted(message)).toBe(true);
});

it("keeps a deleted team's messages while a report about them is pending", async () => {
  const message = await createDeletedTeamMessage({isReported: true});

  await deleteOrphanedConversations(backend.context);

  expect(await isDeleted(message)).toBe(false);
});

it('continues after a conversation that cannot be deleted', async () => {
  const {parentId} = await createDeletedTeamMessage();
  const laterMessage = await createDeletedTeamMessage();
  await failRowChanges(backend, {
    tableName: 'conversations',
    operation: 'delete',
    condition: `old.id = '${parentId}'`,
  });

  await deleteOrphanedConversations(backend.context);

  expect(await isDeleted(laterMessage)).toBe(true);
});
