import {randomUUID} from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/ourfold';

const getDatabaseName = databaseUrl =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;

const runMaintenance = async (databaseUrl, work) => {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const {host} = new URL(databaseUrl);
    throw new Error(
      `Cannot reach PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  }
  try {
    await work(client, pg.escapeIdentifier(getDatabaseName(databaseUrl)));
  } finally {
    await client.end();
  }
};

export const ensureDatabase = databaseUrl =>
  runMaintenance(databaseUrl, async (client, identifier) => {
    const {rowCount} = await client.query(
      'select 1 from pg_database where datname = $1',
      [getDatabaseName(databaseUrl)],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${identifier} encoding 'UTF8' template template0`,
      );
    }
  });

export const dropDatabase = databaseUrl =>
  runMaintenance(databaseUrl, (client, identifier) =>
    client.query(`drop database if exists ${identifier} with (force)`),
  );

/** Runs one statement on a connection of its own, and resolves to its rows. */
export const queryDatabase = async (databaseUrl, text, values) => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
};

/** Ends every other client's connection to this one database. */
export const terminateConnections = databaseUrl =>
  queryDatabase(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
  );

/** Creates an empty database on the development PostgreSQL server and returns its URL. */
export const createTemporaryDatabase = async () => {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `ourfold_test_${randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(databaseUrl);
  return databaseUrl;
};
