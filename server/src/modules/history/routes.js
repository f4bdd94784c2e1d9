import {z} from '@hono/zod-openapi';
import {
  IdSchema,
  OrgParamsSchema,
  TimestampSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {listHistory} from './service.js';

const HistoryQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
  from: TimestampSchema.optional(),
  to: TimestampSchema.optional().describe('Exclusive'),
  userId: IdSchema.optional().describe('The actor or the target of an entry'),
  actions: z
    .string()
    .regex(/^[\w.,]{1,4000}$/)
    .optional()
    .describe('Comma-separated action names'),
});

const HistoryEntrySchema = z
  .object({
    id: z.int(),
    actorId: IdSchema.nullable().describe('Null for a change by the server'),
    action: z.string(),
    targetRef: z.string().nullable(),
    details: z.record(z.string(), z.unknown()),
    at: TimestampSchema,
  })
  .openapi('HistoryEntry');

export const historyRouter = createRouter();

historyRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/history',
    summary: 'List history entries, newest first',
    params: OrgParamsSchema,
    query: HistoryQuerySchema,
    response: z
      .object({entries: z.array(HistoryEntrySchema), hasMore: z.boolean()})
      .openapi('HistoryPage'),
  }),
  async c =>
    c.json(
      await listHistory(
        c.var.context,
        c.req.valid('param').orgId,
        c.var.user.id,
        c.req.valid('query'),
      ),
    ),
);
