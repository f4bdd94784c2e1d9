import {fileURLToPath} from 'node:url';
import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../drizzle', import.meta.url),
);
const MIGRATION_LOCK_ID = 7_140_001;

// SQLSTATE classes 08 and 57P, too_many_connections, and socket errors.
const CONNECTION_ERROR_CODE =
  /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether `error` means that PostgreSQL is unreachable or ended the connection. */
export const isConnectionError = error => {
  const {code, message} =
    error instanceof DrizzleQueryError ? error.cause : error;
  return (
    CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message)
  );
};

const createDrizzle = client => drizzle({client, casing: 'snake_case'});

/** Replaces Drizzle's `transaction`, which never returns its connection to the pool when BEGIN fails. */
const createTransactionRunner = pool => {
  const databasesByClient = new WeakMap();
  pool.on('connect', client =>
    databasesByClient.set(client, createDrizzle(client)),
  );
  return async (work, config) => {
    const client = await pool.connect();
    try {
      return await databasesByClient.get(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
};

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
  return Object.assign(createDrizzle(pool), {
    transaction: createTransactionRunner(pool),
  });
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
