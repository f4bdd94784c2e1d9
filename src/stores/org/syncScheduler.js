import {getBackoffMs} from '../../domain/backoff';
import {coalesceCalls, runInBackground} from '../../services/concurrency';

// Pushes do not advance the cursor, so a catch-up follows them.
const CATCH_UP_DELAY_MS = 15_000;
// An instance that fails between a commit and its push leaves other instances' sockets open.
const IDLE_CATCH_UP_INTERVAL_MS = 60_000;

/** Catches up on every reconnect and `org.changed`, retrying with backoff. Returns `synchronize()`. */
export const createSyncScheduler = (org, features) => {
  const {realtime} = org.client;
  let failureCount = 0;
  let retryTimer;
  let catchUpTimer = null;
  let idleTimer = null;

  const fetchChanges = async () => {
    await org.snapshot.refreshSnapshot();
    if (org.isAvailable()) {
      org.records.flushOutbox();
      await org.records.pullChanges();
      await org.records.reloadUnreadableRecords();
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
      startIdleTimer();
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
      org.records
        .pullChanges()
        .then(org.records.reloadUnreadableRecords)
        .catch(requestSync);
    }, CATCH_UP_DELAY_MS);
  };

  const startIdleTimer = () => {
    if (!org.isClosed) {
      idleTimer ??= setInterval(
        () => realtime.isOpen() && scheduleCatchUp(),
        IDLE_CATCH_UP_INTERVAL_MS,
      );
    }
  };

  // Features load their records again after a reset.
  org.records.subscribeToResets(requestSync);
  org.onClose(realtime.subscribe('open', requestSync));
  org.subscribeToPush('org.changed', requestSync);
  org.subscribeToPush('record.changed', scheduleCatchUp);
  org.onClose(() => {
    clearTimeout(retryTimer);
    clearTimeout(catchUpTimer);
    clearInterval(idleTimer);
  });

  return synchronize;
};
