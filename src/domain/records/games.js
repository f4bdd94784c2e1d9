import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {MAX_TEAM_COUNT, MIN_TEAM_COUNT, TEAM_IDS} from '../games/mascots';

/** Without `name`, a team is named after its mascot. */
export const gameTeamSchema = z.object({
  id: z.enum(TEAM_IDS),
  name: z.string().max(MAX_NAME_LENGTH).optional(),
  score: z.int().nonnegative(),
  memberIds: z.array(z.uuid()),
});

export const topPlayerSchema = z.object({
  userId: z.uuid(),
  score: z.int().positive(),
});

const gameResultSchema = z.object({
  gameId: z.uuid(),
  activityId: z.uuid(),
  title: z.string().min(1),
  template: z.string(),
  questionCount: z.int().nonnegative(),
  /** The pack questions that were played. */
  sourceIds: z.array(z.string()),
  teams: z.array(gameTeamSchema).min(MIN_TEAM_COUNT).max(MAX_TEAM_COUNT),
  topPlayer: topPlayerSchema.optional(),
});

export const GAMES_RECORD_TYPES = {game_result: {schema: gameResultSchema}};
