import {eq} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {createCoalescer} from '../coalescer.js';
import {orgs} from '../db/schema/orgs.js';
import {ApiError} from '../errors.js';
import {addHistoryEntry} from '../modules/history/entries.js';
import {createDisconnectedError} from '../modules/orgs/access.js';
import {runOrgTransaction} from '../modules/orgs/transaction.js';
import {toDriveApiError} from './apiErrors.js';

const FOLDER_CHECK_INTERVAL_MS = 60_000;
const DISCONNECT_REASON_BY_KIND = {
  inaccessible: 'folder_missing',
  access_revoked: 'access_revoked',
};

/** Tracks whether each organisation's folder is reachable, and turns Drive failures into API errors. */
export const createOrgStorage = context => {
  const {getOwnerDrive, logger} = context;

  const updateOrg = (orgId, changes, action) =>
    runOrgTransaction(context, orgId, async transaction => {
      if (
        Object.entries(changes).every(
          ([name, value]) => transaction.org[name] === value,
        )
      ) {
        return;
      }
      await transaction.db.update(orgs).set(changes).where(eq(orgs.id, orgId));
      if (action) {
        await addHistoryEntry(transaction, {
          actorId: null,
          action,
          details: changes,
        });
      }
      transaction.notifyOrgChanged();
    });

  const probeFolder = async org => {
    try {
      const {trashed} = await getOwnerDrive(org.ownerId).getMetadata(
        org.driveFolderId,
      );
      return trashed ? 'folder_trashed' : null;
    } catch (error) {
      if (error.kind in DISCONNECT_REASON_BY_KIND) {
        return DISCONNECT_REASON_BY_KIND[error.kind];
      }
      throw toDriveApiError(error, logger);
    }
  };

  const recentlyCheckedOrgIds = new LRUCache({
    max: 10_000,
    ttl: FOLDER_CHECK_INTERVAL_MS,
  });

  const folderChecks = createCoalescer(async (orgId, org) => {
    recentlyCheckedOrgIds.set(orgId, true);
    const disconnectReason = await probeFolder(org);
    await updateOrg(
      orgId,
      {disconnectReason},
      disconnectReason ? 'org.disconnected' : 'org.reconnected',
    );
    if (disconnectReason) {
      context.recordFiles.evictOrg(orgId);
    }
    return {disconnectReason};
  });

  /** Resolves to the `{disconnectReason}` of a check that starts after this call. */
  const checkFolder = org => folderChecks.requestRun(org.id, org);

  /** Starts a background check unless one ran within the interval. Drive accepts writes into a trashed folder. */
  const monitorFolder = org => {
    if (!recentlyCheckedOrgIds.has(org.id)) {
      checkFolder(org).catch(error =>
        logger.info({err: error, orgId: org.id}, 'folder check failed'),
      );
    }
  };

  /** Runs `call(ownerDrive)`. Throws `file_missing` when a file is gone but the folder is reachable. */
  const callDrive = async (org, call) => {
    try {
      return await call(getOwnerDrive(org.ownerId));
    } catch (error) {
      if (error.kind in DISCONNECT_REASON_BY_KIND) {
        const {disconnectReason} = await checkFolder(org);
        throw disconnectReason
          ? createDisconnectedError({...org, disconnectReason})
          : new ApiError(404, 'file_missing', error.message);
      }
      if (error.kind === 'full') {
        await updateOrg(org.id, {isDriveFull: true});
      }
      throw toDriveApiError(error, logger);
    }
  };

  /** Like `callDrive`, for a call that adds a file: success clears `isDriveFull`. */
  const writeToDrive = async (org, call) => {
    const result = await callDrive(org, call);
    if (org.isDriveFull) {
      await updateOrg(org.id, {isDriveFull: false});
    }
    return result;
  };

  return {checkFolder, monitorFolder, callDrive, writeToDrive};
};
