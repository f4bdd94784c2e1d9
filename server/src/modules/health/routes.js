import {z} from '@hono/zod-openapi';
import {sql} from 'drizzle-orm';
import {ApiError} from '../../errors.js';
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
    await c.var.context.db.execute(sql`select 1`).catch(() => {
      throw new ApiError(
        503,
        'database_unavailable',
        'PostgreSQL is unreachable',
      );
    });
    return c.json({status: 'ok'});
  },
);

healthRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/app-requirements',
    summary: 'Get the oldest supported app version and where to update',
    isPublic: true,
    response: z
      .object({
        minimumVersion: z.string(),
        appStoreUrl: z.url(),
        playStoreUrl: z.url(),
      })
      .openapi('AppRequirements'),
  }),
  c => {
    const {config} = c.var.context;
    return c.json({
      minimumVersion: config.MIN_APP_VERSION,
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    });
  },
);
