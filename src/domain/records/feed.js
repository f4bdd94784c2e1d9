import {z} from 'zod';
import {MAX_POST_LENGTH, MAX_POST_MEDIA_COUNT} from '../../constants/limits';
import {mediaItemSchema} from './media';

export const postSchema = z
  .object({
    kind: z.enum(['text', 'media']),
    body: z.string().trim().max(MAX_POST_LENGTH),
    media: z.array(mediaItemSchema).max(MAX_POST_MEDIA_COUNT).default([]),
  })
  .refine(
    post => post.body.length > 0 || post.media.length > 0,
    'body or media is required',
  );

export const FEED_RECORD_TYPES = {
  post: {schema: postSchema, listMedia: post => post.media},
};
