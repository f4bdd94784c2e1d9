import {fileURLToPath} from 'node:url';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../drizzle', import.meta.url),
);
const MIGRATION_LOCK_ID = 7_140_001;

export const connectDatabase = (databaseUrl, logger) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  // An 'error' event without a listener would end the process.
  const logConnectionError = error =>
    logger.warn({err: error}, 'database connection error');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return drizzle({client: pool, casing: 'snake_case'});
};

/** Applies pending migrations. The advisory lock serializes instances that start together. */
export const migrateDatabase = async db => {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({client}), {migrationsFolder: MIGRATIONS_DIRECTORY});
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
};
