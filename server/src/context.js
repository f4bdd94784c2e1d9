import {createFileCleaner} from './drive/fileCleaner.js';
import {createOrgStorage} from './drive/orgStorage.js';
import {createOwnerDriveProvider} from './drive/ownerDrive.js';
import {createRateLimiter} from './http/rateLimits.js';
import {MODULES} from './modules/index.js';
import {createOrgQueueProvider} from './modules/orgs/transaction.js';
import {createRecordFiles} from './modules/records/recordFiles.js';
import {createHub} from './realtime/hub.js';
import {createSecrets} from './secrets.js';

/**
 * Builds the object that every service function takes as its first argument.
 * `dependencies` holds config, logger, db, pubSub and the clients of external services.
 */
export const createContext = async dependencies => {
  const context = {
    ...dependencies,
    secrets: createSecrets(dependencies.config.SERVER_SECRET),
  };
  context.consumeRateLimit = createRateLimiter(context);
  context.hub = await createHub(context);
  context.getOrgQueue = createOrgQueueProvider();
  context.getOwnerDrive = createOwnerDriveProvider(context);
  context.orgStorage = createOrgStorage(context);
  context.recordFiles = await createRecordFiles(context);
  context.fileCleaner = createFileCleaner(context);
  for (const module of MODULES) {
    Object.assign(context, await module.createServices?.(context));
  }
  return context;
};
