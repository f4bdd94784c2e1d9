import {createHash} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {LRUCache} from 'lru-cache';
import pRetry from 'p-retry';
import {createAccessTokenCache} from './accessTokens.js';
import {DriveError} from './driveError.js';
import {WRITE_PRIORITY, createOwnerQueue} from './ownerQueue.js';

const ID_BATCH_SIZE = 100;
// Drive requires a multiple of 256 KiB.
const TRANSFER_CHUNK_BYTES = 2 * 1024 * 1024;
// Short enough to answer within the app's 15 s timeout.
const RETRY_OPTIONS = {
  retries: 3,
  minTimeout: 200,
  randomize: true,
  maxRetryTime: 7000,
};
// A write is not retried after a timeout. If the retry were committed and later deleted, the first attempt
// could still create the file. Failing leaves the reservation, whose expiry deletes it.
const RETRYABLE_WRITE_KINDS = ['throttled', 'unavailable', 'token_expired'];
const RETRYABLE_READ_KINDS = [...RETRYABLE_WRITE_KINDS, 'timeout'];

async function* splitIntoChunks(stream, chunkBytes) {
  let parts = [];
  let byteCount = 0;
  for await (const part of stream) {
    parts.push(part);
    byteCount += part.length;
    while (byteCount >= chunkBytes) {
      const bytes = Buffer.concat(parts);
      yield bytes.subarray(0, chunkBytes);
      parts = [bytes.subarray(chunkBytes)];
      byteCount -= chunkBytes;
    }
  }
  if (byteCount > 0) {
    yield Buffer.concat(parts);
  }
}

/** One owner's drive: `DriveStorage` with that owner's token, queue and retries. */
const createOwnerDrive = ({
  ownerId,
  driveStorage,
  accessTokens,
  writesPerSecond,
}) => {
  const queue = createOwnerQueue(writesPerSecond);
  const unusedIds = [];
  let idBatchRequest = null;

  const callWithRetry = (call, retryableKinds) =>
    pRetry(
      async attemptNumber =>
        call(await accessTokens.fetch(ownerId), attemptNumber),
      {
        ...RETRY_OPTIONS,
        shouldRetry: error => retryableKinds.includes(error.kind),
        onFailedAttempt: error => {
          if (error.kind === 'token_expired') {
            accessTokens.delete(ownerId);
          }
        },
      },
    );
  const runRead = call =>
    queue.enqueueRead(() => callWithRetry(call, RETRYABLE_READ_KINDS));
  const runWrite = (call, priority = WRITE_PRIORITY.record) =>
    queue.enqueueWrite(
      () => callWithRetry(call, RETRYABLE_WRITE_KINDS),
      priority,
    );

  const getMetadata = fileId =>
    runRead(token => driveStorage.getMetadata(token, fileId));
  const downloadFile = (fileId, range) =>
    runRead(token => driveStorage.downloadFile(token, fileId, range));

  const generateId = async () => {
    while (unusedIds.length === 0) {
      idBatchRequest ??= runRead(token =>
        driveStorage.generateIds(token, ID_BATCH_SIZE),
      )
        .then(ids => unusedIds.push(...ids))
        .finally(() => {
          idBatchRequest = null;
        });
      await idBatchRequest;
    }
    return unusedIds.pop();
  };

  const createFolder = async folder => {
    try {
      await runWrite(token => driveStorage.createFolder(token, folder));
    } catch (error) {
      if (error.kind !== 'already_exists') {
        throw error;
      }
    }
  };

  const createFile = async ({priority, ...file}) => {
    try {
      await runWrite(token => driveStorage.createFile(token, file), priority);
    } catch (error) {
      if (error.kind !== 'already_exists') {
        throw error;
      }
      // An earlier attempt with this pre-generated id reached Drive.
      const {md5Checksum} = await getMetadata(file.fileId);
      if (
        md5Checksum !== createHash('md5').update(file.content).digest('hex')
      ) {
        throw new DriveError(
          'unavailable',
          `fileId ${file.fileId} exists with md5Checksum ${md5Checksum}`,
        );
      }
    }
  };

  const sendChunk = ({chunk, offset, ...session}) =>
    runRead(async (token, attemptNumber) => {
      let receivedBytes =
        attemptNumber === 1
          ? offset
          : await driveStorage.uploadChunk(token, {
              ...session,
              chunk: Buffer.alloc(0),
            });
      if (receivedBytes < offset + chunk.length) {
        receivedBytes = await driveStorage.uploadChunk(token, {
          ...session,
          chunk: chunk.subarray(receivedBytes - offset),
          offset: receivedBytes,
        });
      }
      if (receivedBytes < offset + chunk.length) {
        throw new DriveError(
          'unavailable',
          `Drive holds ${receivedBytes} bytes, expected ${offset + chunk.length}`,
        );
      }
    });

  const uploadStream = async ({fileId, folderId, stream, byteLength}) => {
    if (byteLength <= TRANSFER_CHUNK_BYTES) {
      await createFile({fileId, folderId, content: await buffer(stream)});
      return;
    }
    const sessionUrl = await runWrite(token =>
      driveStorage.startUpload(token, {fileId, folderId, byteLength}),
    );
    let offset = 0;
    for await (const chunk of splitIntoChunks(stream, TRANSFER_CHUNK_BYTES)) {
      await sendChunk({sessionUrl, chunk, offset, byteLength});
      offset += chunk.length;
    }
  };

  async function* downloadChunks(fileId, byteLength) {
    for (let start = 0; start < byteLength; start += TRANSFER_CHUNK_BYTES) {
      const end = Math.min(start + TRANSFER_CHUNK_BYTES, byteLength) - 1;
      const chunk = await downloadFile(fileId, {start, end});
      if (start + chunk.length <= end) {
        throw new DriveError(
          'inaccessible',
          `fileId ${fileId} has ${start + chunk.length} bytes, expected ${byteLength}`,
        );
      }
      yield chunk;
    }
  }

  /** Resolves once the file is gone. Only a 404 shows that it already was; a 403 may be temporary. */
  const deleteFile = async fileId => {
    try {
      await runWrite(
        token => driveStorage.deleteFile(token, fileId),
        WRITE_PRIORITY.background,
      );
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
    }
  };

  return {
    assertWriteCapacity: queue.assertWriteCapacity,
    generateId,
    getMetadata,
    createFolder,
    createFile,
    uploadStream,
    downloadFile,
    downloadChunks,
    deleteFile,
    clearAccessToken: () => accessTokens.delete(ownerId),
  };
};

/** Returns `getOwnerDrive(ownerId)`. */
export const createOwnerDriveProvider = ({
  config,
  db,
  oauth,
  secrets,
  driveStorage,
}) => {
  const accessTokens = createAccessTokenCache({db, oauth, secrets});
  const drives = new LRUCache({
    max: 10_000,
    memoMethod: ownerId =>
      createOwnerDrive({
        ownerId,
        driveStorage,
        accessTokens,
        writesPerSecond: config.DRIVE_WRITES_PER_SECOND,
      }),
  });
  return ownerId => drives.memo(ownerId);
};
