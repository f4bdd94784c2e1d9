import {z} from 'zod';
import {MAX_MEDIA_BYTES} from '../../constants/limits';

export const EXTENSION_BY_MIME_TYPE = {'image/jpeg': 'jpg', 'video/mp4': 'mp4'};

/** One encrypted file. `byteLength` is that of the plaintext. */
const mediaFileSchema = z.object({
  ref: z.uuid(),
  key: z.base64(),
  byteLength: z.int().min(1).max(MAX_MEDIA_BYTES),
  mimeType: z.enum(Object.keys(EXTENSION_BY_MIME_TYPE)),
});

export const mediaItemSchema = z.object({
  kind: z.enum(['photo', 'video']),
  width: z.int().positive(),
  height: z.int().positive(),
  durationSec: z.number().nonnegative().optional(),
  /** A tiny base64 JPEG, shown until the thumbnail loads. */
  placeholder: z.base64().max(4096),
  file: mediaFileSchema,
  thumbnail: mediaFileSchema,
});

export const listMediaFiles = mediaItems =>
  mediaItems.flatMap(item => [item.thumbnail, item.file]);
