import EventEmitter from 'eventemitter3';
import {MAX_DECRYPTED_MEDIA_BYTES} from '../../constants/limits';
import {AppError} from '../../domain/appError';
import {EXTENSION_BY_MIME_TYPE} from '../../domain/records/media';
import {coalesceCalls, runInBackground} from '../concurrency';
import {decryptFile, getEncryptedLength} from '../crypto/mediaCipher';
import {generateId} from '../crypto/primitives';

/** Downloads and decrypts media into the cache directory, whose size is bounded. */
export const createMediaCache = ({
  apiUrl,
  getToken,
  files,
  maxBytes = MAX_DECRYPTED_MEDIA_BYTES,
}) => {
  const directory = `${files.cacheDirectory}/media`;
  const requestsByRef = new Map();
  // Each event is named after a `mediaRef`.
  const downloadEvents = new EventEmitter();
  // Incremented by `clear`, which invalidates the downloads in flight.
  let generation = 0;

  const evictOldestFiles = coalesceCalls(async () => {
    const entries = await files.listFiles(directory);
    let retainedBytes = 0;
    for (const entry of entries.sort(
      (first, second) => second.modifiedAtMs - first.modifiedAtMs,
    )) {
      retainedBytes += entry.size;
      if (retainedBytes > maxBytes) {
        await files.remove(entry.path);
      }
    }
  });

  const downloadFile = async (file, path) => {
    const request = {
      url: `${apiUrl}/media/${file.ref}`,
      headers: {Authorization: `Bearer ${getToken()}`},
      path,
      onProgress: receivedBytes =>
        downloadEvents.emit(file.ref, receivedBytes / getEncryptedLength(file)),
    };
    const status = await files.downloadFile(request).catch(error => {
      throw new AppError('network_error', error.message);
    });
    if (status !== 200) {
      throw new AppError(
        'media_unavailable',
        `Download of mediaRef ${file.ref} answered status ${status}`,
        {status},
      );
    }
  };

  /** Decrypts to a temporary name, so that `targetPath` only ever holds a complete, authenticated file. */
  const decryptToCache = async (file, sourcePath, targetPath) => {
    const partialPath = `${directory}/${generateId()}.partial`;
    try {
      await decryptFile({files, file, sourcePath, targetPath: partialPath});
      await files.moveFile(partialPath, targetPath);
    } finally {
      await files.remove(partialPath);
    }
  };

  const fetchToCache = async (file, queuedPath, targetPath) => {
    if (await files.exists(queuedPath)) {
      try {
        return await decryptToCache(file, queuedPath, targetPath);
      } catch (error) {
        // The queued file is removed as soon as its record syncs; the server then has it.
        if (await files.exists(queuedPath)) {
          throw error;
        }
      }
    }
    const downloadPath = `${directory}/${generateId()}.download`;
    try {
      await downloadFile(file, downloadPath);
      return await decryptToCache(file, downloadPath, targetPath);
    } finally {
      downloadEvents.emit(file.ref, null);
      await files.remove(downloadPath);
    }
  };

  const loadFile = async (file, queuedPath) => {
    const path = `${directory}/${file.ref}.${EXTENSION_BY_MIME_TYPE[file.mimeType]}`;
    const requestGeneration = generation;
    if (!(await files.exists(path))) {
      await files.makeDirectory(directory);
      await fetchToCache(file, queuedPath, path);
      runInBackground(evictOldestFiles());
    }
    if (requestGeneration !== generation) {
      await files.remove(path);
      throw new AppError(
        'media_unavailable',
        `The cache was cleared while mediaRef ${file.ref} loaded`,
      );
    }
    return files.toUri(path);
  };

  return {
    /** Resolves to a URI of the decrypted file. `queuedPath` is where its ciphertext is until it is uploaded. */
    getFileUri: (file, queuedPath) => {
      if (!requestsByRef.has(file.ref)) {
        requestsByRef.set(
          file.ref,
          loadFile(file, queuedPath).finally(() =>
            requestsByRef.delete(file.ref),
          ),
        );
      }
      return requestsByRef.get(file.ref);
    },
    /** `listener(fraction)` follows the download of `ref`, and receives null at its end. Returns `unsubscribe()`. */
    subscribeToDownload: (ref, listener) => {
      downloadEvents.on(ref, listener);
      return () => {
        downloadEvents.off(ref, listener);
      };
    },
    clear: () => {
      generation += 1;
      return files.remove(directory);
    },
  };
};
