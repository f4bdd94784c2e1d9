import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {defineCreatedAt, defineTimestamp} from '../columns.js';
import {defineUserReference} from './accounts.js';
import {defineOrgReference} from './orgs.js';

/** Metadata of a content key. A scope is the set of members that share it. */
export const keys = pgTable(
  'keys',
  {
    id: uuid().primaryKey(),
    orgId: defineOrgReference(),
    scopeId: uuid().notNull(),
    isRetired: boolean().notNull().default(false),
    // From this time the key counts as retired. It is never sent to a member.
    expiresAt: defineTimestamp(),
    createdAt: defineCreatedAt(),
  },
  table => [
    index().on(table.orgId, table.scopeId),
    uniqueIndex('keys_current_scope_index')
      .on(table.orgId, table.scopeId)
      .where(sql`not is_retired`),
  ],
);

export const keyGrants = pgTable(
  'key_grants',
  {
    keyId: uuid()
      .notNull()
      .references(() => keys.id, {onDelete: 'cascade'}),
    userId: defineUserReference().notNull(),
    wrappedKey: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.keyId]}),
    index().on(table.keyId),
  ],
);
