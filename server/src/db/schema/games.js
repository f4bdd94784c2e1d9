import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {defineCreatedAt, defineTimestamp} from '../columns.js';
import {defineUserReference} from './accounts.js';
import {defineOrgReference} from './orgs.js';

/** In the order in which they occur. `intro` to `reveal` repeat for each question. */
export const GAME_PHASES = [
  'lobby',
  'intro',
  'question',
  'locked',
  'reveal',
  'finished',
  'cancelled',
];

/** The routing state of a live game. Questions, teams and scores stay on the host's phone. */
export const games = pgTable(
  'games',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: defineOrgReference(),
    eventId: uuid().notNull(),
    activityId: uuid().notNull(),
    hostId: defineUserReference().notNull(),
    phase: text({enum: GAME_PHASES}).notNull().default('lobby'),
    questionIndex: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    deadlineAt: defineTimestamp(),
    resultId: uuid(),
    hostSeenAt: defineTimestamp().notNull(),
    endedAt: defineTimestamp(),
    createdAt: defineCreatedAt(),
  },
  table => [
    uniqueIndex('games_running_activity_index')
      .on(table.activityId)
      .where(sql`ended_at is null`),
    uniqueIndex('games_running_host_index')
      .on(table.orgId, table.hostId)
      .where(sql`ended_at is null`),
    index().on(table.hostId),
    index().on(table.endedAt),
  ],
);

const defineGameReference = () =>
  uuid()
    .notNull()
    .references(() => games.id, {onDelete: 'cascade'});

export const gamePlayers = pgTable(
  'game_players',
  {
    gameId: defineGameReference(),
    // No foreign key: a deleted row would free its `playerIndex` for another player.
    userId: uuid().notNull(),
    // Join order. Encrypted states address players by it, which is far shorter than a user id.
    playerIndex: integer().notNull(),
    hasLeft: boolean().notNull().default(false),
  },
  table => [primaryKey({columns: [table.gameId, table.userId]})],
);

export const gameAnswers = pgTable(
  'game_answers',
  {
    gameId: defineGameReference(),
    questionIndex: integer().notNull(),
    userId: uuid().notNull(),
    contentHash: text().notNull(),
    receivedAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({columns: [table.gameId, table.questionIndex, table.userId]}),
  ],
);
