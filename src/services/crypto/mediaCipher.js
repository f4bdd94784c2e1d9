import {AppError} from '../../domain/appError';
import {decodeBase64, encodeUtf8} from './encoding';
import {
  IV_BYTES,
  TAG_BYTES,
  decryptBytes,
  encryptBytes,
  importAesKey,
} from './primitives';

export const CHUNK_BYTES = 512 * 1024;

const countChunks = file => Math.ceil(file.byteLength / CHUNK_BYTES);

export const getEncryptedLength = file =>
  file.byteLength + countChunks(file) * TAG_BYTES;

// Each file has its own key, so the chunk index is a unique IV. It also authenticates the chunk's position.
const buildChunkParameters = (file, chunkIndex) => {
  const iv = new Uint8Array(IV_BYTES);
  new DataView(iv.buffer).setUint32(IV_BYTES - 4, chunkIndex);
  return {iv, additionalData: encodeUtf8(`${file.ref}:${file.byteLength}`)};
};

const transformChunks = async (
  {files, file, sourcePath, targetPath},
  {transformBytes, sourceLength, sourceChunkBytes},
) => {
  const key = await importAesKey(decodeBase64(file.key));
  for (let chunkIndex = 0; chunkIndex < countChunks(file); chunkIndex++) {
    const offset = chunkIndex * sourceChunkBytes;
    const chunk = await files.readRange(
      sourcePath,
      offset,
      Math.min(sourceChunkBytes, sourceLength - offset),
    );
    await files.appendBytes(
      targetPath,
      await transformBytes(key, chunk, buildChunkParameters(file, chunkIndex)),
    );
  }
};

/** `job` is `{files, file, sourcePath, targetPath}`. One chunk is in memory at a time. */
export const encryptFile = job =>
  transformChunks(job, {
    transformBytes: encryptBytes,
    sourceLength: job.file.byteLength,
    sourceChunkBytes: CHUNK_BYTES,
  });

const decryptChunk = (key, chunk, parameters) =>
  decryptBytes(key, chunk, parameters).catch(() => {
    throw new AppError('media_damaged', 'A media chunk failed authentication');
  });

export const decryptFile = async job => {
  const sourceLength = await job.files.getSize(job.sourcePath);
  const expectedLength = getEncryptedLength(job.file);
  if (sourceLength !== expectedLength) {
    throw new AppError(
      'media_damaged',
      `Encrypted file must be ${expectedLength} bytes, received ${sourceLength}`,
    );
  }
  await transformChunks(job, {
    transformBytes: decryptChunk,
    sourceLength,
    sourceChunkBytes: CHUNK_BYTES + TAG_BYTES,
  });
};
