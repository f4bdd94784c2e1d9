import {createWriteStream, existsSync, openAsBlob} from 'node:fs';
import {appendFile, mkdir, readdir, rename, rm, stat} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {observeProgress} from '../observeProgress';

export const createNodeFiles = directory => ({
  documentDirectory: `${directory}/documents`,
  cacheDirectory: `${directory}/cache`,
  exists: async path => existsSync(path),
  getSize: async path => (await stat(path)).size,
  readRange: async (path, offset, length) =>
    new Uint8Array(
      await (
        await openAsBlob(path)
      )
        .slice(offset, offset + length)
        .arrayBuffer(),
    ),
  appendBytes: appendFile,
  makeDirectory: path => mkdir(path, {recursive: true}),
  moveFile: rename,
  remove: path => rm(path, {recursive: true, force: true}),
  listFiles: async parent => {
    const paths = (await readdir(parent).catch(() => [])).map(
      name => `${parent}/${name}`,
    );
    // A temporary file may vanish between the two calls.
    const entries = await Promise.all(
      paths.map(path =>
        stat(path).then(
          ({size, mtimeMs}) => ({path, size, modifiedAtMs: mtimeMs}),
          () => null,
        ),
      ),
    );
    return entries.filter(Boolean);
  },
  downloadFile: async ({url, headers, path, onProgress}) => {
    const response = await fetch(url, {headers});
    await pipeline(
      observeProgress(response.body, onProgress),
      createWriteStream(path),
    );
    return response.status;
  },
  toUri: async path => path,
  toFormPart: openAsBlob,
});
