import {z} from '@hono/zod-openapi';
import {sql} from 'drizzle-orm';
import {createRouter, defineRoute} from '../../http/contract.js';

export const healthRouter = createRouter();

healthRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Report whether the server can reach its database',
    isPublic: true,
    response: z.object({status: z.literal('ok')}).openapi('Health'),
  }),
  async c => {
    await c.var.context.db.execute(sql`select 1`);
    return c.json({status: 'ok'});
  },
);
