import {and, eq, inArray, not, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {keyGrants, keys} from '../../db/schema/keys.js';
import {ApiError} from '../../errors.js';

/** SQL condition on `keys`: neither retired nor expired. */
export const matchCurrentKeys = () =>
  sql`(not ${keys.isRetired} and coalesce(${keys.expiresAt} > now(), true))`;

export const listScopeKeys = (db, orgId, scopeId) =>
  db
    .select()
    .from(keys)
    .where(and(eq(keys.orgId, orgId), eq(keys.scopeId, scopeId)));

export const listGrants = (db, orgId, userId) =>
  db
    .select({
      keyId: keys.id,
      scopeId: keys.scopeId,
      isRetired: not(matchCurrentKeys()),
      wrappedKey: keyGrants.wrappedKey,
    })
    .from(keyGrants)
    .innerJoin(keys, eq(keys.id, keyGrants.keyId))
    .where(and(eq(keyGrants.userId, userId), eq(keys.orgId, orgId)))
    .orderBy(keys.createdAt, keys.id);

/** Inserts or replaces `{keyId, userId, wrappedKey}` rows. */
export const saveGrants = (db, grants) =>
  db
    .insert(keyGrants)
    .values(grants)
    .onConflictDoUpdate({
      target: [keyGrants.userId, keyGrants.keyId],
      set: {wrappedKey: sql`excluded.wrapped_key`},
    });

/** Deletes the user's grants for every scope of the organisation. */
export const deleteGrants = ({db, org}, userId) =>
  db
    .delete(keyGrants)
    .where(
      and(
        eq(keyGrants.userId, userId),
        inArray(
          keyGrants.keyId,
          db.select({id: keys.id}).from(keys).where(eq(keys.orgId, org.id)),
        ),
      ),
    );

export const deleteScopeGrants = ({db, org}, scopeId, userIds) =>
  db.delete(keyGrants).where(
    and(
      inArray(keyGrants.userId, userIds),
      inArray(
        keyGrants.keyId,
        db
          .select({id: keys.id})
          .from(keys)
          .where(and(eq(keys.orgId, org.id), eq(keys.scopeId, scopeId))),
      ),
    ),
  );

/** Retires the scope's key, if it matches the optional `condition`. */
export const retireKey = ({db, org}, scopeId, condition) =>
  db
    .update(keys)
    .set({isRetired: true})
    .where(
      and(
        eq(keys.orgId, org.id),
        eq(keys.scopeId, scopeId),
        not(keys.isRetired),
        condition,
      ),
    );

const selectCurrentKey = definePreparedQuery('select_current_key', db =>
  db
    .select({id: keys.id})
    .from(keys)
    .innerJoin(keyGrants, eq(keyGrants.keyId, keys.id))
    .where(
      and(
        eq(keys.id, sql.placeholder('keyId')),
        eq(keys.scopeId, sql.placeholder('scopeId')),
        eq(keyGrants.userId, sql.placeholder('userId')),
        matchCurrentKeys(),
      ),
    ),
);

/** Throws `stale_key` unless `keyId` is the scope's current key and is granted to `userId`. */
export const assertCurrentKey = async (db, {scopeId, keyId, userId}) => {
  const [key] = await selectCurrentKey(db, {scopeId, keyId, userId});
  if (!key) {
    throw new ApiError(
      409,
      'stale_key',
      `keyId ${keyId} is not the current key of scopeId ${scopeId}`,
    );
  }
};
