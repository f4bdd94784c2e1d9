import {selectVideoBitrate} from '../../domain/videoBitrate';
import {createMetadataEraser} from './mp4Metadata';
import {preparePreviews} from './preparePhoto';
import {consumeTemporaryFile, throwDecodingError} from './temporaryFiles';

const MAX_VIDEO_EDGE_PX = 1280;

const describeFirstFrame = (dependencies, videoUri) =>
  consumeTemporaryFile(
    dependencies.files,
    dependencies.videoProcessor.extractFrame(videoUri),
    async frame => ({
      width: frame.width,
      height: frame.height,
      ...(await preparePreviews(dependencies, frame.uri)),
    }),
  );

/** Compresses and encrypts the video at `uri`. Returns the media item to put in a record. */
export const prepareVideo = async (dependencies, uri, onProgress) => {
  const {files, uploadQueue, videoProcessor} = dependencies;
  const durationSec = await videoProcessor
    .getDurationSec(uri)
    .catch(throwDecodingError);
  const bitrate = selectVideoBitrate({
    byteLength: await files.getSize(uri),
    durationSec,
  });

  return consumeTemporaryFile(
    files,
    videoProcessor.compressVideo(uri, {
      maxEdgePx: MAX_VIDEO_EDGE_PX,
      bitrate,
      onProgress,
    }),
    async video => {
      // Both steps can refuse the file, so they precede its encryption.
      const eraseMetadata = await createMetadataEraser(files, video.uri);
      const frameFields = await describeFirstFrame(dependencies, video.uri);
      return {
        kind: 'video',
        durationSec,
        ...frameFields,
        file: await uploadQueue.addFile(video.uri, 'video/mp4', eraseMetadata),
      };
    },
  );
};
