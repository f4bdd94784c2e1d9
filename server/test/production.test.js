import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {expect, it, onTestFinished} from 'vitest';
import packageJson from '../package.json';
import {REQUIRED_VARIABLES} from './support/environment.js';
import {startBlockedJob} from './support/jobs.js';
import {setUpServer} from './support/testServer.js';

const {backend} = setUpServer();

/** Runs the `start` script in a shell, as npm does. */
const spawnServer = overrides => {
  const env = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: backend.databaseUrl,
    PATH: path.dirname(process.execPath),
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  };
  const child = spawn(packageJson.scripts.start, {env, shell: true});
  onTestFinished(() => child.kill('SIGKILL'));
  return child;
};

it('names an invalid environment variable', async () => {
  expect(await text(spawnServer({SERVER_SECRET: 'short'}).stderr)).toContain(
    'SERVER_SECRET',
  );
});

it('exits with code 0 on SIGTERM', async () => {
  const child = spawnServer();
  await once(child.stdout, 'data');

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

it('exits on SIGTERM while a job is blocked', async () => {
  const child = spawnServer();
  await once(child.stdout, 'data');
  await startBlockedJob(backend);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

it("prints PostgreSQL's reason when a migration fails", async () => {
  const readOnlyUrl = new URL(backend.databaseUrl);
  readOnlyUrl.searchParams.set(
    'options',
    '-c default_transaction_read_only=on',
  );

  expect(
    await text(spawnServer({DATABASE_URL: readOnlyUrl.href}).stderr),
  ).toContain('read-only transaction');
});

it('reports its health', async () => {
  const [logLine] = await once(spawnServer().stdout, 'data');

  const response = await fetch(
    `http://127.0.0.1:${JSON.parse(logLine).port}/health`,
  );

  expect(await response.json()).toEqual({status: 'ok'});
});
