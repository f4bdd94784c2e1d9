import {getBackoffMs} from '../../domain/backoff';
import {coalesceCalls, runInBackground} from '../../services/concurrency';

// Pushes do not advance the cursor, so a catch-up follows them.
const CATCH_UP_DELAY_MS = 15_000;

/** Catches up on every reconnect and `org.changed`, retrying with backoff. Returns `synchronize()`. */
export const createSyncScheduler = (org, features) => {
  const {realtime} = org.client;
  let failureCount = 0;
  let retryTimer;
  let catchUpTimer = null;

  const fetchChanges = async () => {
    await org.snapshot.refreshSnapshot();
    if (org.isAvailable()) {
      org.records.flushOutbox();
      await org.records.pullChanges();
      await Promise.all(features.map(feature => feature.synchronize?.()));
    }
  };

  const synchronize = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    if (org.isClosed) {
      return;
    }
    try {
      await fetchChanges();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (realtime.isOpen() && !org.isClosed) {
        retryTimer = setTimeout(requestSync, getBackoffMs(failureCount));
      }
      throw error;
    }
  });

  const requestSync = () => runInBackground(synchronize());

  const scheduleCatchUp = () => {
    catchUpTimer ??= setTimeout(() => {
      catchUpTimer = null;
      org.records.pullChanges().catch(requestSync);
    }, CATCH_UP_DELAY_MS);
  };

  org.onClose(realtime.subscribe('open', requestSync));
  org.subscribeToPush('org.changed', requestSync);
  org.subscribeToPush('record.changed', scheduleCatchUp);
  org.onClose(() => {
    clearTimeout(retryTimer);
    clearTimeout(catchUpTimer);
  });

  return synchronize;
};
