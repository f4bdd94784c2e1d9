import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {mediaItemSchema} from './media';

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const ORG_RECORD_TYPES = {
  member_profile: {
    schema: z.object({
      displayName: nameSchema,
      publicKey: z.base64().length(44),
      avatar: mediaItemSchema.optional(),
    }),
    uniqueBy: ['authorId'],
    listMedia: profile => (profile.avatar ? [profile.avatar] : []),
  },
  team: {schema: z.object({name: nameSchema})},
};
