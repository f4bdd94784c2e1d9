import {eq} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {keys} from '../../db/schema/keys.js';
import {memberships, orgs} from '../../db/schema/orgs.js';
import {toDriveApiError} from '../../drive/orgStorage.js';
import {commitUpload, reserveUpload} from '../../drive/unreferencedFiles.js';
import {ApiError} from '../../errors.js';
import {addHistoryEntry} from '../history/entries.js';
import {saveGrants} from '../keys/grants.js';
import {commitWrite, toProfileInput} from '../records/write.js';
import {findMember} from './access.js';
import {runOrgTransaction} from './transaction.js';

const FREE_OWNED_ORG_LIMIT = 1;
const PRO_OWNED_ORG_LIMIT = 10;

const assertCanOwnAnotherOrg = async (db, userId) => {
  const ownedOrgs = await db
    .select({plan: orgs.plan})
    .from(orgs)
    .where(eq(orgs.ownerId, userId));
  const limit = ownedOrgs.some(org => org.plan === 'pro')
    ? PRO_OWNED_ORG_LIMIT
    : FREE_OWNED_ORG_LIMIT;
  if (ownedOrgs.length >= limit) {
    throw new ApiError(
      403,
      'org_limit_reached',
      `userId ${userId} owns ${ownedOrgs.length} organisations, limit ${limit}`,
    );
  }
};

/** Creates the folder and the owner's profile file, both as uncommitted uploads. */
const createDriveFiles = async (context, ownerId, {id, name, profile}) => {
  try {
    const driveFolderId = await reserveUpload(context, ownerId);
    await context
      .getOwnerDrive(ownerId)
      .createFolder({folderId: driveFolderId, name: `Ourfold - ${name}`});
    const profileFile = await context.recordFiles.uploadFile(
      {id, ownerId, driveFolderId},
      profile.envelope,
    );
    return {driveFolderId, profileFile};
  } catch (error) {
    if (error.kind === 'access_revoked') {
      throw new ApiError(403, 'drive_access_required', error.message);
    }
    throw toDriveApiError(error, context.logger);
  }
};

/** Creates the folder, then the rows. `beforeInsert(db)` runs in their transaction, under the lock on the user's row. */
export const insertOrg = async (context, userId, request, beforeInsert) => {
  const {id, name, wrappedKey, profile} = request;
  const {driveFolderId, profileFile} = await createDriveFiles(
    context,
    userId,
    request,
  );

  await context.db.transaction(async db => {
    // The lock on the user's row serializes the limit check.
    await db
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (await findMember(db, id, userId)) {
      return;
    }
    await beforeInsert(db);
    const orgInsert = await db
      .insert(orgs)
      .values({id, name, ownerId: userId, driveFolderId})
      .onConflictDoNothing();
    const keyInsert = await db
      .insert(keys)
      .values({id, orgId: id, scopeId: id})
      .onConflictDoNothing();
    if (orgInsert.rowCount === 0 || keyInsert.rowCount === 0) {
      throw new ApiError(409, 'id_conflict', `id ${id} is already in use`);
    }
    await commitUpload(db, driveFolderId);
    await db.insert(memberships).values({orgId: id, userId, role: 'admin'});
    await saveGrants(db, [{keyId: id, userId, wrappedKey}]);
    await runOrgTransaction({...context, db}, id, async transaction => {
      await commitWrite(
        transaction,
        userId,
        toProfileInput(id, userId, profile),
        profileFile,
      );
      await addHistoryEntry(transaction, {
        actorId: userId,
        action: 'org.created',
      });
    });
  });
};

/** Idempotent on `request.id`, which is also the id of the organisation's first key. */
export const createOrg = async (context, user, request) => {
  if (await findMember(context.db, request.id, user.id)) {
    return;
  }
  if (user.deletionRequestedAt) {
    throw new ApiError(
      409,
      'account_deletion_pending',
      `userId ${user.id} has requested account deletion`,
    );
  }
  await assertCanOwnAnotherOrg(context.db, user.id);
  await insertOrg(context, user.id, request, db =>
    assertCanOwnAnotherOrg(db, user.id),
  );
};
