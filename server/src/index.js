import {parseConfig} from './config.js';
import {GOOGLE_ENDPOINTS, createGoogleClients} from './google/index.js';
import {createLogger} from './logger.js';
import {
  PRODUCTION_STORES,
  createStoreClients,
} from './modules/billing/stores/index.js';
import {startServer} from './server.js';

const runServer = async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const {port, stopServer} = await startServer({
    config,
    logger,
    clients: {
      ...createGoogleClients(config, GOOGLE_ENDPOINTS),
      storeClients: createStoreClients(config, PRODUCTION_STORES),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({signal}, 'shutting down');
      await stopServer();
      process.exit(0);
    });
  }
  logger.info({port}, 'listening');
};

runServer().catch(error => {
  // Drizzle wraps PostgreSQL's error, and a refused connection has only a code.
  const {message, code} = error.cause ?? error;
  console.error(`Server failed to start: ${message || code}`);
  process.exit(1);
});
