import {MAX_PHOTO_EDGE_PX} from '../../constants/limits';
import {encodeBase64} from '../crypto/encoding';
import {consumeTemporaryFile} from './temporaryFiles';

const FULL_SIZE = {maxEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.8};
const THUMBNAIL_SIZE = {maxEdgePx: 800, quality: 0.7};
const PLACEHOLDER_SIZE = {maxEdgePx: 12, quality: 0.5};

/** Re-encodes the image as an upright JPEG without metadata, passes it to `consumeImage`, then deletes it. */
const processImage = ({files, imageProcessor}, uri, size, consumeImage) =>
  consumeTemporaryFile(
    files,
    imageProcessor.resizeImage(uri, size),
    consumeImage,
  );

/** Returns the `thumbnail` and `placeholder` of a media item, from the image at `uri`. */
export const preparePreviews = async (dependencies, uri) => {
  const {files, uploadQueue} = dependencies;
  const readAsBase64 = async image =>
    encodeBase64(
      await files.readRange(image.uri, 0, await files.getSize(image.uri)),
    );
  return processImage(dependencies, uri, THUMBNAIL_SIZE, async thumbnail => ({
    placeholder: await processImage(
      dependencies,
      thumbnail.uri,
      PLACEHOLDER_SIZE,
      readAsBase64,
    ),
    thumbnail: await uploadQueue.addFile(thumbnail.uri, 'image/jpeg'),
  }));
};

/** Compresses and encrypts the photo at `uri`. Returns the media item to put in a record. */
export const preparePhoto = (dependencies, uri) =>
  processImage(dependencies, uri, FULL_SIZE, async photo => ({
    kind: 'photo',
    width: photo.width,
    height: photo.height,
    ...(await preparePreviews(dependencies, photo.uri)),
    file: await dependencies.uploadQueue.addFile(photo.uri, 'image/jpeg'),
  }));
