import {cp, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';

/** Returns `{migrationCount, rowsByTable}`. */
export const exportRows = async pool => {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const rowsByTable = {};
  for (const {tablename} of tables.rows) {
    const {rows} = await pool.query(
      `select to_json(t) as value from ${tablename} t`,
    );
    rowsByTable[tablename] = rows.map(row => row.value);
  }
  const migrations = await pool.query(
    'select from drizzle.__drizzle_migrations',
  );
  return {migrationCount: migrations.rowCount, rowsByTable};
};

const applyFirstMigrations = async (db, migrationCount, scratchDirectory) => {
  const migrationsFolder = path.join(scratchDirectory, 'drizzle');
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  await cp(new URL('../../drizzle', import.meta.url), migrationsFolder, {
    recursive: true,
  });
  const journal = JSON.parse(await readFile(journalPath));
  await writeFile(
    journalPath,
    JSON.stringify({
      ...journal,
      entries: journal.entries.slice(0, migrationCount),
    }),
  );
  await migrate(db, {migrationsFolder});
};

/** Fills an empty database as it was at `exportRows`, so that a starting server applies the later migrations to it. */
export const importRows = async (
  databaseUrl,
  {migrationCount, rowsByTable},
  scratchDirectory,
) => {
  const db = drizzle(databaseUrl);
  await applyFirstMigrations(db, migrationCount, scratchDirectory);
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const inserts = Object.keys(rowsByTable).map(
    (table, index) =>
      `insert_${index} as (insert into ${table} select * from json_populate_recordset(null::${table}, $${index + 1}))`,
  );
  await db.$client.query(
    `with ${inserts.join(', ')} select`,
    Object.values(rowsByTable).map(rows => JSON.stringify(rows)),
  );
  await db.$client.query(
    "select setval('history_entries_id_seq', max(id)) from history_entries",
  );
  await db.$client.end();
};
