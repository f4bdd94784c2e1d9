import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {defineCreatedAt, defineTimestamp} from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  googleSubject: text().notNull().unique('users_google_subject_unique'),
  email: text().notNull(),
  displayName: text().notNull(),
  ageConfirmed: boolean().notNull(),
  publicKey: text(),
  wrappedPrivateKey: text(),
  encryptedRefreshToken: text(),
  deletionRequestedAt: defineTimestamp(),
  createdAt: defineCreatedAt(),
});

/** Tells a phone that an account was deleted. A missing `users` row may only mean a restored database. */
export const deletedUsers = pgTable('deleted_users', {id: uuid().primaryKey()});

export const defineUserReference = () =>
  uuid().references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: defineUserReference().notNull(),
    expiresAt: defineTimestamp().notNull(),
    createdAt: defineCreatedAt(),
  },
  table => [index().on(table.userId), index().on(table.expiresAt)],
);

/** One OAuth round trip, from its start until the app redeems the one-time code. */
export const authFlows = pgTable('auth_flows', {
  stateHash: text().primaryKey(),
  purpose: text({enum: ['sign_in', 'drive']}).notNull(),
  userId: defineUserReference(),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  nonce: text().notNull(),
  codeHash: text().unique('auth_flows_code_hash_unique'),
  encryptedGrant: text(),
  expiresAt: defineTimestamp().notNull(),
});
