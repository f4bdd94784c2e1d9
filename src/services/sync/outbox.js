import {AppError} from '../../domain/appError';
import {runInBackground} from '../concurrency';
import {
  evaluateFailure,
  isEntryRejected,
  selectSendableEntries,
} from './outboxRules';

const MAX_CONCURRENT_SENDS = 6;
const INITIAL_ATTEMPT_STATE = {
  attemptCount: 0,
  failureCount: 0,
  errorCode: null,
};

const compareByPosition = (first, second) => first.position - second.position;

/**
 * The durable queue of writes. An entry is `{mutationId, id, type, parentId, data, expectedVersion, ...}`;
 * `data` is null for a deletion, and `errorCode` is set once the entry has failed.
 * `isUnsent` is true only while no attempt can have reached the server.
 */
export const createOutbox = ({
  storage,
  sendEntry,
  canSend,
  isOffline,
  getCommittedVersion,
  onChange,
  onRemove,
}) => {
  const entriesByRecordId = new Map();
  // Entries that are being stored or sent.
  const busyEntries = new Set();
  const retryTimers = new Map();
  let entries = [];
  let nextPosition = 0;
  let sendCount = 0;
  let isStopped = false;

  const listRecordEntries = recordId => entriesByRecordId.get(recordId) ?? [];
  const storeEntry = entry => storage.setItem(entry.mutationId, entry);

  const addEntry = entry => {
    entries.push(entry);
    if (entry.position < nextPosition) {
      entries.sort(compareByPosition);
    }
    entriesByRecordId.set(entry.id, [...listRecordEntries(entry.id), entry]);
    nextPosition = Math.max(nextPosition, entry.position + 1);
  };

  const cancelRetry = entry => {
    clearTimeout(retryTimers.get(entry));
    retryTimers.delete(entry);
  };

  const detachEntries = removedEntries => {
    entries = entries.filter(entry => !removedEntries.includes(entry));
    for (const entry of removedEntries) {
      cancelRetry(entry);
      entriesByRecordId.set(
        entry.id,
        listRecordEntries(entry.id).filter(other => other !== entry),
      );
    }
    onChange(removedEntries.map(entry => entry.id));
  };

  const removeEntries = async removedEntries => {
    detachEntries(removedEntries);
    await Promise.all(
      removedEntries.map(entry => storage.removeItem(entry.mutationId)),
    );
    sendNextEntries();
    await onRemove(removedEntries);
  };

  /** The record's next write was based on a predicted version, which the committed one replaces. */
  const completeEntry = async (entry, committedRecord) => {
    const [firstEntry, nextEntry] = listRecordEntries(entry.id);
    if (firstEntry !== entry) {
      return;
    }
    if (nextEntry && committedRecord?.mutationId === entry.mutationId) {
      nextEntry.expectedVersion = committedRecord.isDeleted
        ? 0
        : committedRecord.version;
      runInBackground(storeEntry(nextEntry));
    }
    await removeEntries([entry]);
  };

  const recordFailure = async (entry, error) => {
    if (isStopped || !entries.includes(entry)) {
      return;
    }
    const {delayMs, ...attemptState} = evaluateFailure(
      entry,
      error,
      isOffline(),
    );
    Object.assign(entry, attemptState);
    if (entry.errorCode) {
      onChange([entry.id]);
    } else {
      const retryEntry = () => {
        retryTimers.delete(entry);
        sendNextEntries();
      };
      retryTimers.set(entry, setTimeout(retryEntry, delayMs));
    }
    await storeEntry(entry);
  };

  const submitEntry = async entry => {
    if (entry.isUnsent) {
      await storeEntry(Object.assign(entry, {isUnsent: false}));
    }
    return sendEntry(entry);
  };

  const attemptEntry = async entry => {
    busyEntries.add(entry);
    sendCount += 1;
    try {
      await submitEntry(entry).then(
        committedRecord => completeEntry(entry, committedRecord),
        error => recordFailure(entry, error),
      );
    } finally {
      busyEntries.delete(entry);
      sendCount -= 1;
      sendNextEntries();
    }
  };

  const sendNextEntries = () => {
    if (isStopped || !canSend()) {
      return;
    }
    selectSendableEntries(entries)
      .filter(entry => !busyEntries.has(entry) && !retryTimers.has(entry))
      .slice(0, MAX_CONCURRENT_SENDS - sendCount)
      .forEach(entry => runInBackground(attemptEntry(entry)));
  };

  /** Resolves once the write is stored on the phone. It replaces the record's failed writes, ahead of their children. */
  const enqueueWrite = async write => {
    if (isStopped) {
      throw new AppError(
        'unknown',
        `Cannot queue ${write.type} ${write.id}: the outbox is stopped`,
      );
    }
    const earlierEntries = listRecordEntries(write.id);
    const replacedEntries = earlierEntries[0]?.errorCode ? earlierEntries : [];
    const entry = {
      ...write,
      ...INITIAL_ATTEMPT_STATE,
      position: replacedEntries[0]?.position ?? nextPosition,
      isUnsent: earlierEntries.length === 0 && !canSend(),
    };
    addEntry(entry);
    busyEntries.add(entry);
    onChange([entry.id]);
    try {
      // One transaction, so that a killed app never finds both the entry and those that it replaces.
      await storage.setMany({
        ...Object.fromEntries(
          replacedEntries.map(({mutationId}) => [mutationId, null]),
        ),
        [entry.mutationId]: entry,
      });
    } catch (error) {
      detachEntries([entry]);
      throw error;
    } finally {
      busyEntries.delete(entry);
    }
    if (replacedEntries.length > 0) {
      await removeEntries(replacedEntries);
    }
    sendNextEntries();
  };

  /** A retry after a conflict is the member's decision to overwrite the version that caused it. */
  const resetEntry = entry => {
    if (entry.errorCode === 'version_conflict') {
      entry.expectedVersion = getCommittedVersion(entry.id);
    }
    return storeEntry(Object.assign(entry, INITIAL_ATTEMPT_STATE));
  };

  const listEntriesWithDescendants = recordId => {
    const recordIds = new Set([recordId]);
    entries.forEach(
      entry => recordIds.has(entry.parentId) && recordIds.add(entry.id),
    );
    return entries.filter(entry => recordIds.has(entry.id));
  };

  return {
    enqueueWrite,
    listRecordEntries,
    listEntries: () => entries,
    /** Whether the server cannot have the record, so that discarding its writes deletes it. */
    isRecordUnsent: recordId => {
      const [entry] = listRecordEntries(recordId);
      return (
        entry?.expectedVersion === 0 &&
        (entry.isUnsent || isEntryRejected(entry))
      );
    },
    load: async () => {
      const storedEntries = await storage.getAllValues();
      storedEntries.filter(Boolean).sort(compareByPosition).forEach(addEntry);
    },
    /** Completes the entry that produced `committedRecord`, for when its acknowledgement is lost or late. */
    acknowledgeRecord: async committedRecord => {
      const [entry] = listRecordEntries(committedRecord.id);
      if (entry?.mutationId === committedRecord.mutationId) {
        await completeEntry(entry, committedRecord);
      }
    },
    retryRecord: async recordId => {
      const failedEntries = listRecordEntries(recordId).filter(
        entry => entry.errorCode,
      );
      await Promise.all(failedEntries.map(resetEntry));
      onChange([recordId]);
      sendNextEntries();
    },
    /** Removes the record's writes, and those of its children when the record was never committed. */
    discardRecord: recordId => {
      const recordEntries = listRecordEntries(recordId);
      return removeEntries(
        recordEntries[0]?.expectedVersion === 0
          ? listEntriesWithDescendants(recordId)
          : recordEntries,
      );
    },
    /** Sends the waiting entries without their remaining backoff delay. */
    flush: () => {
      entries.forEach(cancelRetry);
      sendNextEntries();
    },
    stop: () => {
      isStopped = true;
      entries.forEach(cancelRetry);
    },
  };
};
