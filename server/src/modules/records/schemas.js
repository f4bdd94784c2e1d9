import {z} from '@hono/zod-openapi';
import {IdSchema, TimestampSchema} from '../../http/contract.js';
import {
  MAX_CIPHERTEXT_LENGTH,
  MAX_MEDIA_REFS_PER_RECORD,
} from '../../limits.js';

const MAX_VERSION = 2 ** 31 - 1;

export const RecordTypeSchema = z.string().regex(/^[a-z_]{1,32}$/);

export const EnvelopeSchema = z
  .object({
    formatVersion: z.literal(1),
    iv: z.base64().length(16),
    ciphertext: z.base64().min(1).max(MAX_CIPHERTEXT_LENGTH),
  })
  .openapi('Envelope');

export const ProfileWriteSchema = z
  .object({mutationId: IdSchema, keyId: IdSchema, envelope: EnvelopeSchema})
  .openapi('ProfileWrite');

const AttributesSchema = z
  .record(
    z.string().regex(/^\w{1,32}$/),
    z.union([
      z.string().regex(/^[\w:.-]{0,64}$/),
      z.int(),
      z.boolean(),
      z.array(IdSchema).max(100),
    ]),
  )
  .describe(
    "Cleartext ids and flags that the type's policy checks; never content",
  );

export const RecordWriteSchema = z
  .object({
    type: RecordTypeSchema,
    parentId: IdSchema.nullable().default(null),
    authorId: IdSchema,
    effectiveAt: TimestampSchema.nullable().default(null),
    expectedVersion: z
      .int()
      .min(0)
      .max(MAX_VERSION)
      .describe('0 creates the record'),
    mutationId: IdSchema,
    keyId: IdSchema,
    mediaRefs: z.array(IdSchema).max(MAX_MEDIA_REFS_PER_RECORD).default([]),
    attributes: AttributesSchema.default({}),
    envelope: EnvelopeSchema,
  })
  .openapi('RecordWrite');

export const RecordSchema = z
  .object({
    id: IdSchema,
    type: RecordTypeSchema,
    parentId: IdSchema.nullable(),
    scopeId: IdSchema,
    authorId: IdSchema,
    updatedBy: IdSchema,
    version: z.int(),
    mutationId: IdSchema,
    keyId: IdSchema,
    createdSequence: z.int(),
    sequence: z.int(),
    effectiveAt: TimestampSchema.nullable(),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
    isDeleted: z.boolean(),
    envelope: z
      .union([EnvelopeSchema, z.null()])
      .describe('Null when the record is deleted or its drive file is damaged'),
  })
  .openapi('Record');

export const serializeRecord = (row, envelope) => ({
  id: row.id,
  type: row.type,
  parentId: row.parentId,
  scopeId: row.scopeId,
  authorId: row.authorId,
  updatedBy: row.updatedBy,
  version: row.version,
  mutationId: row.mutationId,
  keyId: row.keyId,
  createdSequence: row.createdSequence,
  sequence: row.sequence,
  effectiveAt: row.effectiveAt,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
  isDeleted: row.isDeleted,
  envelope,
});
