import {z} from '@hono/zod-openapi';
import {
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {NameSchema, OrgCreationSchema} from '../orgs/schemas.js';
import {deleteOrg, recreateOrg} from './orgDeletion.js';
import {updateSettings} from './settings.js';
import {getStorageUsage} from './storageUsage.js';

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

adminRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}',
    summary: 'Delete the organisation and its drive folder. Owner only',
    params: OrgParamsSchema,
  }),
  async c => {
    await deleteOrg(c.var.context, c.req.valid('param').orgId, c.var.user.id);
    return c.body(null, 204);
  },
);

adminRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/replacement',
    summary: 'Delete the organisation and create an empty one. Owner only',
    params: OrgParamsSchema,
    body: OrgCreationSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId} = c.req.valid('param');
    await recreateOrg(context, orgId, user, c.req.valid('json'));
    return c.body(null, 204);
  },
);

adminRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/storage-usage',
    summary: "Get the size of the organisation's drive files",
    params: OrgParamsSchema,
    response: z
      .object({recordBytes: z.int(), mediaBytes: z.int()})
      .openapi('StorageUsage'),
  }),
  async c =>
    c.json(
      await getStorageUsage(
        c.var.context,
        c.req.valid('param').orgId,
        c.var.user.id,
      ),
    ),
);
