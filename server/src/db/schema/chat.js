import {
  boolean,
  index,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {defineBigInteger} from '../columns.js';
import {defineUserReference} from './accounts.js';
import {defineOrgReference} from './orgs.js';

/** A conversation's id is also the id of its key scope and the `parentId` of its messages. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    orgId: defineOrgReference(),
    // Null for a direct conversation.
    teamId: uuid(),
  },
  table => [index().on(table.orgId)],
);

export const participants = pgTable(
  'participants',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, {onDelete: 'cascade'}),
    userId: defineUserReference().notNull(),
    orgId: defineOrgReference(),
    // The other member of a direct conversation. No foreign key: the conversation outlives their account.
    peerId: uuid(),
    // The participant holds no key for records created up to this sequence.
    joinedSequence: defineBigInteger().notNull(),
    deliveredSequence: defineBigInteger().notNull().default(0),
    readSequence: defineBigInteger().notNull().default(0),
    isMuted: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.conversationId, table.userId]}),
    uniqueIndex().on(table.userId, table.orgId, table.peerId),
    index().on(table.orgId),
  ],
);

export const memberBlocks = pgTable(
  'member_blocks',
  {
    orgId: defineOrgReference(),
    blockerId: defineUserReference().notNull(),
    blockedId: defineUserReference().notNull(),
  },
  table => [
    primaryKey({columns: [table.orgId, table.blockerId, table.blockedId]}),
  ],
);
