import {createRouter, defineRoute} from '../../http/contract.js';
import {IdentitySchema, UserSchema, serializeUser} from './schemas.js';
import {createIdentity, resetIdentity} from './service.js';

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
