import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const FOLDER_METADATA_FILE = 'folder.json';

export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

/** The fake Drive's content: one directory per folder, holding `folder.json` and one file per Drive file id. */
export const createFileStore = rootDirectory => {
  const itemsById = new Map();
  const getFolderPath = folderId => path.join(rootDirectory, folderId);
  const getFilePath = file =>
    path.join(getFolderPath(file.parents[0]), file.id);
  const listFiles = folderId =>
    [...itemsById.values()].filter(item => item.parents?.[0] === folderId);

  mkdirSync(rootDirectory, {recursive: true});
  for (const folderId of readdirSync(rootDirectory)) {
    const folder = JSON.parse(
      readFileSync(path.join(getFolderPath(folderId), FOLDER_METADATA_FILE)),
    );
    itemsById.set(folderId, folder);
    for (const id of readdirSync(getFolderPath(folderId)).filter(
      name => name !== FOLDER_METADATA_FILE,
    )) {
      itemsById.set(id, {
        id,
        name: id,
        ownerEmail: folder.ownerEmail,
        parents: [folderId],
      });
    }
  }

  const saveFolder = folder => {
    mkdirSync(getFolderPath(folder.id), {recursive: true});
    writeFileSync(
      path.join(getFolderPath(folder.id), FOLDER_METADATA_FILE),
      JSON.stringify(folder),
    );
    itemsById.set(folder.id, folder);
  };

  const getItemPath = item =>
    item.mimeType === FOLDER_MIME_TYPE
      ? getFolderPath(item.id)
      : getFilePath(item);

  return {
    rootDirectory,
    getFilePath,
    listFiles,
    saveFolder,
    listFolders: ownerEmail =>
      [...itemsById.values()].filter(
        item =>
          item.mimeType === FOLDER_MIME_TYPE && item.ownerEmail === ownerEmail,
      ),
    /** An item removed from the directory by hand counts as deleted. */
    findItem: id => {
      const item = itemsById.get(id);
      return item && existsSync(getItemPath(item)) ? item : undefined;
    },
    /** Registers a file whose content is already at `getFilePath(file)`. */
    registerFile: file => itemsById.set(file.id, file),
    updateFolder: (folderId, changes) =>
      saveFolder({...itemsById.get(folderId), ...changes}),
    computeChecksum: file =>
      createHash('md5')
        .update(readFileSync(getFilePath(file)))
        .digest('hex'),
    deleteItem: id => {
      const item = itemsById.get(id);
      rmSync(getItemPath(item), {recursive: true, force: true});
      itemsById.delete(id);
      if (item.mimeType === FOLDER_MIME_TYPE) {
        listFiles(id).forEach(file => itemsById.delete(file.id));
      }
    },
  };
};
