import {once} from 'node:events';
import {createServer} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {getRequestListener} from '@hono/node-server';
import {createApp} from './app.js';
import {createContext} from './context.js';
import {connectDatabase, migrateDatabase} from './db/connection.js';
import {startJobs} from './jobs/index.js';
import {attachGateway} from './realtime/gateway.js';
import {createLocalPubSub} from './realtime/pubSub.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;
// Long enough to receive a 100 MiB upload over a mobile network.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Above a proxy's usual 60 s, so that it never reuses a connection that the server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

const connectPubSub = async (config, logger) => {
  if (!config.REDIS_URL) {
    return createLocalPubSub();
  }
  // Imported here, so that a single instance does not hold the Redis client in memory.
  const {createRedisPubSub} = await import('./realtime/redisPubSub.js');
  return createRedisPubSub(config.REDIS_URL, logger);
};

/**
 * Migrates the database, then serves REST and WebSocket. `clients` are the external services.
 * A supplied `httpServer` may already be listening.
 */
export const startServer = async ({
  config,
  logger,
  clients,
  httpServer = createServer(),
  shouldRunJobs = true,
}) => {
  const db = connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(db);
  const pubSub = await connectPubSub(config, logger);
  const context = await createContext({config, logger, db, pubSub, ...clients});
  const jobRunner = shouldRunJobs ? await startJobs(context) : null;

  const app = createApp(context);
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.on('request', getRequestListener(app.fetch));
  const gateway = attachGateway(context, httpServer);
  if (!httpServer.listening) {
    await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  }

  /** Refuses new connections, waits a bounded time for requests and jobs, then releases every resource. */
  const stopServer = async () => {
    const deadline = sleep(SHUTDOWN_TIMEOUT_MS, undefined, {ref: false});
    const closed = once(httpServer.close(), 'close');
    gateway.close();
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
    await Promise.race([
      Promise.all([closed, jobRunner?.stop(), context.fileCleaner.stop()]),
      deadline,
    ]);
    clearInterval(idleTimer);
    httpServer.closeAllConnections();
    await pubSub.close();
    await Promise.race([db.$client.end(), deadline]);
  };

  return {app, context, port: httpServer.address().port, stopServer};
};
