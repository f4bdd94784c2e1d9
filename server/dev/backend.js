import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getRequestListener} from '@hono/node-server';
import {parseConfig} from '../src/config.js';
import {createGoogleClients} from '../src/google/index.js';
import {createLogger} from '../src/logger.js';
import {startServer} from '../src/server.js';
import {createTemporaryDatabase, dropDatabase} from './database.js';
import {createDevRoutes} from './devRoutes.js';
import {
  FAKE_OAUTH_CLIENT,
  buildFakeEndpoints,
  createFakeGoogle,
} from './fakeGoogle/index.js';
import {FAKE_STORE_CLIENTS} from './fakeStoreClients.js';

export const listenOnLoopback = async port => {
  const httpServer = createServer();
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return {httpServer, url: `http://localhost:${httpServer.address().port}`};
};

const replaceHostname = (url, hostname) =>
  Object.assign(new URL(url), {hostname}).origin;

/**
 * Starts the production server with its Google clients pointed at the fake at `googleUrl`.
 * `publicHost` is the host at which a browser reaches both during sign-in.
 */
export const startDevServer = async ({
  databaseUrl,
  googleUrl,
  apiPort = 0,
  publicHost = 'localhost',
  previewUrl,
  environment,
  logDestination,
  storeClients = FAKE_STORE_CLIENTS,
  shouldRunJobs = false,
}) => {
  const api = await listenOnLoopback(apiPort);
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: replaceHostname(api.url, publicHost),
    SERVER_SECRET: 'development-secret-never-used-in-production',
    GOOGLE_CLIENT_ID: FAKE_OAUTH_CLIENT.id,
    GOOGLE_CLIENT_SECRET: FAKE_OAUTH_CLIENT.secret,
    APP_REDIRECT_URIS: previewUrl && `ourfold://auth,${previewUrl}/auth.html`,
    CORS_ORIGINS: previewUrl,
    DRIVE_WRITES_PER_SECOND: 100_000,
    ANONYMOUS_REQUESTS_PER_MINUTE: 1_000_000,
    LOG_LEVEL: 'warn',
    ...environment,
  });
  const endpoints = {
    ...buildFakeEndpoints(googleUrl),
    authorization: buildFakeEndpoints(replaceHostname(googleUrl, publicHost))
      .authorization,
  };
  // A request that arrives before the server has attached its listeners would never be answered.
  const refuseConnection = socket => socket.destroy();
  api.httpServer.on('connection', refuseConnection);
  const server = await startServer({
    config,
    logger: createLogger(config.LOG_LEVEL, logDestination),
    clients: {
      ...createGoogleClients(config, endpoints),
      storeClients,
    },
    httpServer: api.httpServer,
    shouldRunJobs,
  });
  api.httpServer.off('connection', refuseConnection);
  return {...server, apiUrl: api.url};
};

/** Starts the server and the fake Google in this process. Port 0 selects a free port. */
export const startBackend = async ({
  databaseUrl,
  dataDirectory,
  googlePort = 0,
  accounts,
  ...serverOptions
}) => {
  const fake = await listenOnLoopback(googlePort);
  const {apiUrl, app, context, stopServer} = await startDevServer({
    ...serverOptions,
    databaseUrl,
    googleUrl: fake.url,
  });
  const google = await createFakeGoogle({dataDirectory, accounts});
  google.app.route('/', createDevRoutes({context, dataDirectory}));
  fake.httpServer.on('request', getRequestListener(google.app.fetch));

  const stopBackend = async () => {
    await stopServer();
    fake.httpServer.close().closeAllConnections();
  };

  return {
    apiUrl,
    googleUrl: fake.url,
    databaseUrl,
    dataDirectory,
    app,
    context,
    google,
    stopBackend,
  };
};

/** Like `startBackend`, on a new database and data directory that `stopBackend` removes. */
export const startTemporaryBackend = async options => {
  const databaseUrl = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'ourfold-backend-'));
  const backend = await startBackend({...options, databaseUrl, dataDirectory});
  return {
    ...backend,
    stopBackend: async () => {
      await backend.stopBackend();
      await dropDatabase(databaseUrl);
      await rm(dataDirectory, {recursive: true, force: true});
    },
  };
};
