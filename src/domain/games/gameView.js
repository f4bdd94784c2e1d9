import {z} from 'zod';
import {MAX_CHOICE_COUNT} from '../records/activities';
import {gameTeamSchema, topPlayerSchema} from '../records/games';
import {mediaItemSchema} from '../records/media';
import {
  findTopPlayer,
  getCurrentQuestion,
  sumField,
  summarizeTeam,
} from './hostState';
import {MIN_TEAM_COUNT} from './mascots';
import {listActivePlayers, listTeamPlayers} from './teamAssignment';

/** Bounds the frame that every player receives. */
export const MAX_LISTED_PLAYER_COUNT = 12;

/** What the host shows the players. `players` is indexed by `playerIndex`. */
export const gameViewSchema = z.object({
  title: z.string(),
  template: z.string(),
  questionCount: z.int().min(1).max(1000),
  timeLimitSec: z.int().nullable(),
  playerCount: z.int(),
  answerCount: z.int(),
  teams: z
    .array(gameTeamSchema.extend({playerCount: z.int(), points: z.int()}))
    .min(MIN_TEAM_COUNT),
  /** `[teamIndex, score, points, streak]`, or null for a user without a team. */
  players: z.array(
    z.tuple([z.int(), z.int(), z.int().nullable(), z.int()]).nullable(),
  ),
  question: z
    .object({
      prompt: z.string(),
      clue: z.string().optional(),
      media: mediaItemSchema.optional(),
      assetId: z.string().optional(),
      answerType: z.enum(['choice', 'text']),
      choices: z.array(z.string()).max(MAX_CHOICE_COUNT).optional(),
      timeLimitSec: z.int().positive(),
      answer: z.string().default(''),
    })
    .optional(),
  spectatorId: z.uuid().optional(),
  correctCount: z.int().optional(),
  /** The number of players who picked each of `question.choices`. */
  choiceCounts: z.array(z.int()).optional(),
  fastestUserId: z.uuid().optional(),
  topPlayer: topPlayerSchema.optional(),
});

// An allowlist: `id`, `sourceId` and `alternatives` would each disclose the answer.
const INTRO_FIELDS = [
  'prompt',
  'media',
  'assetId',
  'answerType',
  'timeLimitSec',
];
const OPEN_FIELDS = [...INTRO_FIELDS, 'clue', 'choices'];
const QUESTION_FIELDS_BY_PHASE = {
  intro: INTRO_FIELDS,
  question: OPEN_FIELDS,
  locked: OPEN_FIELDS,
  reveal: [...OPEN_FIELDS, 'answer'],
};

const buildQuestionView = state => {
  const fields = QUESTION_FIELDS_BY_PHASE[state.phase];
  const question = getCurrentQuestion(state);
  return (
    fields &&
    Object.fromEntries(
      fields
        .filter(
          field => field !== 'choices' || question.answerType === 'choice',
        )
        .map(field => [field, question[field]]),
    )
  );
};

const buildTeamView = (state, team) => {
  const {memberIds, ...summary} = summarizeTeam(state, team);
  return {
    ...summary,
    memberIds:
      state.phase === 'lobby'
        ? memberIds.slice(0, MAX_LISTED_PLAYER_COUNT)
        : [],
    playerCount: memberIds.length,
    points: sumField(listTeamPlayers(state, team.id), 'points'),
  };
};

const buildPlayerViews = ({teams, players}) => {
  const teamIds = teams.map(team => team.id);
  const tuples = [];
  for (const {playerIndex, teamId, score, points, streak} of players) {
    tuples[playerIndex] = teamId && [
      teamIds.indexOf(teamId),
      score,
      points,
      streak,
    ];
  }
  return Array.from(tuples, tuple => tuple ?? null);
};

const getCommonTimeLimit = ([{timeLimitSec}, ...otherQuestions]) =>
  otherQuestions.every(question => question.timeLimitSec === timeLimitSec)
    ? timeLimitSec
    : null;

const countChoices = (state, answersByUserId) => {
  const texts = state.players
    .filter(player => player.points !== null)
    .map(player => answersByUserId.get(player.userId)?.text);
  return getCurrentQuestion(state).choices?.map(
    choice => texts.filter(text => text === choice).length,
  );
};

export const buildGameView = (state, answersByUserId) => {
  const activePlayers = listActivePlayers(state);
  return {
    title: state.title,
    template: state.template,
    questionCount: state.questions.length,
    timeLimitSec: getCommonTimeLimit(state.questions),
    playerCount: activePlayers.length,
    answerCount: activePlayers.filter(({userId}) => answersByUserId.has(userId))
      .length,
    teams: state.teams.map(team => buildTeamView(state, team)),
    players: buildPlayerViews(state),
    spectatorId: state.spectatorId,
    question: buildQuestionView(state),
    ...(state.phase === 'reveal' && {
      correctCount: state.players.filter(player => player.points > 0).length,
      choiceCounts: countChoices(state, answersByUserId),
      fastestUserId: state.fastestUserId,
    }),
    ...(state.phase === 'finished' && {topPlayer: findTopPlayer(state)}),
  };
};

/** Returns `{team, score, points, streak}`, or null for a user who only watches. */
export const getPlayerView = (view, playerIndex) => {
  const [teamIndex, score, points, streak] = view?.players[playerIndex] ?? [];
  const team = view?.teams[teamIndex];
  return team ? {team, score, points, streak} : null;
};
