import {z} from '@hono/zod-openapi';
import {
  IdSchema,
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {MAX_MEMBER_COUNT} from '../../limits.js';
import {RoleSchema} from '../orgs/schemas.js';
import {removeMember, setRole} from './service.js';
import {setTeamMembers} from './teams.js';

const MemberParamsSchema = OrgParamsSchema.extend({userId: IdSchema});

export const membersRouter = createRouter();

membersRouter.openapi(
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/members/{userId}',
    summary: "Change a member's role",
    params: MemberParamsSchema,
    body: z.object({role: RoleSchema}),
  }),
  async c => {
    const {context, user} = c.var;
    const {role} = c.req.valid('json');
    await setRole(context, c.req.valid('param'), user.id, role);
    return c.body(null, 204);
  },
);

membersRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/members/{userId}',
    summary: "Remove a member, or leave when userId is the user's own",
    params: MemberParamsSchema,
  }),
  async c => {
    await removeMember(c.var.context, c.req.valid('param'), c.var.user.id);
    return c.body(null, 204);
  },
);

membersRouter.openapi(
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/teams/{teamId}/members',
    summary: "Replace a team's members",
    params: OrgParamsSchema.extend({teamId: IdSchema}),
    body: z.object({userIds: z.array(IdSchema).max(MAX_MEMBER_COUNT)}),
  }),
  async c => {
    const {context, user} = c.var;
    const {userIds} = c.req.valid('json');
    await setTeamMembers(context, c.req.valid('param'), user.id, userIds);
    return c.body(null, 204);
  },
);
