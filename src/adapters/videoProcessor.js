import {compress, getMetadata} from 'expo-image-and-video-compressor';
import {createVideoPlayer} from 'expo-video';
import {MAX_PHOTO_EDGE_PX} from '../constants/limits';
import {imageProcessor} from './imageProcessor';

const FRAME_SIZE = {maxEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.9};

// On iOS, a player returns no thumbnails until its source has loaded.
const waitUntilReady = player =>
  new Promise((resolve, reject) => {
    const checkStatus = ({status, error}) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(error?.message));
      }
    };
    player.addListener('statusChange', checkStatus);
    checkStatus({status: player.status});
  });

export const videoProcessor = {
  getDurationSec: async uri => {
    const {duration} = await getMetadata(uri);
    if (!duration) {
      throw new Error(`duration must be positive, received ${duration}`);
    }
    return duration;
  },
  /** Resolves to `{uri}` of a new H.264 MP4 file, which holds only the first video and audio tracks. */
  compressVideo: async (uri, {maxEdgePx, bitrate, onProgress}) => ({
    uri: await compress(
      uri,
      {codec: 'h264', maxSize: maxEdgePx, bitrate},
      onProgress,
    ),
  }),
  /** Resolves to `{uri, width, height}` of a new JPEG of the first frame. */
  extractFrame: async uri => {
    const player = createVideoPlayer(uri);
    try {
      await waitUntilReady(player);
      const [frame] = await player.generateThumbnailsAsync([0]);
      return await imageProcessor
        .resizeImage(frame, FRAME_SIZE)
        .finally(() => frame.release());
    } finally {
      player.release();
    }
  },
};
