import {z} from '@hono/zod-openapi';
import {
  IdSchema,
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {MAX_MEMBER_COUNT} from '../../limits.js';
import {MemberGrantsSchema} from './schemas.js';
import {createKey, getKeyHolders} from './service.js';

const KeyCreationSchema = z
  .object({
    keyId: IdSchema,
    scopeId: IdSchema,
    grants: MemberGrantsSchema,
    skippedUserIds: z
      .array(IdSchema)
      .max(MAX_MEMBER_COUNT)
      .describe('Members without a usable public key'),
  })
  .openapi('KeyCreation');

export const keysRouter = createRouter();

keysRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/scopes/{scopeId}/key-holders',
    summary: "List the members who must receive a scope's next key",
    params: OrgParamsSchema.extend({scopeId: IdSchema}),
    response: z.object({userIds: z.array(IdSchema)}).openapi('KeyHolders'),
  }),
  async c =>
    c.json({
      userIds: await getKeyHolders(
        c.var.context,
        c.req.valid('param'),
        c.var.user.id,
      ),
    }),
);

keysRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/keys',
    summary: "Create a scope's next key with all its grants",
    params: OrgParamsSchema,
    body: KeyCreationSchema,
  }),
  async c => {
    await createKey(
      c.var.context,
      c.req.valid('param').orgId,
      c.var.user.id,
      c.req.valid('json'),
    );
    return c.body(null, 204);
  },
);
