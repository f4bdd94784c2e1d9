import {z} from '@hono/zod-openapi';
import {
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {NameSchema} from '../orgs/schemas.js';
import {updateSettings} from './settings.js';

const SettingsSchema = z
  .strictObject({
    name: NameSchema,
    isPaused: z.boolean(),
    historyRetentionDays: z.union([
      z.literal(30),
      z.literal(90),
      z.literal(365),
    ]),
  })
  .partial()
  .openapi('OrgSettingsUpdate');

export const adminRouter = createRouter();

adminRouter.openapi(
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}',
    summary: "Change the organisation's name, pause state or history retention",
    params: OrgParamsSchema,
    body: SettingsSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId} = c.req.valid('param');
    await updateSettings(context, orgId, user.id, c.req.valid('json'));
    return c.body(null, 204);
  },
);
