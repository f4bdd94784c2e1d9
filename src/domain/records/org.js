import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {TEAM_HUES} from '../../constants/palette';
import {mediaItemSchema} from './media';

export const TEAM_ICONS = [
  'account-group-outline',
  'office-building-outline',
  'palette-outline',
  'rocket-launch-outline',
  'movie-open-outline',
  'storefront-outline',
  'wrench-outline',
  'trophy-outline',
];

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
  team: {
    // A hue or an icon that this version does not know falls back to the default.
    schema: z.object({
      name: nameSchema,
      hue: z.enum(TEAM_HUES).optional().catch(undefined),
      icon: z.enum(TEAM_ICONS).optional().catch(undefined),
    }),
  },
};
