import {z} from '@hono/zod-openapi';
import {createRouter, defineRoute} from '../../http/contract.js';
import {UserSchema, serializeUser} from '../me/schemas.js';
import {completeFlow, saveDriveGrant, signIn, startFlow} from './service.js';
import {endSession} from './sessions.js';

const TokenSchema = z.string().regex(/^[\w-]{43,128}$/);
const FlowRequestSchema = z
  .object({redirectUri: z.string().max(200), codeChallenge: TokenSchema})
  .openapi('AuthFlowRequest');
const FlowSchema = z.object({authorizationUrl: z.url()}).openapi('AuthFlow');
const CodeSchema = z.object({code: TokenSchema, codeVerifier: TokenSchema});

export const authRouter = createRouter();

authRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/flows',
    summary: 'Start a sign-in',
    isPublic: true,
    body: FlowRequestSchema,
    response: FlowSchema,
  }),
  async c =>
    c.json({
      authorizationUrl: await startFlow(c.var.context, c.req.valid('json')),
    }),
);

authRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/auth/google/callback',
    summary: "Receive Google's redirect",
    isPublic: true,
    query: z.object({
      state: z.string(),
      code: z.string().optional(),
      error: z.string().optional(),
    }),
    responses: {
      302: {description: 'Redirect to the app with `code` or `error`'},
    },
  }),
  async c =>
    c.redirect(await completeFlow(c.var.context, c.req.valid('query'))),
);

authRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/session',
    summary: 'Exchange a one-time code for a session',
    isPublic: true,
    body: CodeSchema.extend({ageConfirmed: z.literal(true)}),
    response: z
      .object({token: z.string(), user: UserSchema})
      .openapi('Session'),
  }),
  async c => {
    const {token, user} = await signIn(c.var.context, c.req.valid('json'));
    return c.json({token, user: serializeUser(user)});
  },
);

authRouter.openapi(
  defineRoute({method: 'delete', path: '/session', summary: 'Sign out'}),
  async c => {
    await endSession(c.var.context, c.var.session);
    return c.body(null, 204);
  },
);

authRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/me/drive/flows',
    summary: 'Start a request for drive access',
    body: FlowRequestSchema,
    response: FlowSchema,
  }),
  async c =>
    c.json({
      authorizationUrl: await startFlow(
        c.var.context,
        c.req.valid('json'),
        c.var.user,
      ),
    }),
);

authRouter.openapi(
  defineRoute({
    method: 'put',
    path: '/me/drive',
    summary: 'Exchange a one-time code for drive access',
    body: CodeSchema,
    response: UserSchema,
  }),
  async c =>
    c.json(
      serializeUser(
        await saveDriveGrant(c.var.context, c.var.user, c.req.valid('json')),
      ),
    ),
);
