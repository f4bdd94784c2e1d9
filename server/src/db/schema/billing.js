import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {defineCreatedAt, defineTimestamp} from '../columns.js';
import {users} from './accounts.js';
import {orgs} from './orgs.js';

export const STORE_NAMES = ['app_store', 'play_store'];

/** One row per store purchase, so a purchase pays for at most one organisation. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({enum: STORE_NAMES}).notNull(),
    purchaseId: text().notNull(),
    // Null once the organisation is deleted, until the purchase is restored for another.
    orgId: uuid().references(() => orgs.id, {onDelete: 'set null'}),
    purchaserId: uuid().references(() => users.id, {onDelete: 'set null'}),
    productId: text().notNull(),
    status: text({enum: ['active', 'expired']}).notNull(),
    // The end of the paid period, or of the store's grace period.
    renewsAt: defineTimestamp().notNull(),
    willRenew: boolean().notNull(),
    // A later Google Play purchase token superseded this one.
    isReplaced: boolean().notNull().default(false),
    checkedAt: defineCreatedAt(),
  },
  table => [
    primaryKey({columns: [table.store, table.purchaseId]}),
    index().on(table.orgId),
  ],
);
