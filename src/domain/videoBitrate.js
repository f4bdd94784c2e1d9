import {MAX_MEDIA_BYTES} from '../constants/limits';
import {AppError} from './appError';

// Bitrates are in bits per second.
const MAX_VIDEO_BITRATE = 2_500_000;
const MIN_VIDEO_BITRATE = 500_000;
const AUDIO_BITRATE = 256_000;
// Encoders overshoot their target bitrate.
const TARGET_BYTES = MAX_MEDIA_BYTES * 0.9;

/** Returns the bitrate at which a video fits the size limit. Throws when no watchable one does. */
export const selectVideoBitrate = ({byteLength, durationSec}) => {
  const sourceBitrate = (byteLength * 8) / durationSec;
  const availableBitrate = (TARGET_BYTES * 8) / durationSec - AUDIO_BITRATE;
  if (availableBitrate < Math.min(MIN_VIDEO_BITRATE, sourceBitrate)) {
    throw new AppError(
      'media_too_large',
      `A video with durationSec ${durationSec} cannot fit in ${MAX_MEDIA_BYTES} bytes`,
    );
  }
  return Math.round(
    Math.min(
      MAX_VIDEO_BITRATE,
      availableBitrate,
      Math.max(MIN_VIDEO_BITRATE, sourceBitrate),
    ),
  );
};
