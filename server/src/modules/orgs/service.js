import {eq} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {keys} from '../../db/schema/keys.js';
import {deletedOrgs, memberships, orgs} from '../../db/schema/orgs.js';
import {toDriveApiError} from '../../drive/apiErrors.js';
import {commitUpload, reserveUpload} from '../../drive/unreferencedFiles.js';
import {ApiError, createIdConflictError} from '../../errors.js';
import {addHistoryEntry} from '../history/entries.js';
import {saveGrants} from '../keys/grants.js';
import {assertNoDeletionRequest} from '../me/deletionRequest.js';
import {commitWrite, toProfileInput} from '../records/write.js';
import {findMember, listOwnedOrgs} from './access.js';
import {runOrgTransaction} from './transaction.js';

const FREE_OWNED_ORG_LIMIT = 1;
const PRO_OWNED_ORG_LIMIT = 10;

const assertCanOwnOrg = async (db, userId, orgId) => {
  const otherOrgs = (await listOwnedOrgs(db, userId)).filter(
    org => org.id !== orgId,
  );
  const limit = otherOrgs.some(org => org.plan === 'pro')
    ? PRO_OWNED_ORG_LIMIT
    : FREE_OWNED_ORG_LIMIT;
  if (otherOrgs.length >= limit) {
    throw new ApiError(
      403,
      'org_limit_reached',
      `userId ${userId} owns ${otherOrgs.length} organisations, limit ${limit}`,
    );
  }
};

/** Returns false when `id` belongs to another organisation, a deleted one or a key. */
const insertOrgAndKey = async (db, org) => {
  const {id} = org;
  const orgInsert = await db.insert(orgs).values(org).onConflictDoNothing();
  if (
    orgInsert.rowCount === 0 ||
    (await db.$count(deletedOrgs, eq(deletedOrgs.id, id))) > 0
  ) {
    return false;
  }
  const keyInsert = await db
    .insert(keys)
    .values({id, orgId: id, scopeId: id})
    .onConflictDoNothing();
  return keyInsert.rowCount > 0;
};

const commitOrg = (context, {org, request, profileFile, beforeCommit}) =>
  context.db.transaction(async db => {
    const {id, ownerId: userId} = org;
    // The lock on the user's row serializes the limit check.
    await db
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (await findMember(db, id, userId)) {
      return;
    }
    if (!(await insertOrgAndKey(db, org))) {
      throw createIdConflictError('id', id);
    }
    await commitUpload(db, org.driveFolderId);
    await db.insert(memberships).values({orgId: id, userId, role: 'admin'});
    await saveGrants(db, [{keyId: id, userId, wrappedKey: request.wrappedKey}]);
    await beforeCommit(db);
    await runOrgTransaction({...context, db}, id, async transaction => {
      const input = toProfileInput(id, userId, request.profile);
      await commitWrite(transaction, userId, input, profileFile);
      await addHistoryEntry(transaction, {
        actorId: userId,
        action: 'org.created',
      });
    });
  });

/** Runs `work(driveFolderId)` with a new folder, which is then deleted unless `work` committed it. */
const runWithNewFolder = async (context, {ownerId, name}, work) => {
  const folderId = await reserveUpload(context, ownerId);
  await context
    .getOwnerDrive(ownerId)
    .createFolder({folderId, name: `Ourfold - ${name}`});
  try {
    await work(folderId);
  } finally {
    await context.fileCleaner.deleteNow(folderId);
  }
};

/** Creates the folder, then the rows. `beforeCommit(db)` runs in their transaction, under the lock on the owner's row. */
export const insertOrg = async (context, ownerId, request, beforeCommit) => {
  const {id, name, profile} = request;
  try {
    await runWithNewFolder(context, {ownerId, name}, async driveFolderId => {
      const org = {id, name, ownerId, driveFolderId};
      const profileFile = await context.recordFiles.uploadFile(
        org,
        profile.envelope,
      );
      await commitOrg(context, {org, request, profileFile, beforeCommit});
    });
  } catch (error) {
    if (error.kind === 'access_revoked') {
      throw new ApiError(403, 'drive_access_required', error.message);
    }
    throw toDriveApiError(error, context.logger);
  }
};

/** Idempotent on `request.id`, which is also the id of the organisation's first key. */
export const createOrg = async (context, user, request) => {
  if (await findMember(context.db, request.id, user.id)) {
    return;
  }
  assertNoDeletionRequest(user);
  const assertWithinLimit = db => assertCanOwnOrg(db, user.id, request.id);
  await assertWithinLimit(context.db);
  await insertOrg(context, user.id, request, assertWithinLimit);
};
