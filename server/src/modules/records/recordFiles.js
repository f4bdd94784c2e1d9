import {LRUCache} from 'lru-cache';
import {reserveUpload} from '../../drive/unreferencedFiles.js';
import {computeSha256} from '../../secrets.js';

const CACHE_MAX_BYTES = 64 * 1024 * 1024;

const buildCacheKey = (orgId, driveFileId) => `${orgId}:${driveFileId}`;

/** Reads and writes the drive files of records, through a bounded in-memory cache of ciphertext. */
export const createRecordFiles = context => {
  const {getOwnerDrive, orgStorage, logger} = context;

  /** Resolves to undefined when the file is missing or does not match `contentHash`. */
  const downloadEnvelope = async (org, row) => {
    try {
      // One byte more than expected is requested, so that appended data fails the hash check.
      const content = await orgStorage.callDrive(org, drive =>
        drive.downloadFile(row.driveFileId, {start: 0, end: row.byteLength}),
      );
      if (computeSha256(content) === row.contentHash) {
        return JSON.parse(content);
      }
    } catch (error) {
      if (error.code !== 'file_missing') {
        throw error;
      }
    }
    logger.warn(
      {orgId: org.id, recordId: row.id},
      'record file is missing or altered',
    );
    return undefined;
  };

  const cache = new LRUCache({
    maxSize: CACHE_MAX_BYTES,
    sizeCalculation: envelope => envelope.ciphertext.length,
    ignoreFetchAbort: true,
    fetchMethod: (key, staleValue, {context: {org, row}}) =>
      downloadEnvelope(org, row),
  });

  const readEnvelope = async (org, row) =>
    row.isDeleted
      ? null
      : ((await cache.fetch(buildCacheKey(org.id, row.driveFileId), {
          context: {org, row},
        })) ?? null);

  /** Writes an uncommitted file and returns its index columns. Throws `DriveError`. */
  const uploadFile = async (org, envelope, priority) => {
    const content = Buffer.from(JSON.stringify(envelope));
    const driveFileId = await reserveUpload(context, org.ownerId);
    await getOwnerDrive(org.ownerId).createFile({
      fileId: driveFileId,
      folderId: org.driveFolderId,
      content,
      priority,
    });
    cache.set(buildCacheKey(org.id, driveFileId), envelope);
    return {
      driveFileId,
      contentHash: computeSha256(content),
      byteLength: content.length,
    };
  };

  return {
    uploadFile,
    /** Like `uploadFile`, for an organisation that exists. Throws `ApiError`. */
    writeFile: (org, envelope, priority) =>
      orgStorage.writeToDrive(org, () => uploadFile(org, envelope, priority)),
    /** Returns one envelope per row: null for a tombstone or a damaged file. */
    readEnvelopes: (org, rows) =>
      Promise.all(rows.map(row => readEnvelope(org, row))),
    evictOrg: orgId =>
      [...cache.keys()]
        .filter(key => key.startsWith(orgId))
        .forEach(key => cache.delete(key)),
  };
};
