import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {startBackend} from './backend.js';
import {DEV_DATABASE_URL, ensureDatabase} from './database.js';

const readJson = async relativePath =>
  JSON.parse(await readFile(new URL(relativePath, import.meta.url)));

const runDevServer = async () => {
  const ports = await readJson('../../dev/ports.json');
  await ensureDatabase(DEV_DATABASE_URL);
  const {apiUrl, googleUrl, stopBackend} = await startBackend({
    databaseUrl: DEV_DATABASE_URL,
    // The drive files belong to one database's index.
    dataDirectory: fileURLToPath(
      new URL(
        `../../.data${new URL(DEV_DATABASE_URL).pathname}`,
        import.meta.url,
      ),
    ),
    apiPort: ports.api,
    googlePort: ports.google,
    publicHost: process.env.DEV_HOST || undefined,
    previewUrl: `http://localhost:${ports.metro}`,
    accounts: await readJson('../../dev/testLogins.json'),
    shouldRunJobs: true,
  });

  let shutdown;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= stopBackend().finally(() => process.exit(0));
    });
  }
  console.log(`API: ${apiUrl}, fake Google: ${googleUrl}`);
  process.send?.('ready');
};

runDevServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
