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

/** Creates an empty database on the development PostgreSQL server and returns its URL. */
export const createTemporaryDatabase = async () => {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `ourfold_test_${randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(databaseUrl);
  return databaseUrl;
};
