import {z} from '@hono/zod-openapi';
import {IdSchema} from '../../http/contract.js';
import {EnvelopeSchema} from '../records/schemas.js';
import {submitAnswer} from './answers.js';
import {publishState, resumeHosting} from './hosting.js';
import {joinGame} from './joining.js';
import {leaveGame, relayReadiness} from './players.js';
import {GameSchema, PlayerSchema, QuestionIndexSchema} from './schemas.js';

const MAX_ANSWER_CIPHERTEXT_LENGTH = 1024;

const RequestSchema = z.object({gameId: IdSchema});
const PushSchema = z.object({orgId: IdSchema, gameId: IdSchema});

const stateFields = {keyId: IdSchema, envelope: EnvelopeSchema};
const answerFields = {
  questionIndex: QuestionIndexSchema,
  keyId: IdSchema,
  envelope: z.object({
    ...EnvelopeSchema.shape,
    ciphertext: z.base64().min(1).max(MAX_ANSWER_CIPHERTEXT_LENGTH),
  }),
};

export const gameEvents = [
  {
    type: 'game.changed',
    summary: 'A game opened, started or ended. Sent to every member',
    push: z.object({orgId: IdSchema, game: GameSchema}),
  },
  {
    type: 'game.join',
    summary: 'Joins or rejoins a game. playerIndex is null once it has ended',
    request: RequestSchema,
    response: z.object({game: GameSchema, playerIndex: z.int().nullable()}),
    handle: joinGame,
  },
  {
    type: 'game.leave',
    summary: "Stops the game's frames to this player",
    request: RequestSchema,
    handle: leaveGame,
  },
  {
    type: 'game.player',
    summary:
      'A player joined, rejoined or left. Sent to the host, and to a player who left',
    push: PushSchema.extend({player: PlayerSchema}),
  },
  {
    type: 'game.state',
    summary:
      "The host's state, relayed to the players. The first question phase of a question starts its timer",
    request: RequestSchema.extend({
      phase: GameSchema.shape.phase,
      questionIndex: QuestionIndexSchema,
      timeLimitSec: z.int().min(10).max(60),
      ...stateFields,
    }),
    response: z.object({game: GameSchema, answerCount: z.int()}),
    push: z.object({orgId: IdSchema, game: GameSchema, ...stateFields}),
    handle: publishState,
  },
  {
    type: 'game.ready',
    summary: "A player has loaded the question's media. Relayed to the host",
    request: RequestSchema.extend({questionIndex: QuestionIndexSchema}),
    push: PushSchema.extend({
      userId: IdSchema,
      questionIndex: QuestionIndexSchema,
    }),
    handle: relayReadiness,
  },
  {
    type: 'game.answer',
    summary:
      'One answer per player and question, before the deadline. Forwarded to the host in batches',
    request: RequestSchema.extend(answerFields),
    response: z.object({receivedAtMs: z.int()}),
    push: PushSchema.extend({
      answers: z.array(
        z.object({userId: IdSchema, receivedAtMs: z.int(), ...answerFields}),
      ),
    }),
    handle: submitAnswer,
  },
  {
    type: 'game.resume',
    summary:
      'Gives the host the players, and sends game.resend to those who have answered',
    request: RequestSchema,
    response: z.object({players: z.array(PlayerSchema)}),
    handle: resumeHosting,
  },
  {
    type: 'game.resend',
    summary: "The host needs this player's current answer again",
    push: PushSchema,
  },
];
