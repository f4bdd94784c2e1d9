import {createStore, del, delMany, get, keys, set} from 'idb-keyval';
import {observeProgress} from '../observeProgress';

const isUrl = path => /^(blob|data|http):/.test(path);

/** A file system of Blobs in IndexedDB. Picked and processed images are read from their URLs. */
export const createBrowserFiles = databaseName => {
  const store = createStore(`${databaseName}-files`, 'files');
  const urisByPath = new Map();

  const readBlob = async path =>
    isUrl(path) ? (await fetch(path)).blob() : get(path, store);
  const writeBlob = (path, parts) => set(path, new File(parts, 'file'), store);
  const listPaths = async root =>
    (await keys(store)).filter(
      path => path === root || path.startsWith(`${root}/`),
    );

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    exists: async path => (await get(path, store)) !== undefined,
    getSize: async path => (await readBlob(path)).size,
    readRange: async (path, offset, length) =>
      new Uint8Array(
        await (
          await readBlob(path)
        )
          .slice(offset, offset + length)
          .arrayBuffer(),
      ),
    appendBytes: async (path, bytes) =>
      writeBlob(path, [
        (await (await readBlob(path))?.arrayBuffer()) ?? '',
        bytes,
      ]),
    makeDirectory: async () => {},
    moveFile: async (sourcePath, targetPath) => {
      await writeBlob(targetPath, [await readBlob(sourcePath)]);
      await del(sourcePath, store);
    },
    remove: async root => {
      if (isUrl(root)) {
        URL.revokeObjectURL(root);
        return;
      }
      const paths = await listPaths(root);
      for (const path of paths) {
        URL.revokeObjectURL(urisByPath.get(path));
        urisByPath.delete(path);
      }
      await delMany(paths, store);
    },
    listFiles: async directory => {
      const entries = await Promise.all(
        (await listPaths(directory)).map(async path => ({
          path,
          file: await readBlob(path),
        })),
      );
      return entries
        .filter(({file}) => file)
        .map(({path, file}) => ({
          path,
          size: file.size,
          modifiedAtMs: file.lastModified,
        }));
    },
    downloadFile: async ({url, headers, path, onProgress}) => {
      const response = await fetch(url, {headers});
      const body = observeProgress(response.body, onProgress);
      await writeBlob(path, [await new Response(body).blob()]);
      return response.status;
    },
    toUri: async path => {
      if (!urisByPath.has(path)) {
        urisByPath.set(path, URL.createObjectURL(await readBlob(path)));
      }
      return urisByPath.get(path);
    },
    toFormPart: readBlob,
  };
};
