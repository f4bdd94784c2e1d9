import {vi} from 'vitest';
import {startProcessBackend} from '../../server/dev/processBackend';
import {assembleOrg} from '../support/orgActions';
import {startFaultyPhone} from './faultyPhone';
import {createLedger} from './ledger';

const RETRY_OPTIONS = {timeout: 45_000, interval: 200};

/** Repeats `attempt` until it does not throw. Rejects with its last error after the timeout. */
export const retryUntilSuccess = attempt => vi.waitFor(attempt, RETRY_OPTIONS);

/** Two instances when REDIS_URL is set, and otherwise one. */
export const startSimulationBackend = () => {
  // PostgreSQL itself is never killed, so a commit need not wait for the disk. The servers inherit this.
  vi.stubEnv('PGOPTIONS', '-c synchronous_commit=off');
  return startProcessBackend({
    instanceCount: process.env.REDIS_URL ? 2 : 1,
    shouldRunJobs: true,
    environment: {
      REDIS_URL: process.env.REDIS_URL || undefined,
      REQUESTS_PER_MINUTE: 1_000_000,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    },
  });
};

/**
 * The state of one simulation: an organisation whose `phones` are spread over the backend's instances.
 * `phones` holds the current members, the owner first.
 */
export const createEnvironment = async (backend, memberCount) => {
  const startedPhones = [];
  const internalErrors = [];

  const addPhone = async () => {
    const {instances} = backend;
    const phone = await startFaultyPhone({
      apiUrl: instances[startedPhones.length % instances.length].apiUrl,
      onInternalError: request => internalErrors.push(request),
    });
    // Storing the inbox costs more than storing a record, so only the owner keeps one.
    phone.client.preferences.updatePreferences({
      areNotificationsOn: startedPhones.length === 0,
    });
    startedPhones.push(phone);
    return phone;
  };

  for (let index = 0; index < memberCount; index++) {
    await addPhone();
  }
  await assembleOrg(startedPhones);
  const [owner] = startedPhones;

  return {
    backend,
    owner,
    orgId: owner.org.orgId,
    driveFolderId: owner.org.snapshot.getSnapshot().driveFolderId,
    phones: [...startedPhones],
    ledger: createLedger(),
    internalErrors,
    stepIndex: 0,
    reconnectStepByPhone: new Map(),
    barrierResolvers: [],
    backgroundTasks: [],
    addPhone,
    dispose: () => Promise.all(startedPhones.map(phone => phone.dispose())),
  };
};
