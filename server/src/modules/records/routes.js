import {z} from '@hono/zod-openapi';
import {createInvalidRequestError} from '../../errors.js';
import {
  IdSchema,
  OrgParamsSchema,
  TimestampSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {MAX_PAGE_SIZE} from '../../limits.js';
import {deleteRecord} from './delete.js';
import {listChanges, listPage, requireReadAccess} from './read.js';
import {RecordSchema, RecordTypeSchema, RecordWriteSchema} from './schemas.js';
import {writeRecord} from './write.js';

const RecordParamsSchema = OrgParamsSchema.extend({recordId: IdSchema});
const SequenceSchema = z.coerce.number().int().min(0);

const RecordQuerySchema = z.object({
  since: SequenceSchema.optional().describe(
    'Return every change after this sequence. Excludes `type`',
  ),
  type: RecordTypeSchema.optional().describe(
    'Page this type backwards by `createdSequence`',
  ),
  id: IdSchema.optional(),
  parentId: IdSchema.optional(),
  authorId: IdSchema.optional(),
  from: TimestampSchema.optional().describe(
    'Inclusive lower bound of `effectiveAt`',
  ),
  to: TimestampSchema.optional().describe(
    'Exclusive upper bound of `effectiveAt`',
  ),
  before: SequenceSchema.optional(),
  isChildless: z
    .literal('true')
    .optional()
    .describe('Return only records without children'),
  includeDeleted: z
    .literal('true')
    .optional()
    .describe('Also return tombstones'),
  includeChildren: z
    .enum(['true', 'false'])
    .default('true')
    .transform(text => text === 'true'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
});

export const recordsRouter = createRouter();

recordsRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/records',
    summary: 'List changes, or page one record type',
    params: OrgParamsSchema,
    query: RecordQuerySchema,
    response: z
      .object({
        records: z.array(RecordSchema),
        cursor: z.int(),
        hasMore: z.boolean(),
      })
      .openapi('RecordPage'),
  }),
  async c => {
    const {context, user} = c.var;
    const query = c.req.valid('query');
    if ((query.since === undefined) === (query.type === undefined)) {
      throw createInvalidRequestError(
        `Exactly one of since and type is required, received ${query.since} and ${query.type}`,
      );
    }
    const access = await requireReadAccess(
      context,
      c.req.valid('param').orgId,
      user.id,
    );
    return c.json(
      await (query.type
        ? listPage(context, access, query)
        : listChanges(context, access, query)),
    );
  },
);

recordsRouter.openapi(
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/records/{recordId}',
    summary: 'Create or update a record',
    params: RecordParamsSchema,
    body: RecordWriteSchema,
    response: RecordSchema,
  }),
  async c => {
    const {orgId, recordId} = c.req.valid('param');
    const input = {...c.req.valid('json'), id: recordId};
    return c.json(
      await writeRecord(c.var.context, {orgId, userId: c.var.user.id, input}),
    );
  },
);

recordsRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/records/{recordId}',
    summary: 'Delete a record with its media and descendants',
    params: RecordParamsSchema,
    query: z.object({mutationId: IdSchema}),
    response: RecordSchema,
  }),
  async c =>
    c.json(
      await deleteRecord(c.var.context, {
        ...c.req.valid('param'),
        ...c.req.valid('query'),
        userId: c.var.user.id,
      }),
    ),
);
