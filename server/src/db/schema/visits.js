import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {defineBigInteger} from '../columns.js';
import {defineUserReference} from './accounts.js';
import {defineOrgReference} from './orgs.js';

/** The organisation's `sequence` when the member last had it open. */
export const visits = pgTable(
  'visits',
  {
    orgId: defineOrgReference(),
    userId: defineUserReference().notNull(),
    sequence: defineBigInteger().notNull(),
  },
  table => [
    primaryKey({columns: [table.orgId, table.userId]}),
    index().on(table.userId),
  ],
);
