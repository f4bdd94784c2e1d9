import {
  EXTENSION_BY_MIME_TYPE,
  listMediaFiles,
} from '../../domain/records/media';
import {preparePhoto} from '../../services/media/preparePhoto';
import {prepareVideo} from '../../services/media/prepareVideo';
import {getPickedDirectory} from '../../services/media/temporaryFiles';

const PREPARE_BY_KIND = {photo: preparePhoto, video: prepareVideo};

export const createMediaActions = ({client, uploadQueue, durableStorage}) => {
  const {files, sharing} = client.adapters;
  const dependencies = {...client.adapters, uploadQueue};
  const getFileUri = file =>
    client.mediaCache.getFileUri(file, uploadQueue.getPath(file));

  return {
    getFileUri,
    /**
     * Turns an asset, `{kind, uri, isTemporary?}`, into a media item, and deletes it if it is temporary.
     * `onProgress(fraction)` follows the compression of a video.
     */
    prepareMedia: async ({kind, uri, isTemporary}, onProgress) => {
      try {
        return await PREPARE_BY_KIND[kind](dependencies, uri, onProgress);
      } finally {
        if (isTemporary) {
          await files.remove(uri);
        }
      }
    },
    /** Deletes the files of prepared media items that will not be saved in a record. */
    discardMedia: mediaItems =>
      uploadQueue.removeFiles(listMediaFiles(mediaItems)),
    shareMedia: async ({kind, file}) =>
      sharing.shareFile(await getFileUri(file), {
        name: `${kind}.${EXTENSION_BY_MIME_TYPE[file.mimeType]}`,
        mimeType: file.mimeType,
      }),
    /** Deletes orphaned files. No form is open yet, so only the outbox or a draft can refer to one. */
    load: async () => {
      await files.remove(getPickedDirectory(files));
      const queuedFiles = await uploadQueue.listQueuedFiles();
      if (queuedFiles.length > 0) {
        const storedJson = JSON.stringify(await durableStorage.getAllValues());
        await uploadQueue.removeFiles(
          queuedFiles.filter(file => !storedJson.includes(file.ref)),
        );
      }
    },
  };
};
