import {encodeUtf8} from '../crypto/encoding';

/** Hands generated text files to the system share sheet. */
export const createFileExport = ({files, sharing}) => {
  const directory = `${files.cacheDirectory}/exports`;
  const clearExports = () => files.remove(directory);

  return {
    clearExports,
    // The receiving app may read the file after the sheet closes, so it stays until the next export, launch or sign-out.
    shareTextFile: async ({name, mimeType, text}) => {
      const path = `${directory}/${name.replace(/[\\/:*?"<>|#%]/g, '-')}`;
      await clearExports();
      await files.makeDirectory(directory);
      await files.appendBytes(path, encodeUtf8(text));
      await sharing.shareFile(await files.toUri(path), {name, mimeType});
    },
  };
};
