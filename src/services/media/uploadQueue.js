import {MAX_MEDIA_BYTES} from '../../constants/limits';
import {AppError} from '../../domain/appError';
import {encodeBase64} from '../crypto/encoding';
import {encryptFile, getEncryptedLength} from '../crypto/mediaCipher';
import {KEY_BYTES, generateId, generateRandomBytes} from '../crypto/primitives';

export const getUserUploadDirectory = (files, userId) =>
  `${files.documentDirectory}/uploads/${userId}`;

export const getUploadDirectory = (files, userId, orgId) =>
  `${getUserUploadDirectory(files, userId)}/${orgId}`;

/** Encrypted files awaiting upload. They are in the documents directory, which the system never clears. */
export const createUploadQueue = ({api, files, userId, orgId}) => {
  const directory = getUploadDirectory(files, userId, orgId);
  const uploadedRefs = new Set();
  const getPath = file => `${directory}/${file.ref}`;

  const markNotUploaded = mediaFiles =>
    mediaFiles.forEach(file => uploadedRefs.delete(file.ref));

  const listPendingFiles = async mediaFiles => {
    const candidates = mediaFiles.filter(file => !uploadedRefs.has(file.ref));
    const isQueued = await Promise.all(
      candidates.map(file => files.exists(getPath(file))),
    );
    return candidates.filter((file, index) => isQueued[index]);
  };

  return {
    getPath,
    markNotUploaded,

    listQueuedFiles: async () =>
      (await files.listFiles(directory)).map(entry => ({
        ref: entry.path.split('/').at(-1),
      })),

    /**
     * Encrypts the file at `sourcePath` under a new key and returns its descriptor.
     * `editChunk(chunk, offset)` may change each plaintext chunk in place.
     */
    addFile: async (sourcePath, mimeType, editChunk) => {
      const byteLength = await files.getSize(sourcePath);
      if (byteLength > MAX_MEDIA_BYTES) {
        throw new AppError(
          'media_too_large',
          `File must be at most ${MAX_MEDIA_BYTES} bytes, received ${byteLength}`,
        );
      }
      const file = {
        ref: generateId(),
        key: encodeBase64(generateRandomBytes(KEY_BYTES)),
        byteLength,
        mimeType,
      };
      await files.makeDirectory(directory);
      const readRange = async (path, offset, length) => {
        const chunk = await files.readRange(path, offset, length);
        editChunk?.(chunk, offset);
        return chunk;
      };
      await encryptFile({
        files: {...files, readRange},
        file,
        sourcePath,
        targetPath: getPath(file),
      });
      return file;
    },

    uploadFiles: async (mediaFiles, onProgress) => {
      const pendingFiles = await listPendingFiles(mediaFiles);
      const totalBytes = pendingFiles.reduce(
        (sum, file) => sum + file.byteLength,
        0,
      );
      let sentBytes = 0;
      for (const file of pendingFiles) {
        const params = {
          orgId,
          mediaRef: file.ref,
          byteLength: getEncryptedLength(file),
        };
        await api.uploadMedia(
          params,
          await files.toFormPart(getPath(file)),
          ({loaded}) =>
            onProgress(Math.min(1, (sentBytes + loaded) / totalBytes)),
        );
        uploadedRefs.add(file.ref);
        sentBytes += file.byteLength;
      }
    },

    removeFiles: async mediaFiles => {
      markNotUploaded(mediaFiles);
      await Promise.all(mediaFiles.map(file => files.remove(getPath(file))));
    },
  };
};
