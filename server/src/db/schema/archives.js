import {integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {defineBigInteger} from '../columns.js';
import {defineOrgReference} from './orgs.js';

/** One drive file that repeats the record files of a range of sequence numbers. */
export const archives = pgTable(
  'archives',
  {
    orgId: defineOrgReference(),
    rangeIndex: integer().notNull(),
    // Below the end of the range while the range is open.
    lastSequence: defineBigInteger().notNull(),
    // Null when the range has no record to archive.
    driveFileId: text(),
    contentHash: text(),
    byteLength: integer().notNull(),
  },
  table => [primaryKey({columns: [table.orgId, table.rangeIndex]})],
);
