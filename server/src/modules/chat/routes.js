import {z} from '@hono/zod-openapi';
import {
  IdSchema,
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {listConversations} from './list.js';
import {ConversationAddressSchema, ConversationListSchema} from './schemas.js';
import {
  blockMember,
  createDirectConversation,
  setMuted,
  unblockMember,
} from './service.js';

const PeerParamsSchema = OrgParamsSchema.extend({peerId: IdSchema});

const getAddress = c => ({...c.req.valid('param'), userId: c.var.user.id});

export const chatRouter = createRouter();

chatRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/conversations',
    summary: "List the user's conversations with their last messages",
    params: OrgParamsSchema,
    response: ConversationListSchema,
  }),
  async c => {
    const {orgId, userId} = getAddress(c);
    return c.json(await listConversations(c.var.context, orgId, userId));
  },
);

chatRouter.openapi(
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/direct-conversations/{peerId}',
    summary: "Create the user's conversation with a member, unless it exists",
    params: PeerParamsSchema,
    response: z.object({id: IdSchema}).openapi('DirectConversation'),
  }),
  async c =>
    c.json({id: await createDirectConversation(c.var.context, getAddress(c))}),
);

chatRouter.openapi(
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/conversations/{conversationId}',
    summary: 'Mute or unmute a conversation for the user',
    params: ConversationAddressSchema,
    body: z.object({isMuted: z.boolean()}),
  }),
  async c => {
    await setMuted(c.var.context, getAddress(c), c.req.valid('json').isMuted);
    return c.body(null, 204);
  },
);

chatRouter.openapi(
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/blocks/{peerId}',
    summary: 'Block direct messages between the user and a member',
    params: PeerParamsSchema,
  }),
  async c => {
    await blockMember(c.var.context, getAddress(c));
    return c.body(null, 204);
  },
);

chatRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/blocks/{peerId}',
    summary: 'Unblock a member',
    params: PeerParamsSchema,
  }),
  async c => {
    await unblockMember(c.var.context, getAddress(c));
    return c.body(null, 204);
  },
);
