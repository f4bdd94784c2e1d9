import {eq} from 'drizzle-orm';
import {orgs} from '../../db/schema/orgs.js';
import {unreferencedFiles} from '../../db/schema/records.js';
import {toDriveApiError} from '../../drive/orgStorage.js';
import {createForbiddenError, createInvalidRequestError} from '../../errors.js';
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

/** Permanently deletes a file, or a folder with its files. Resolves to false when the owner's grant is revoked. */
export const deleteDriveItem = async (context, ownerId, driveFileId) => {
  try {
    await context.getOwnerDrive(ownerId).deleteFile(driveFileId);
  } catch (error) {
    if (error.kind === 'access_revoked') {
      return false;
    }
    if (error.kind !== 'inaccessible') {
      throw toDriveApiError(error, context.logger);
    }
  }
  return true;
};

/** Deletes the organisation's row and, by cascade, all that reference it. Returns the ids of its members. */
const deleteOrgRows = async (db, org, isFolderDeleted) => {
  const lockedRows = await db
    .select({id: orgs.id})
    .from(orgs)
    .where(eq(orgs.id, org.id))
    .for('update');
  if (lockedRows.length === 0) {
    throw createNotMemberError(org.id);
  }
  const memberIds = await listMemberIds(db, org.id);
  await db.delete(orgs).where(eq(orgs.id, org.id));
  if (!isFolderDeleted) {
    // The file cleaner deletes the folder after the owner's next grant.
    await db.insert(unreferencedFiles).values({
      driveFileId: org.driveFolderId,
      ownerId: org.ownerId,
      deleteAfter: new Date(),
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
    deleteOrgRows(db, org, isFolderDeleted),
  );
  publishOrgDeletion(context, orgId, memberIds);
};

/**
 * Replaces the organisation with the empty one that `request` describes. One transaction swaps the rows,
 * so the ownership limit does not apply. Idempotent on `request.id`.
 */
export const recreateOrg = async (context, orgId, userId, request) => {
  if (request.id === orgId) {
    throw createInvalidRequestError(`id must differ from orgId ${orgId}`);
  }
  if (await findMember(context.db, request.id, userId)) {
    return;
  }
  const org = await requireOwnedOrg(context.db, orgId, userId);
  const isFolderDeleted = await deleteDriveItem(
    context,
    userId,
    org.driveFolderId,
  );
  let memberIds = [];
  await insertOrg(context, userId, request, async db => {
    memberIds = await deleteOrgRows(db, org, isFolderDeleted);
  });
  publishOrgDeletion(context, orgId, memberIds);
};
