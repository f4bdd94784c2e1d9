import {z} from '@hono/zod-openapi';
import {
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {requireMember} from './access.js';
import {
  OrgCreationSchema,
  OrgListEntrySchema,
  OrgSnapshotSchema,
} from './schemas.js';
import {createOrg} from './service.js';
import {getSnapshot} from './snapshot.js';
import {listOrgsWithNewCounts, saveVisit} from './visits.js';

export const orgsRouter = createRouter();

orgsRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs',
    summary: "List the user's organisations",
    response: z.object({orgs: z.array(OrgListEntrySchema)}).openapi('OrgList'),
  }),
  async c =>
    c.json({orgs: await listOrgsWithNewCounts(c.var.context, c.var.user.id)}),
);

orgsRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs',
    summary: "Create an organisation and its folder in the user's drive",
    body: OrgCreationSchema,
    response: OrgSnapshotSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const request = c.req.valid('json');
    await createOrg(context, user, request);
    return c.json(await getSnapshot(context, request.id, user.id));
  },
);

orgsRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}',
    summary: "Get the organisation's snapshot",
    params: OrgParamsSchema,
    response: OrgSnapshotSchema,
  }),
  async c =>
    c.json(
      await getSnapshot(
        c.var.context,
        c.req.valid('param').orgId,
        c.var.user.id,
      ),
    ),
);

orgsRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/storage-check',
    summary: 'Check the drive folder now',
    params: OrgParamsSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {org} = await requireMember(
      context.db,
      c.req.valid('param').orgId,
      user.id,
    );
    await context.orgStorage.checkFolder(org);
    return c.body(null, 204);
  },
);

orgsRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/visits',
    summary: "Reset the user's count of new records",
    params: OrgParamsSchema,
  }),
  async c => {
    await saveVisit(c.var.context, c.req.valid('param').orgId, c.var.user.id);
    return c.body(null, 204);
  },
);
