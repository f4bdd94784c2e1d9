import {z} from '@hono/zod-openapi';
import {DISCONNECT_REASONS} from '../../db/schema/orgs.js';
import {IdSchema, TimestampSchema} from '../../http/contract.js';
import {KeyGrantSchema, WrappedKeySchema} from '../keys/schemas.js';
import {ProfileWriteSchema} from '../records/schemas.js';

export const RoleSchema = z.enum(['admin', 'member']);

export const NameSchema = z
  .string()
  // Truncating an emoji leaves a lone surrogate, which PostgreSQL's jsonb refuses.
  .overwrite(name => name.replace(/\p{Surrogate}/gu, ''))
  .trim()
  .min(1)
  .max(60)
  .refine(name => !/\p{Cc}/u.test(name), 'must not contain control characters');

export const OrgCreationSchema = z
  .object({
    id: IdSchema,
    name: NameSchema,
    wrappedKey: WrappedKeySchema,
    profile: ProfileWriteSchema,
  })
  .openapi('OrgCreation');

const OrgSummarySchema = z
  .object({
    id: IdSchema,
    name: z.string(),
    ownerId: IdSchema,
    plan: z.enum(['free', 'pro']),
    status: z.enum(['active', 'paused', 'disconnected']),
    disconnectReason: z.enum(DISCONNECT_REASONS).nullable(),
    role: RoleSchema,
    memberCount: z.int(),
    createdAt: TimestampSchema,
  })
  .openapi('OrgSummary');

export const OrgListEntrySchema = OrgSummarySchema.extend({
  visitedSequence: z
    .int()
    .describe("The organisation's sequence at the user's last visit"),
  newRecordCount: z
    .int()
    .describe('Posts, messages and events since that visit, up to 100'),
}).openapi('OrgListEntry');

export const MemberSchema = z
  .object({
    userId: IdSchema,
    displayName: z.string(),
    email: z.string().nullable().describe('Null for a removed member'),
    role: RoleSchema,
    status: z.enum(['active', 'removed']),
    hasKeys: z
      .boolean()
      .describe(
        'False after an identity reset, until the member redeems an invite',
      ),
    teamIds: z.array(IdSchema),
    joinedAt: TimestampSchema,
  })
  .openapi('Member');

export const OrgSnapshotSchema = OrgSummarySchema.extend({
  isPaused: z.boolean(),
  isDriveFull: z.boolean(),
  driveFolderId: z
    .string()
    .nullable()
    .describe('Null unless the user is the owner'),
  historyRetentionDays: z.int(),
  sequence: z.int(),
  accessVersion: z
    .int()
    .describe('When it changes, the phone reloads its records'),
  needsInvite: z
    .boolean()
    .describe("True when the user lacks one of the organisation's keys"),
  members: z.array(MemberSchema),
  keyGrants: z.array(KeyGrantSchema),
}).openapi('OrgSnapshot');
