import {z} from '@hono/zod-openapi';
import {IdSchema, createRouter, defineRoute} from '../../http/contract.js';
import {endOtherSessions} from '../auth/sessions.js';
import {
  cancelDeletion,
  isAccountDeleted,
  requestDeletion,
} from './deletionRequest.js';
import {revokeDriveAccess} from './driveAccess.js';
import {createIdentity, resetIdentity} from './identity.js';
import {IdentitySchema, UserSchema, serializeUser} from './schemas.js';

export const meRouter = createRouter();

meRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: UserSchema,
  }),
  c => c.json(serializeUser(c.var.user)),
);

meRouter.openapi(
  defineRoute({
    method: 'put',
    path: '/me/identity',
    summary: "Create the user's identity",
    body: IdentitySchema,
    response: UserSchema,
  }),
  async c =>
    c.json(
      serializeUser(
        await createIdentity(c.var.context, c.var.user.id, c.req.valid('json')),
      ),
    ),
);

meRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/me/identity/reset',
    summary:
      'Replace the identity, delete its key grants and end every other session',
    body: IdentitySchema,
    response: UserSchema,
  }),
  async c =>
    c.json(
      serializeUser(
        await resetIdentity(c.var.context, c.var, c.req.valid('json')),
      ),
    ),
);

meRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/me/other-sessions',
    summary: 'End every session but this one',
  }),
  async c => {
    await endOtherSessions(c.var.context, c.var.session);
    return c.body(null, 204);
  },
);

meRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/me/drive',
    summary: "Revoke drive access, which disconnects the user's organisations",
    response: UserSchema,
  }),
  async c =>
    c.json(
      serializeUser(await revokeDriveAccess(c.var.context, c.var.user.id)),
    ),
);

meRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    summary: 'Schedule the deletion of the account and its organisations',
    body: z.object({
      confirmedOrgIds: z
        .array(IdSchema)
        .default([])
        .describe('Must include every organisation that the user owns'),
    }),
    response: UserSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {confirmedOrgIds} = c.req.valid('json');
    return c.json(
      serializeUser(await requestDeletion(context, user.id, confirmedOrgIds)),
    );
  },
);

meRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/me/deletion',
    summary: 'Cancel the deletion of the account',
    response: UserSchema,
  }),
  async c =>
    c.json(serializeUser(await cancelDeletion(c.var.context, c.var.user.id))),
);

meRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/users/{userId}/status',
    summary:
      'Report whether an account was deleted, so that a signed-out phone can erase its keys',
    isPublic: true,
    params: z.object({userId: IdSchema}),
    response: z
      .object({isDeleted: z.boolean().describe('False for an unknown id')})
      .openapi('UserStatus'),
  }),
  async c => {
    const {userId} = c.req.valid('param');
    return c.json({isDeleted: await isAccountDeleted(c.var.context, userId)});
  },
);
