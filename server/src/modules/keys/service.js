import {and, eq, not} from 'drizzle-orm';
import {keyGrants, keys} from '../../db/schema/keys.js';
import {
  ApiError,
  createForbiddenError,
  createInvalidRequestError,
} from '../../errors.js';
import {requireMember} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {matchCurrentKeys, retireKey, saveGrants} from './grants.js';
import {generateKeyExpiry, listKeyHolders} from './scopes.js';

export const hasSameIds = (actualIds, expectedIds) =>
  [...actualIds].sort().join() === [...expectedIds].sort().join();

/**
 * Creates a scope's next key with all its grants. This is a compare-and-swap: it fails with `key_conflict`
 * when the scope has a current key, or when the request does not account for exactly the scope's members.
 */
export const createKey = (
  context,
  orgId,
  userId,
  {keyId, scopeId, grants, skippedUserIds},
) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db, notifyOrgChanged} = transaction;
    await requireMember(db, orgId, userId);
    const holderIds = await listKeyHolders(db, orgId, scopeId);
    const hasFirstKey =
      (await db.$count(
        keyGrants,
        and(eq(keyGrants.userId, userId), eq(keyGrants.keyId, orgId)),
      )) > 0;
    if (!holderIds.includes(userId) || !hasFirstKey) {
      throw createForbiddenError(
        `userId ${userId} cannot create a key for scopeId ${scopeId}`,
      );
    }
    const granteeIds = grants.map(grant => grant.userId);
    if (!granteeIds.includes(userId)) {
      throw createInvalidRequestError(`grants must include userId ${userId}`);
    }
    if (!hasSameIds([...granteeIds, ...skippedUserIds], holderIds)) {
      throw new ApiError(
        409,
        'key_conflict',
        `grants and skippedUserIds must list the ${holderIds.length} members of scopeId ${scopeId}`,
      );
    }
    await retireKey(transaction, scopeId, not(matchCurrentKeys()));
    const expiresAt = generateKeyExpiry(orgId, scopeId);
    const {rowCount} = await db
      .insert(keys)
      .values({id: keyId, orgId, scopeId, expiresAt})
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new ApiError(
        409,
        'key_conflict',
        `scopeId ${scopeId} already has a current key`,
      );
    }
    await saveGrants(
      db,
      grants.map(grant => ({...grant, keyId})),
    );
    notifyOrgChanged(holderIds);
  });

export const getKeyHolders = async ({db}, {orgId, scopeId}, userId) => {
  await requireMember(db, orgId, userId);
  const userIds = await listKeyHolders(db, orgId, scopeId);
  if (!userIds.includes(userId)) {
    throw createForbiddenError(
      `userId ${userId} is not a member of scopeId ${scopeId}`,
    );
  }
  return userIds;
};
