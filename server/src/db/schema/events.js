import {pgTable, uuid} from 'drizzle-orm/pg-core';
import {records} from './records.js';

/** The `event` records that do not count toward the quota of upcoming events. */
export const cancelledEvents = pgTable('cancelled_events', {
  eventId: uuid()
    .primaryKey()
    .references(() => records.id, {onDelete: 'cascade'}),
});
