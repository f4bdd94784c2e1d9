import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineBigInteger,
  defineCreatedAt,
  defineTimestamp,
} from '../columns.js';
import {defineUserReference, users} from './accounts.js';

export const DISCONNECT_REASONS = [
  'folder_missing',
  'folder_trashed',
  'access_revoked',
];

export const orgs = pgTable(
  'orgs',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    driveFolderId: text().notNull(),
    plan: text({enum: ['free', 'pro']})
      .notNull()
      .default('free'),
    isPaused: boolean().notNull().default(false),
    isDriveFull: boolean().notNull().default(false),
    disconnectReason: text({enum: DISCONNECT_REASONS}),
    historyRetentionDays: integer().notNull().default(90),
    sequence: defineBigInteger().notNull().default(0),
    createdAt: defineCreatedAt(),
  },
  table => [index().on(table.ownerId)],
);

/** Ids that no new organisation may take, because a store purchase may still name them. */
export const deletedOrgs = pgTable('deleted_orgs', {id: uuid().primaryKey()});

export const defineOrgReference = () =>
  uuid()
    .notNull()
    .references(() => orgs.id, {onDelete: 'cascade'});

export const memberships = pgTable(
  'memberships',
  {
    orgId: defineOrgReference(),
    userId: defineUserReference().notNull(),
    role: text({enum: ['admin', 'member']}).notNull(),
    status: text({enum: ['active', 'removed']})
      .notNull()
      .default('active'),
    // Incremented when the set of existing records that the member may read changes.
    accessVersion: integer().notNull().default(1),
    joinedAt: defineCreatedAt(),
  },
  table => [
    primaryKey({columns: [table.orgId, table.userId]}),
    index().on(table.userId),
  ],
);

export const teamMembers = pgTable(
  'team_members',
  {
    orgId: defineOrgReference(),
    teamId: uuid().notNull(),
    userId: defineUserReference().notNull(),
  },
  table => [
    primaryKey({columns: [table.orgId, table.teamId, table.userId]}),
    index().on(table.userId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    orgId: defineOrgReference(),
    lookupHash: text().notNull().unique('invites_lookup_hash_unique'),
    encryptedSecrets: text().notNull(),
    createdBy: defineUserReference().notNull(),
    usesLeft: integer().notNull(),
    expiresAt: defineTimestamp().notNull(),
    createdAt: defineCreatedAt(),
  },
  table => [index().on(table.orgId)],
);

export const historyEntries = pgTable(
  'history_entries',
  {
    id: bigserial({mode: 'number'}).primaryKey(),
    orgId: defineOrgReference(),
    // Null for a change made by the server. No foreign key: entries outlive accounts.
    actorId: uuid(),
    action: text().notNull(),
    targetRef: text(),
    details: jsonb().notNull().default({}),
    // When set, only these admins see the entry.
    viewerIds: uuid().array(),
    at: defineCreatedAt(),
  },
  table => [index().on(table.orgId, table.id)],
);
