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
import {
  defineBigInteger,
  defineCreatedAt,
  defineTimestamp,
} from '../columns.js';
import {defineUserReference} from './accounts.js';
import {defineOrgReference} from './orgs.js';

/** The index of the record files in the drive. It holds no content. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    orgId: defineOrgReference(),
    type: text().notNull(),
    parentId: uuid(),
    scopeId: uuid().notNull(),
    // No foreign keys: work records outlive their author's account.
    authorId: uuid().notNull(),
    updatedBy: uuid().notNull(),
    version: integer().notNull(),
    mutationId: uuid().notNull(),
    keyId: uuid().notNull(),
    createdSequence: defineBigInteger().notNull(),
    sequence: defineBigInteger().notNull(),
    effectiveAt: defineTimestamp(),
    driveFileId: text(),
    contentHash: text(),
    byteLength: integer().notNull(),
    isDeleted: boolean().notNull().default(false),
    createdAt: defineCreatedAt(),
    updatedAt: defineCreatedAt(),
  },
  table => [
    uniqueIndex().on(table.orgId, table.sequence),
    index().on(table.orgId, table.type, table.createdSequence),
    index().on(table.orgId, table.type, table.effectiveAt),
    index().on(table.parentId, table.createdSequence),
    index().on(table.authorId, table.orgId, table.type, table.createdSequence),
  ],
);

/** Every applied `mutationId`, so that a late retry cannot overwrite a newer write. */
export const recordMutations = pgTable(
  'record_mutations',
  {
    recordId: uuid()
      .notNull()
      .references(() => records.id, {onDelete: 'cascade'}),
    mutationId: uuid().notNull(),
  },
  table => [primaryKey({columns: [table.recordId, table.mutationId]})],
);

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    orgId: defineOrgReference(),
    uploaderId: uuid().notNull(),
    recordId: uuid(),
    driveFileId: text().notNull(),
    byteLength: integer().notNull(),
    createdAt: defineCreatedAt(),
  },
  table => [index().on(table.recordId), index().on(table.orgId)],
);

/** Drive files that no committed row references: uploads in progress and files awaiting deletion. */
export const unreferencedFiles = pgTable(
  'unreferenced_files',
  {
    driveFileId: text().primaryKey(),
    ownerId: defineUserReference().notNull(),
    deleteAfter: defineTimestamp().notNull(),
    // False once a deletion was scheduled or attempted.
    isUpload: boolean().notNull(),
  },
  table => [index().on(table.ownerId, table.deleteAfter)],
);
