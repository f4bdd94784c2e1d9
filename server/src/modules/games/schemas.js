import {z} from '@hono/zod-openapi';
import {GAME_PHASES} from '../../db/schema/games.js';
import {IdSchema} from '../../http/contract.js';

const MAX_QUESTION_INDEX = 999;

export const QuestionIndexSchema = z.int().min(0).max(MAX_QUESTION_INDEX);

export const GameSchema = z
  .object({
    id: IdSchema,
    eventId: IdSchema,
    activityId: IdSchema,
    hostId: IdSchema,
    phase: z.enum(GAME_PHASES),
    questionIndex: QuestionIndexSchema,
    revision: z.int().describe('0 until the host publishes the first state'),
    deadlineMs: z.int().nullable(),
    hostSeenAtMs: z.int(),
  })
  .openapi('Game');

export const PlayerSchema = z
  .object({userId: IdSchema, playerIndex: z.int(), hasLeft: z.boolean()})
  .openapi('GamePlayer');

export const serializeGame = row => ({
  id: row.id,
  eventId: row.eventId,
  activityId: row.activityId,
  hostId: row.hostId,
  phase: row.phase,
  questionIndex: row.questionIndex,
  revision: row.revision,
  deadlineMs: row.deadlineAt?.getTime() ?? null,
  hostSeenAtMs: row.hostSeenAt.getTime(),
});

export const serializePlayer = ({userId, playerIndex, hasLeft}) => ({
  userId,
  playerIndex,
  hasLeft,
});
