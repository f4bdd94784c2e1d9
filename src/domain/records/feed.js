import {z} from 'zod';
import {
  MAX_COMMENT_LENGTH,
  MAX_POST_LENGTH,
  MAX_POST_MEDIA_COUNT,
} from '../../constants/limits';
import {mediaItemSchema} from './media';

export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 6;
export const MAX_POLL_OPTION_LENGTH = 80;
// In UTF-16 code units; the longest emoji sequence has 15.
const MAX_EMOJI_LENGTH = 16;
const ONE_PER_MEMBER_AND_PARENT = ['parentId', 'authorId'];

/** `name` is as it appears in the body, so a mention survives the member's renaming. */
const mentionsSchema = z
  .array(z.object({userId: z.uuid(), name: z.string().min(1)}))
  .default([]);

export const postSchema = z
  .object({
    kind: z.enum(['text', 'media', 'poll']),
    body: z.string().trim().max(MAX_POST_LENGTH),
    media: z.array(mediaItemSchema).max(MAX_POST_MEDIA_COUNT).default([]),
    pollOptions: z
      .array(z.string().trim().min(1).max(MAX_POLL_OPTION_LENGTH))
      .min(MIN_POLL_OPTION_COUNT)
      .max(MAX_POLL_OPTION_COUNT)
      .optional(),
    mentions: mentionsSchema,
  })
  .refine(
    post => post.body.length > 0 || post.media.length > 0,
    'body or media is required',
  )
  .refine(
    post => (post.kind === 'poll') === (post.pollOptions !== undefined),
    'pollOptions is required for kind poll, and only for it',
  );

export const commentSchema = z.object({
  body: z.string().trim().min(1).max(MAX_COMMENT_LENGTH),
  mentions: mentionsSchema,
});

export const FEED_RECORD_TYPES = {
  post: {schema: postSchema, listMedia: post => post.media},
  comment: {schema: commentSchema},
  reaction: {
    schema: z.object({emoji: z.emoji().max(MAX_EMOJI_LENGTH)}),
    realtimeEvent: 'reaction.add',
    uniqueBy: ONE_PER_MEMBER_AND_PARENT,
  },
  poll_vote: {
    schema: z.object({optionIndex: z.int().min(0).lt(MAX_POLL_OPTION_COUNT)}),
    uniqueBy: ONE_PER_MEMBER_AND_PARENT,
  },
  // Pins its parent post.
  announcement: {schema: z.object({})},
  // A member's "Got it" on its parent announcement.
  acknowledgement: {schema: z.object({}), uniqueBy: ONE_PER_MEMBER_AND_PARENT},
};
