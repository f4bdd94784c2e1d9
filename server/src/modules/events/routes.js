import {z} from '@hono/zod-openapi';
import {and, count, countDistinct, eq, not} from 'drizzle-orm';
import {records} from '../../db/schema/records.js';
import {
  IdSchema,
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {requireReadAccess} from '../records/read.js';
import {matchReadableRecordsOfType} from '../records/visibility.js';

export const eventsRouter = createRouter();

eventsRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/events/{eventId}/gallery-summary',
    summary: "Count an event's gallery items without reading the drive",
    params: OrgParamsSchema.extend({eventId: IdSchema}),
    response: z
      .object({itemCount: z.int(), contributorCount: z.int()})
      .openapi('GallerySummary'),
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId, eventId} = c.req.valid('param');
    const {member} = await requireReadAccess(context, orgId, user.id);
    const [summary] = await context.db
      .select({
        itemCount: count(),
        contributorCount: countDistinct(records.authorId),
      })
      .from(records)
      .where(
        and(
          matchReadableRecordsOfType(member, 'gallery_item'),
          eq(records.parentId, eventId),
          not(records.isDeleted),
        ),
      );
    return c.json(summary);
  },
);
