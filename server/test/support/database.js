import pg from 'pg';
import {onTestFinished} from 'vitest';
import {queryDatabase} from '../../dev/database.js';

/** Holds the locks of `statement` on a separate connection, until `release` or the end of the test. */
export const holdLock = async ({databaseUrl}, statement) => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return {release: () => client.query('rollback')};
};

/** Makes every `operation` on the rows of `tableName` that match `condition` fail, until the end of the test. */
export const failRowChanges = async (
  {databaseUrl},
  {tableName, operation, condition},
) => {
  await queryDatabase(
    databaseUrl,
    `create function fail_change() returns trigger language plpgsql as $$ begin raise 'injected failure'; end $$;
     create trigger fail_change before ${operation} on ${tableName}
       for each row when (${condition}) execute function fail_change()`,
  );
  onTestFinished(() =>
    queryDatabase(databaseUrl, 'drop function fail_change cascade'),
  );
};

/** Counts the database's connections that wait for a lock. */
export const countLockWaiters = async ({databaseUrl}) =>
  (
    await queryDatabase(
      databaseUrl,
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    )
  ).length;
