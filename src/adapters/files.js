import * as FileSystem from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {REQUEST_TIMEOUT_MS} from '../services/api/httpClient';

/** Every `path` may also be a file:// URI. */
export const files = {
  documentDirectory: FileSystem.DocumentDirectoryPath,
  cacheDirectory: FileSystem.CachesDirectoryPath,
  exists: FileSystem.exists,
  getSize: async path => (await FileSystem.stat(path)).size,
  readRange: async (path, offset, length) =>
    toByteArray(await FileSystem.read(path, length, offset, 'base64')),
  appendBytes: (path, bytes) =>
    FileSystem.appendFile(path, fromByteArray(bytes), 'base64'),
  makeDirectory: path =>
    FileSystem.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  moveFile: (sourcePath, targetPath) =>
    FileSystem.moveFile(sourcePath, targetPath),
  /** Removes a file or a directory tree, if it exists. */
  remove: async path => {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },
  listFiles: async directory => {
    const entries = (await FileSystem.exists(directory))
      ? await FileSystem.readDir(directory)
      : [];
    return entries.map(({path, size, mtime}) => ({
      path,
      size,
      modifiedAtMs: Number(mtime),
    }));
  },
  /** Resolves to the HTTP status. */
  downloadFile: async ({url, headers, path}) => {
    const download = FileSystem.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: REQUEST_TIMEOUT_MS,
    });
    return (await download.promise).statusCode;
  },
  toUri: async path => `file://${encodeURI(path)}`,
  toFormPart: async path => ({
    uri: `file://${encodeURI(path)}`,
    name: 'file',
    type: 'application/octet-stream',
  }),
};
