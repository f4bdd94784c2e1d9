import {eq} from 'drizzle-orm';
import {subscriptions} from '../../db/schema/billing.js';
import {deletedOrgs, orgs} from '../../db/schema/orgs.js';
import {unreferencedFiles} from '../../db/schema/records.js';
import {toDriveApiError} from '../../drive/apiErrors.js';
import {PAST_TIME} from '../../drive/unreferencedFiles.js';
import {createForbiddenError, createInvalidRequestError} from '../../errors.js';
import {updatePlan} from '../billing/plan.js';
import {assertNoDeletionRequest} from '../me/deletionRequest.js';
import {
  createNotMemberError,
  findMember,
  listMemberIds,
  requireMember,
} from '../orgs/access.js';
import {insertOrg} from '../orgs/service.js';

const requireOwnedOrg = async (db, orgId, userId) => {
  const {org} = await requireMember(db, orgId, userId);
  if (org.ownerId !== userId) {
    throw createForbiddenError(`userId ${userId} does not own orgId ${orgId}`);
  }
  return org;
};

/** Permanently deletes a file, or a folder with its files. Resolves to false when Drive denies access. */
export const deleteDriveItem = async (context, ownerId, driveFileId) => {
  try {
    await context.getOwnerDrive(ownerId).deleteFile(driveFileId);
    return true;
  } catch (error) {
    if (['access_revoked', 'inaccessible'].includes(error.kind)) {
      return false;
    }
    throw toDriveApiError(error, context.logger);
  }
};

/**
 * Deletes the organisation's row and, by cascade, all that reference it. Its purchases pass to `successorId`.
 * Returns the ids of its members.
 */
const deleteOrgRows = async (
  db,
  org,
  {isFolderDeleted, successorId = null},
) => {
  const lockedRows = await db
    .select({id: orgs.id})
    .from(orgs)
    .where(eq(orgs.id, org.id))
    .for('update');
  if (lockedRows.length === 0) {
    throw createNotMemberError(org.id);
  }
  const memberIds = await listMemberIds(db, org.id);
  await db
    .update(subscriptions)
    .set({orgId: successorId})
    .where(eq(subscriptions.orgId, org.id));
  await db.delete(orgs).where(eq(orgs.id, org.id));
  await db.insert(deletedOrgs).values({id: org.id}).onConflictDoNothing();
  if (!isFolderDeleted) {
    // The file cleaner retries until Drive allows it, as after the owner's next grant.
    await db.insert(unreferencedFiles).values({
      driveFileId: org.driveFolderId,
      ownerId: org.ownerId,
      deleteAfter: PAST_TIME,
      isUpload: false,
    });
  }
  return memberIds;
};

/** On `org.changed`, a phone finds the organisation missing from its list and wipes its copy. */
const publishOrgDeletion = ({hub, recordFiles}, orgId, memberIds) => {
  recordFiles.evictOrg(orgId);
  hub.sendToUsers(memberIds, 'org.changed', {orgId});
};

/** The folder is deleted first, so a Drive failure leaves the rows that a retry needs. */
export const deleteOrg = async (context, orgId, userId) => {
  const org = await requireOwnedOrg(context.db, orgId, userId);
  const isFolderDeleted = await deleteDriveItem(
    context,
    userId,
    org.driveFolderId,
  );
  const memberIds = await context.db.transaction(db =>
    deleteOrgRows(db, org, {isFolderDeleted}),
  );
  publishOrgDeletion(context, orgId, memberIds);
};

/**
 * Replaces the organisation with the empty one that `request` describes. One transaction swaps the rows,
 * so the ownership limit does not apply. Idempotent on `request.id`.
 */
export const recreateOrg = async (context, orgId, user, request) => {
  if (request.id === orgId) {
    throw createInvalidRequestError(`id must differ from orgId ${orgId}`);
  }
  if (await findMember(context.db, request.id, user.id)) {
    return;
  }
  const org = await requireOwnedOrg(context.db, orgId, user.id);
  assertNoDeletionRequest(user);
  const isFolderDeleted = await deleteDriveItem(
    context,
    user.id,
    org.driveFolderId,
  );
  let memberIds = [];
  await insertOrg(context, user.id, request, async db => {
    memberIds = await deleteOrgRows(db, org, {
      isFolderDeleted,
      successorId: request.id,
    });
  });
  await updatePlan(context, request.id, user.id);
  publishOrgDeletion(context, orgId, memberIds);
};
