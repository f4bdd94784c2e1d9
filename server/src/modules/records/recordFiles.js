import {LRUCache} from 'lru-cache';
import PQueue from 'p-queue';
import {uploadContent} from '../../drive/unreferencedFiles.js';
import {computeSha256} from '../../secrets.js';
import {decodeArchive} from '../archives/format.js';
import {discardArchive} from '../archives/invalidation.js';
import {planDownloads} from '../archives/lookup.js';

const CACHE_MAX_BYTES = 64 * 1024 * 1024;
// Half the concurrency of an owner's queue, so that a large read cannot delay a screen's small one.
const MAX_DOWNLOADS_PER_READ = 32;

// Keyed by content hash, so that a cache hit is also a verified one.
const buildCacheKey = (orgId, contentHash) => `${orgId}:${contentHash}`;

/** Reads and writes the drive files of records, through a bounded in-memory cache of ciphertext. */
export const createRecordFiles = async context => {
  const {db, orgStorage, logger, pubSub} = context;
  const cache = new LRUCache({
    maxSize: CACHE_MAX_BYTES,
    sizeCalculation: envelope => envelope.ciphertext.length,
  });
  const downloadsByFileId = new Map();

  /** Resolves to null when the file is missing or does not match its `contentHash`. */
  const downloadContent = async (
    org,
    {driveFileId, byteLength, contentHash},
  ) => {
    try {
      // One byte more than expected is requested, so that appended data fails the hash check.
      const content = await orgStorage.callDrive(org, drive =>
        drive.downloadFile(driveFileId, {start: 0, end: byteLength}),
      );
      if (computeSha256(content) === contentHash) {
        return content;
      }
    } catch (error) {
      if (error.code !== 'file_missing') {
        throw error;
      }
    }
    logger.warn(
      {orgId: org.id, driveFileId},
      'drive file is missing or altered',
    );
    return null;
  };

  /**
   * Caches the envelopes of an archive, or of a record file, which is an archive of one line.
   * Resolves to false for a damaged file. Concurrent calls share one download.
   */
  const cacheFile = (org, file) => {
    const cacheContent = content => {
      for (const line of content ? decodeArchive(content) : []) {
        cache.set(buildCacheKey(org.id, computeSha256(line)), JSON.parse(line));
      }
      return content !== null;
    };
    if (!downloadsByFileId.has(file.driveFileId)) {
      const download = downloadContent(org, file)
        .then(cacheContent)
        .finally(() => downloadsByFileId.delete(file.driveFileId));
      downloadsByFileId.set(file.driveFileId, download);
    }
    return downloadsByFileId.get(file.driveFileId);
  };

  const cacheArchive = async (org, archive) => {
    if (!(await cacheFile(org, archive))) {
      await discardArchive(context, archive);
    }
  };

  /** Returns one envelope per row: null for a tombstone or a damaged file. */
  const readEnvelopes = async (org, rows) => {
    const getCachedEnvelope = row =>
      cache.get(buildCacheKey(org.id, row.contentHash)) ?? null;
    const envelopesByRow = new Map(
      rows.map(row => [row, getCachedEnvelope(row)]),
    );
    const uncachedRows = rows.filter(
      row => !row.isDeleted && !envelopesByRow.get(row),
    );

    const readRow = async row => {
      if (!getCachedEnvelope(row)) {
        await cacheFile(org, row);
      }
      envelopesByRow.set(row, getCachedEnvelope(row));
    };
    const runDownload = async download => {
      if (download.archive) {
        await cacheArchive(org, download.archive);
      }
      await Promise.all(download.rows.map(readRow));
    };

    if (uncachedRows.length > 0) {
      const downloads = await planDownloads(db, org.id, uncachedRows);
      const queue = new PQueue({concurrency: MAX_DOWNLOADS_PER_READ});
      await queue
        .addAll(downloads.map(download => () => runDownload(download)))
        .finally(() => queue.clear());
    }
    return rows.map(row => envelopesByRow.get(row));
  };

  /** Writes an uncommitted file and returns its index columns. Throws `DriveError`. */
  const uploadFile = async (org, envelope, priority) => {
    const file = await uploadContent(
      context,
      org,
      Buffer.from(JSON.stringify(envelope)),
      priority,
    );
    cache.set(buildCacheKey(org.id, file.contentHash), envelope);
    return file;
  };

  await pubSub.subscribe('evicted_orgs', orgId =>
    [...cache.keys()]
      .filter(key => key.startsWith(orgId))
      .forEach(key => cache.delete(key)),
  );

  return {
    uploadFile,
    readEnvelopes,
    cacheArchive,
    /** Like `uploadFile`, for an organisation that exists. Throws `ApiError`. */
    writeFile: (org, envelope, priority) =>
      orgStorage.writeToDrive(org, () => uploadFile(org, envelope, priority)),
    /** Drops the organisation's ciphertext from every instance's memory. */
    evictOrg: orgId => pubSub.publish('evicted_orgs', orgId),
  };
};
