import {getBackoffMs} from '../../domain/backoff';
import {coalesceCalls, runInBackground} from '../../services/concurrency';

// Pushes do not advance the cursor, so a catch-up follows them.
const CATCH_UP_DELAY_MS = 15_000;
// An instance that fails between a commit and its push leaves other instances' sockets open.
const IDLE_CATCH_UP_INTERVAL_MS = 60_000;
// `org.changed` reaches every member at once, so their catch-ups are spread over a window that grows with their count.
const JITTER_MS_PER_MEMBER = 20;

/** Catches up on every reconnect and `org.changed`, retrying with backoff. Returns `synchronize()`. */
export const createSyncScheduler = (org, features) => {
  const {realtime} = org.client;
  let failureCount = 0;
  let retryTimer;
  let jitterTimer = null;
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
    clearTimeout(jitterTimer);
    jitterTimer = null;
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

  const scheduleSync = () => {
    const memberCount = org.snapshot.getSnapshot()?.memberCount ?? 0;
    jitterTimer ??= setTimeout(
      requestSync,
      Math.random() * memberCount * JITTER_MS_PER_MEMBER,
    );
  };

  const handleOrgChange = async ({join}) => {
    const isApplied = join && (await org.snapshot.applyJoin(join));
    if (!isApplied) {
      scheduleSync();
    }
  };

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
  org.subscribeToPush('org.changed', payload =>
    runInBackground(handleOrgChange(payload)),
  );
  org.subscribeToPush('record.changed', scheduleCatchUp);
  org.onClose(() => {
    clearTimeout(retryTimer);
    clearTimeout(jitterTimer);
    clearTimeout(catchUpTimer);
    clearInterval(idleTimer);
  });

  return synchronize;
};
