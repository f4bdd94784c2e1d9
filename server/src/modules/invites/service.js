import {and, desc, eq, gt} from 'drizzle-orm';
import {invites} from '../../db/schema/orgs.js';
import {DAY_MS} from '../../durations.js';
import {
  createIdConflictError,
  createInvalidRequestError,
  createNotFoundError,
} from '../../errors.js';
import {addHistoryEntry} from '../history/entries.js';
import {assertCurrentKey, listScopeKeys} from '../keys/grants.js';
import {requireAdmin} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';

// Base64 length of a key with its id, with a wide margin.
const MAX_WRAPPED_LENGTH_PER_KEY = 512;

const computeExpiry = expiresInDays =>
  new Date(Date.now() + expiresInDays * DAY_MS);

const matchOpenInvites = orgId =>
  and(eq(invites.orgId, orgId), gt(invites.expiresAt, new Date()));

const serializeInvite = async (secrets, invite) => ({
  id: invite.id,
  createdBy: invite.createdBy,
  usesLeft: invite.usesLeft,
  expiresAt: invite.expiresAt,
  ...JSON.parse(await secrets.decryptText(invite.encryptedSecrets)).code,
});

export const listInvites = async ({db, secrets}, orgId, userId) => {
  await requireAdmin(db, orgId, userId);
  const rows = await db
    .select()
    .from(invites)
    .where(matchOpenInvites(orgId))
    .orderBy(desc(invites.createdAt));
  return Promise.all(rows.map(row => serializeInvite(secrets, row)));
};

const assertWrappedKeysLength = async ({db, org}, wrappedKeys) => {
  const orgKeys = await listScopeKeys(db, org.id, org.id);
  const maxLength = orgKeys.length * MAX_WRAPPED_LENGTH_PER_KEY;
  if (wrappedKeys.length > maxLength) {
    throw createInvalidRequestError(
      `wrappedKeys length must be at most ${maxLength}, received ${wrappedKeys.length}`,
    );
  }
};

export const createInvite = (context, orgId, userId, request) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db} = transaction;
    const {secrets} = context;
    const {id, keyId, wrappedKeys, wrappedCode} = request;
    await requireAdmin(db, orgId, userId);
    await assertCurrentKey(db, {scopeId: orgId, keyId, userId});
    await assertWrappedKeysLength(transaction, wrappedKeys);
    const lookupHash = secrets.computeHmac(request.lookupToken);
    const {rowCount} = await db
      .insert(invites)
      .values({
        id,
        orgId,
        lookupHash,
        encryptedSecrets: await secrets.encryptText(
          JSON.stringify({wrappedKeys, code: {keyId, wrappedCode}}),
        ),
        createdBy: userId,
        usesLeft: request.usesLeft,
        expiresAt: computeExpiry(request.expiresInDays),
      })
      .onConflictDoNothing();
    const [invite] = await db
      .select()
      .from(invites)
      .where(
        and(
          eq(invites.id, id),
          eq(invites.orgId, orgId),
          eq(invites.lookupHash, lookupHash),
        ),
      );
    if (!invite) {
      throw createIdConflictError('id or lookupToken of inviteId', id);
    }
    if (rowCount > 0) {
      await addHistoryEntry(transaction, {
        actorId: userId,
        action: 'invite.created',
        targetRef: id,
      });
    }
    return serializeInvite(secrets, invite);
  });

export const updateInvite = async (
  {db, secrets},
  {orgId, inviteId},
  userId,
  {usesLeft, expiresInDays},
) => {
  await requireAdmin(db, orgId, userId);
  const [invite] = await db
    .update(invites)
    .set({usesLeft, expiresAt: expiresInDays && computeExpiry(expiresInDays)})
    .where(and(matchOpenInvites(orgId), eq(invites.id, inviteId)))
    .returning();
  if (!invite) {
    throw createNotFoundError('inviteId', inviteId);
  }
  return serializeInvite(secrets, invite);
};

export const revokeInvite = (context, {orgId, inviteId}, userId) =>
  runOrgTransaction(context, orgId, async transaction => {
    await requireAdmin(transaction.db, orgId, userId);
    const {rowCount} = await transaction.db
      .delete(invites)
      .where(and(eq(invites.orgId, orgId), eq(invites.id, inviteId)));
    if (rowCount > 0) {
      await addHistoryEntry(transaction, {
        actorId: userId,
        action: 'invite.revoked',
        targetRef: inviteId,
      });
    }
  });
