import * as FileSystem from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {REQUEST_TIMEOUT_MS} from '../services/api/httpClient';

const URI_PREFIX = 'file://';
const PROGRESS_INTERVAL_MS = 200;

const toUri = path => URI_PREFIX + encodeURI(path);

// The library removes a URI's prefix, but does not decode the rest.
const toPath = path =>
  path.startsWith(URI_PREFIX)
    ? decodeURIComponent(path.slice(URI_PREFIX.length))
    : path;

const checkExistence = path => FileSystem.exists(toPath(path));

/** The path of an existing file may also be a file:// URI. */
export const files = {
  documentDirectory: FileSystem.DocumentDirectoryPath,
  cacheDirectory: FileSystem.CachesDirectoryPath,
  exists: checkExistence,
  getSize: async path => (await FileSystem.stat(toPath(path))).size,
  readRange: async (path, offset, length) =>
    toByteArray(await FileSystem.read(toPath(path), length, offset, 'base64')),
  appendBytes: (path, bytes) =>
    FileSystem.appendFile(toPath(path), fromByteArray(bytes), 'base64'),
  makeDirectory: path =>
    FileSystem.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  moveFile: (sourcePath, targetPath) =>
    FileSystem.moveFile(toPath(sourcePath), targetPath),
  /** Removes a file or a directory tree, if it exists. */
  remove: path =>
    FileSystem.unlink(toPath(path)).catch(async error => {
      if (await checkExistence(path)) {
        throw error;
      }
    }),
  listFiles: async directory => {
    const entries = (await checkExistence(directory))
      ? await FileSystem.readDir(directory)
      : [];
    return entries.map(({path, size, mtime}) => ({
      path,
      size,
      modifiedAtMs: Number(mtime),
    }));
  },
  /** Calls `onProgress(receivedBytes)` as the body arrives, and resolves to the HTTP status. */
  downloadFile: ({url, headers, path, onProgress}) =>
    new Promise((resolve, reject) => {
      FileSystem.downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        cacheable: false,
        connectionTimeout: REQUEST_TIMEOUT_MS,
        readTimeout: REQUEST_TIMEOUT_MS,
        progress: ({bytesWritten}) => onProgress?.(bytesWritten),
        progressInterval: PROGRESS_INTERVAL_MS,
        // On iOS, the library's promise never settles for an interrupted download that could be resumed.
        resumable: () =>
          reject(new Error(`Download of ${url} was interrupted`)),
      }).promise.then(({statusCode}) => resolve(statusCode), reject);
    }),
  toUri: async path => toUri(path),
  toFormPart: async path => ({
    uri: toUri(path),
    name: 'file',
    type: 'application/octet-stream',
  }),
};
