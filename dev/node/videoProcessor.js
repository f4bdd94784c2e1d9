import {randomUUID} from 'node:crypto';
import {copyFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const DEMO_FRAME_PATH = path.join(
  __dirname,
  '../seed/assets/demo-video-frame.jpg',
);
const DEMO_DURATION_SEC = 8;

/** Node has no video codec. This stand-in copies a video, and reports the demo video's duration and first frame. */
export const createVideoProcessor = directory => ({
  getDurationSec: async () => DEMO_DURATION_SEC,
  compressVideo: async sourcePath => {
    const uri = `${directory}/${randomUUID()}.mp4`;
    await copyFile(sourcePath, uri);
    return {uri};
  },
  extractFrame: async () => {
    const uri = `${directory}/${randomUUID()}.jpg`;
    const {width, height} = await sharp(DEMO_FRAME_PATH).toFile(uri);
    return {uri, width, height};
  },
});
