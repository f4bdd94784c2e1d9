import {z} from '@hono/zod-openapi';
import {
  IdSchema,
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {cancelGame, createGame, listRunningGames} from './lifecycle.js';
import {GameSchema} from './schemas.js';

export const gamesRouter = createRouter();

gamesRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/games',
    summary: 'List the running games, oldest first',
    params: OrgParamsSchema,
    response: z.object({games: z.array(GameSchema)}).openapi('GameList'),
  }),
  async c => {
    const {orgId} = c.req.valid('param');
    return c.json({
      games: await listRunningGames(c.var.context, orgId, c.var.user.id),
    });
  },
);

gamesRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/games',
    summary: 'Host an activity, which gives read access to its questions',
    params: OrgParamsSchema,
    body: z.object({activityId: IdSchema}),
    response: GameSchema,
  }),
  async c =>
    c.json(
      await createGame(c.var.context, {
        ...c.req.valid('param'),
        ...c.req.valid('json'),
        userId: c.var.user.id,
      }),
    ),
);

gamesRouter.openapi(
  defineRoute({
    method: 'delete',
    path: '/games/{gameId}',
    summary: 'End a game without a result, as its host or an admin',
    params: z.object({gameId: IdSchema}),
  }),
  async c => {
    await cancelGame(c.var.context, c.req.valid('param').gameId, c.var.user.id);
    return c.body(null, 204);
  },
);
