import {listMediaFiles} from '../../domain/records/media';
import {preparePhoto} from '../../services/media/preparePhoto';

export const createMediaActions = ({client, uploadQueue}) => ({
  preparePhoto: uri => preparePhoto({...client.adapters, uploadQueue}, uri),
  /** Deletes the files of prepared media items that will not be saved in a record. */
  discardMedia: mediaItems =>
    uploadQueue.removeFiles(listMediaFiles(mediaItems)),
  getFileUri: file =>
    client.mediaCache.getFileUri(file, uploadQueue.getPath(file)),
});
