import {bigint, timestamp} from 'drizzle-orm/pg-core';

export const defineTimestamp = () =>
  timestamp({withTimezone: true, precision: 3});

export const defineCreatedAt = () => defineTimestamp().notNull().defaultNow();

export const defineBigInteger = () => bigint({mode: 'number'});
