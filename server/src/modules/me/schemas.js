import {z} from '@hono/zod-openapi';
import {IdSchema, TimestampSchema} from '../../http/contract.js';

export const IdentitySchema = z
  .object({
    publicKey: z.base64().length(44),
    wrappedPrivateKey: z.base64().min(1).max(256),
  })
  .openapi('Identity');

export const UserSchema = z
  .object({
    id: IdSchema,
    email: z.string(),
    displayName: z.string(),
    ageConfirmed: z.boolean(),
    hasDriveAccess: z.boolean(),
    deletionRequestedAt: TimestampSchema.nullable(),
    identity: z.union([IdentitySchema, z.null()]),
  })
  .openapi('User');

export const serializeUser = user => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  ageConfirmed: user.ageConfirmed,
  hasDriveAccess: user.encryptedRefreshToken !== null,
  deletionRequestedAt: user.deletionRequestedAt,
  identity: user.publicKey && {
    publicKey: user.publicKey,
    wrappedPrivateKey: user.wrappedPrivateKey,
  },
});
