import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {cp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';
import {promisify} from 'node:util';
import sirv from 'sirv';
import {PROJECT_DIRECTORY, runExpo} from '../../scripts/expo/index.mjs';
import {startTemporaryBackend} from '../../server/dev/backend.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview');

const buildPreview = async () => {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await runExpo([
    'export:embed',
    ...['--platform', 'web', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'dev/preview/main.js'],
    ...[
      '--bundle-output',
      path.join(OUTPUT_DIRECTORY, 'dev/preview/main.bundle'),
    ],
    ...['--assets-dest', OUTPUT_DIRECTORY],
  ]);
  await cp(
    path.join(PROJECT_DIRECTORY, 'dev/preview/public'),
    OUTPUT_DIRECTORY,
    {recursive: true},
  );
};

const seedDemo = () =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/seed/main.js'],
    {cwd: PROJECT_DIRECTORY},
  );

/** Starts the preview and a seeded backend on free ports. Returns the teardown function. */
export default async function startEnvironment() {
  const previewServer = createServer(
    sirv(OUTPUT_DIRECTORY, {dev: true}),
  ).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewUrl = `http://localhost:${previewServer.address().port}`;
  const backend = await startTemporaryBackend({previewUrl});
  const stopEnvironment = async () => {
    previewServer.close();
    await backend.stopBackend();
  };

  Object.assign(process.env, {
    PREVIEW_URL: previewUrl,
    EXPO_PUBLIC_DEV_API_URL: backend.apiUrl,
    EXPO_PUBLIC_DEV_GOOGLE_URL: backend.googleUrl,
  });
  const failure = (await Promise.allSettled([buildPreview(), seedDemo()])).find(
    result => result.status === 'rejected',
  );
  if (failure) {
    await stopEnvironment();
    throw failure.reason;
  }
  return stopEnvironment;
}
