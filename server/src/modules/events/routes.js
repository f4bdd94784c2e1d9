import {z} from '@hono/zod-openapi';
import {
  IdSchema,
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {getGallerySummary} from './gallerySummary.js';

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
    return c.json(
      await getGallerySummary(context, c.req.valid('param'), user.id),
    );
  },
);
