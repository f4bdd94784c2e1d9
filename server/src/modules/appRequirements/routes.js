import {z} from '@hono/zod-openapi';
import {createRouter, defineRoute} from '../../http/contract.js';

export const appRequirementsRouter = createRouter();

appRequirementsRouter.openapi(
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
