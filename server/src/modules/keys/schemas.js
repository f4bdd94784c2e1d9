import {z} from '@hono/zod-openapi';
import {IdSchema} from '../../http/contract.js';

export const WrappedKeySchema = z.base64().min(1).max(256);

export const KeyGrantSchema = z
  .object({
    keyId: IdSchema,
    scopeId: IdSchema,
    isRetired: z.boolean(),
    wrappedKey: WrappedKeySchema,
  })
  .openapi('KeyGrant');
