import {z} from '@hono/zod-openapi';
import {
  REPORT_STATUSES,
  REPORT_SUBJECT_TYPES,
} from '../../db/schema/reports.js';
import {IdSchema, TimestampSchema} from '../../http/contract.js';
import {MemberGrantsSchema} from '../keys/schemas.js';
import {RecordSchema} from '../records/schemas.js';

const MAX_SHARED_KEYS_LENGTH = 512 * 1024;

const SharedKeysSchema = z
  .base64()
  .min(1)
  .max(MAX_SHARED_KEYS_LENGTH)
  .describe("The conversation's keys, wrapped under the report's key");

const ReportCreationBaseSchema = z.object({
  id: z.uuidv4().lowercase(),
  grants: MemberGrantsSchema.describe(
    "The report's key, wrapped for the reporter and the reviewers",
  ),
});

export const ReportCreationSchema = z
  .union([
    ReportCreationBaseSchema.extend({
      conversationId: IdSchema,
      reportedUserId: IdSchema,
      sharedKeys: SharedKeysSchema,
    }),
    ReportCreationBaseSchema.extend({recordId: IdSchema}),
  ])
  .openapi('ReportCreation');

export const ReportSchema = z
  .object({
    id: IdSchema,
    subjectType: z.enum(REPORT_SUBJECT_TYPES),
    subjectId: IdSchema,
    teamId: IdSchema.nullable(),
    reporterId: IdSchema,
    reportedUserId: IdSchema,
    reviewerId: IdSchema.nullable().describe('The admin who set `status`'),
    status: z.enum(REPORT_STATUSES),
    sequence: z.int(),
    createdAt: TimestampSchema,
    closedAt: TimestampSchema.nullable(),
  })
  .openapi('Report');

export const ReportPageSchema = z
  .object({
    reports: z.array(ReportSchema),
    notes: z.array(RecordSchema),
    hasMore: z.boolean(),
  })
  .openapi('ReportPage');

export const ReportSummarySchema = z
  .object({
    openCount: z.int().describe('Open reports that the user may review'),
    missingGrants: z
      .array(z.object({reportId: IdSchema, userIds: z.array(IdSchema)}))
      .describe('Admins who lack the key of a report, which the user holds'),
  })
  .openapi('ReportSummary');

export const TranscriptPageSchema = z
  .object({
    sharedKeys: SharedKeysSchema,
    records: z
      .array(RecordSchema)
      .describe(
        'Messages, newest first, then their reactions. A message changed after the report has no envelope',
      ),
    cursor: z.int(),
    hasMore: z.boolean(),
  })
  .openapi('TranscriptPage');

export const serializeReport = row => ({
  id: row.id,
  subjectType: row.subjectType,
  subjectId: row.subjectId,
  teamId: row.teamId,
  reporterId: row.reporterId,
  reportedUserId: row.reportedUserId,
  reviewerId: row.reviewerId,
  status: row.status,
  sequence: row.sequence,
  createdAt: row.createdAt,
  closedAt: row.closedAt,
});
