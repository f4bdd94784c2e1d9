import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {
  defineBigInteger,
  defineCreatedAt,
  defineTimestamp,
} from '../columns.js';
import {defineOrgReference} from './orgs.js';

export const REPORT_STATUSES = ['open', 'reviewing', 'closed'];
export const REPORT_SUBJECT_TYPES = [
  'conversation',
  'post',
  'comment',
  'gallery_item',
];

/** A report's id is also the id of its key, of that key's scope, and the `parentId` of its notes. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    orgId: defineOrgReference(),
    subjectType: text({enum: REPORT_SUBJECT_TYPES}).notNull(),
    subjectId: uuid().notNull(),
    // No foreign keys: a report outlives teams and accounts.
    teamId: uuid(),
    reporterId: uuid().notNull(),
    reportedUserId: uuid().notNull(),
    reviewerId: uuid(),
    status: text({enum: REPORT_STATUSES}).notNull().default('open'),
    // The transcript holds the records created between these two sequences.
    startSequence: defineBigInteger().notNull().default(0),
    sequence: defineBigInteger().notNull(),
    // The conversation's keys, wrapped under the report's key. Null once the report is closed.
    sharedKeys: text(),
    createdAt: defineCreatedAt(),
    closedAt: defineTimestamp(),
  },
  table => [
    index().on(table.orgId, table.status, table.sequence),
    index().on(table.reporterId, table.sequence),
    index().on(table.subjectId),
  ],
);
