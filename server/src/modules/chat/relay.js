import {and, eq, isNull, ne, not, notExists, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {participants} from '../../db/schema/chat.js';
import {keyGrants, keys} from '../../db/schema/keys.js';
import {memberships, orgs} from '../../db/schema/orgs.js';
import {records} from '../../db/schema/records.js';
import {matchCurrentKeys} from '../keys/grants.js';
import {writeRecord} from '../records/write.js';
import {
  ADDRESS_PLACEHOLDERS,
  matchActiveMembership,
  matchParticipant,
  matchReachablePeer,
} from './access.js';

const recipientGrants = alias(keyGrants, 'recipient_grants');

/**
 * Selects the recipients of a new message as one array, which is empty when the sender may not write it.
 * A change of participants retires the key, so the holders of the current key are the participants.
 */
const selectRecipients = definePreparedQuery('select_relay_recipients', db => {
  const {orgId, conversationId, userId} = ADDRESS_PLACEHOLDERS;
  const keyId = sql.placeholder('keyId');
  const recordId = sql.placeholder('recordId');
  const isOrgWritable = and(
    isNull(orgs.disconnectReason),
    not(orgs.isDriveFull),
    or(not(orgs.isPaused), eq(memberships.role, 'admin')),
  );

  return db
    .select({userIds: sql`coalesce(json_agg(${recipientGrants.userId}), '[]')`})
    .from(participants)
    .innerJoin(memberships, matchActiveMembership())
    .innerJoin(orgs, eq(orgs.id, participants.orgId))
    .innerJoin(keys, and(eq(keys.id, keyId), eq(keys.orgId, orgId)))
    .innerJoin(keyGrants, eq(keyGrants.keyId, keys.id))
    .innerJoin(recipientGrants, eq(recipientGrants.keyId, keys.id))
    .where(
      and(
        matchParticipant(ADDRESS_PLACEHOLDERS),
        matchReachablePeer(),
        isOrgWritable,
        eq(keys.scopeId, conversationId),
        matchCurrentKeys(),
        eq(keyGrants.userId, userId),
        ne(recipientGrants.userId, userId),
        notExists(db.select().from(records).where(eq(records.id, recordId))),
      ),
    );
});

const listRecipientIds = async (db, message) => {
  const [{userIds}] = await selectRecipients(db, message);
  return userIds;
};

// Media can be downloaded only once its record is committed, so a message with media is not relayed.
const isRelayable = (input, userId) =>
  input.expectedVersion === 0 &&
  input.authorId === userId &&
  input.mediaRefs.length === 0;

/**
 * Writes a message. A drive write takes about a second, so connected recipients get a new message first,
 * and a retraction if the write then fails. `writeRecord` alone decides whether it is stored.
 */
export const sendMessage = async (context, {orgId, userId, input}) => {
  const {id: recordId, parentId: conversationId, keyId, envelope} = input;
  const address = {orgId, conversationId, recordId};
  const recipientIds = isRelayable(input, userId)
    ? await listRecipientIds(context.db, {...address, userId, keyId})
    : [];

  context.hub.sendToUsers(recipientIds, 'message.send', {
    ...address,
    authorId: userId,
    keyId,
    envelope,
    createdAt: new Date(),
  });
  try {
    return await writeRecord(context, {orgId, userId, input});
  } catch (error) {
    context.hub.sendToUsers(recipientIds, 'message.retracted', address);
    throw error;
  }
};
