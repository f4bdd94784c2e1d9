import {z} from '@hono/zod-openapi';
import {IdSchema} from '../../http/contract.js';
import {MAX_MEMBER_COUNT} from '../../limits.js';

export const WrappedKeySchema = z.base64().min(1).max(256);

/** One key, wrapped for each of several members. */
export const MemberGrantsSchema = z
  .array(z.object({userId: IdSchema, wrappedKey: WrappedKeySchema}))
  .min(1)
  .max(MAX_MEMBER_COUNT);

export const KeyGrantSchema = z
  .object({
    keyId: IdSchema,
    scopeId: IdSchema,
    isRetired: z.boolean(),
    wrappedKey: WrappedKeySchema,
  })
  .openapi('KeyGrant');
