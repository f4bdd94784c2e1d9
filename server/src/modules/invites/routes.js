import {z} from '@hono/zod-openapi';
import {
  IdSchema,
  OrgParamsSchema,
  TimestampSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {WrappedKeySchema} from '../keys/schemas.js';
import {ProfileWriteSchema} from '../records/schemas.js';
import {lookUpInvite, redeemInvite} from './redemption.js';
import {
  createInvite,
  listInvites,
  revokeInvite,
  updateInvite,
} from './service.js';

const LookupTokenSchema = z.base64().length(44);
const InviteParamsSchema = OrgParamsSchema.extend({inviteId: IdSchema});
const InviteLimitsSchema = z.object({
  usesLeft: z.int().min(1).max(1000),
  expiresInDays: z.int().min(1).max(30),
});

const InviteSchema = z
  .object({
    id: IdSchema,
    createdBy: IdSchema,
    usesLeft: z.int(),
    expiresAt: TimestampSchema,
    keyId: IdSchema,
    wrappedCode: WrappedKeySchema.describe(
      'The code, encrypted under `keyId` so that admins can show it again',
    ),
  })
  .openapi('Invite');

export const invitesRouter = createRouter();

invitesRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/invites',
    summary: 'List open invites, newest first',
    params: OrgParamsSchema,
    response: z.object({invites: z.array(InviteSchema)}).openapi('InviteList'),
  }),
  async c =>
    c.json({
      invites: await listInvites(
        c.var.context,
        c.req.valid('param').orgId,
        c.var.user.id,
      ),
    }),
);

invitesRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/invites',
    summary: 'Create an invite',
    params: OrgParamsSchema,
    body: InviteLimitsSchema.extend({
      id: IdSchema,
      keyId: IdSchema,
      lookupToken: LookupTokenSchema,
      wrappedKeys: z.base64().min(1),
      wrappedCode: WrappedKeySchema,
    }).openapi('InviteCreation'),
    response: InviteSchema,
  }),
  async c =>
    c.json(
      await createInvite(
        c.var.context,
        c.req.valid('param').orgId,
        c.var.user.id,
        c.req.valid('json'),
      ),
    ),
);

invitesRouter.openapi(
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/invites/{inviteId}',
    summary: "Change an invite's expiry or remaining uses",
    params: InviteParamsSchema,
    body: InviteLimitsSchema.partial().refine(
      body => Object.keys(body).length > 0,
      'usesLeft or expiresInDays is required',
    ),
    response: InviteSchema,
  }),
  async c =>
    c.json(
      await updateInvite(
        c.var.context,
        c.req.valid('param'),
        c.var.user.id,
        c.req.valid('json'),
      ),
    ),
);

invitesRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/invites/{inviteId}',
    summary: 'Revoke an invite',
    params: InviteParamsSchema,
  }),
  async c => {
    await revokeInvite(c.var.context, c.req.valid('param'), c.var.user.id);
    return c.body(null, 204);
  },
);

invitesRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/invites/lookup',
    summary: 'Get the organisation and the wrapped keys of an invite',
    body: z.object({lookupToken: LookupTokenSchema}),
    response: z
      .object({
        orgId: IdSchema,
        orgName: z.string(),
        memberCount: z.int(),
        wrappedKeys: z.base64(),
      })
      .openapi('InviteLookup'),
  }),
  async c =>
    c.json(
      await lookUpInvite(
        c.var.context,
        c.var.user.id,
        c.req.valid('json').lookupToken,
      ),
    ),
);

invitesRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/invites/redemption',
    summary: 'Join an organisation',
    body: z
      .object({
        orgId: IdSchema,
        lookupToken: LookupTokenSchema,
        grants: z
          .array(z.object({keyId: IdSchema, wrappedKey: WrappedKeySchema}))
          .min(1),
        profile: ProfileWriteSchema,
      })
      .openapi('InviteRedemption'),
  }),
  async c => {
    await redeemInvite(c.var.context, c.var.user.id, c.req.valid('json'));
    return c.body(null, 204);
  },
);
