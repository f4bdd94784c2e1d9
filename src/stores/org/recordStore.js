import EventEmitter from 'eventemitter3';
import {createStore} from 'zustand/vanilla';
import {AppError} from '../../domain/appError';
import {listRecordFiles} from '../../domain/records';
import {runInBackground} from '../../services/concurrency';
import {createEntrySender} from '../../services/sync/entrySender';
import {createOutbox} from '../../services/sync/outbox';
import {createRecordCache} from '../../services/sync/recordCache';
import {createRecordIndex} from '../../services/sync/recordIndex';
import {createRecordSync} from '../../services/sync/recordSync';
import {buildRecordView} from '../../services/sync/recordView';
import {createUnreadableRecordReloader} from '../../services/sync/unreadableRecords';
import {createRecordWriter} from './recordWriter';

/**
 * The organisation's records as screens see them: the cache overlaid with the outbox.
 * The records live in an index outside the zustand state, whose `revision` signals that it changed.
 */
export const createRecordStore = org => {
  const {client, orgId, keyring, uploadQueue} = org;
  const {api, realtime, connection} = client;
  const {getSnapshot, ensureSnapshot, refreshSnapshot} = org.snapshot;
  const store = createStore(() => ({revision: 0, uploadProgressById: {}}));
  const emitter = new EventEmitter();
  const index = createRecordIndex();
  const cache = createRecordCache(org.cacheStorage.getNamespace('records'));
  let sendBarrier = async () => {};

  const updateViews = recordIds => {
    for (const id of recordIds) {
      const view = buildRecordView(
        cache.getRecord(id),
        outbox.listRecordEntries(id),
      );
      if (view) {
        index.putRecord(view);
      } else {
        index.removeRecord(id);
      }
    }
    store.setState(state => ({revision: state.revision + 1}));
  };

  const rebuildViews = () => {
    index.clear();
    updateViews([
      ...cache.listIds(),
      ...outbox.listEntries().map(entry => entry.id),
    ]);
  };

  const sync = createRecordSync({
    api,
    orgId,
    cache,
    keyring,
    getSnapshot,
    ensureSnapshot,
    refreshSnapshot,
    onReset: () => {
      rebuildViews();
      emitter.emit('reset');
    },
    onApply: (changes, source, deletedDescendantIds) => {
      changes.forEach(({record}) =>
        runInBackground(outbox.acknowledgeRecord(record)),
      );
      updateViews([
        ...changes.map(({record}) => record.id),
        ...deletedDescendantIds,
      ]);
      if (changes.length > 0) {
        emitter.emit('commit', changes, source);
      }
    },
  });

  const sendEntry = createEntrySender({
    api,
    realtime,
    orgId,
    keyring,
    uploadQueue,
    refreshSnapshot,
    onUploadProgress: (id, fraction) =>
      store.setState(state => ({
        uploadProgressById: {...state.uploadProgressById, [id]: fraction},
      })),
  });

  const removeUnusedUploads = removedEntries => {
    const remainingEntries = removedEntries.flatMap(entry =>
      outbox.listRecordEntries(entry.id),
    );
    const usedRefs = new Set(
      remainingEntries.flatMap(listRecordFiles).map(file => file.ref),
    );
    return uploadQueue.removeFiles(
      removedEntries
        .flatMap(listRecordFiles)
        .filter(file => !usedRefs.has(file.ref)),
    );
  };

  const outbox = createOutbox({
    storage: org.durableStorage.getNamespace('outbox'),
    sendEntry: async entry => {
      await sendBarrier(entry);
      const apiRecord = await sendEntry(entry).catch(async error => {
        // Retry and Discard both need the version that caused the conflict.
        if (error.code === 'version_conflict') {
          await sync.reloadRecord(entry, 'changes');
        }
        throw error;
      });
      await sync.applyRecords(apiRecord ? [apiRecord] : [], 'live');
      return apiRecord;
    },
    canSend: () => connection.store.getState().hasNetwork && org.isAvailable(),
    isOffline: () => !connection.store.getState().isConnected,
    getCommittedVersion: cache.getVersion,
    onChange: updateViews,
    onRemove: removeUnusedUploads,
  });

  /** Resolves once the record's writes are committed. Rejects when one fails; waits while offline. */
  const waitUntilSynced = id =>
    new Promise((resolve, reject) => {
      const checkEntries = () => {
        const [entry] = outbox.listRecordEntries(id);
        if (!entry) {
          unsubscribe();
          resolve(index.getRecord(id));
        } else if (entry.errorCode) {
          unsubscribe();
          reject(
            new AppError(
              entry.errorCode,
              `Write of ${entry.type} ${id} failed with code ${entry.errorCode}`,
            ),
          );
        }
      };
      const unsubscribe = store.subscribe(checkEntries);
      checkEntries();
    });

  const subscribeToEvent = (eventName, listener) => {
    emitter.on(eventName, listener);
    org.onClose(() => emitter.off(eventName, listener));
  };

  org.onClose(outbox.stop);

  return {
    ...createRecordWriter({org, outbox, cache, index}),
    store,
    waitUntilSynced,
    getRecord: index.getRecord,
    listRecords: index.listRecords,
    listUnreadableRecords: index.listUnreadableRecords,
    listTombstones: index.listTombstones,
    retryRecord: outbox.retryRecord,
    discardRecord: outbox.discardRecord,
    isRecordUnsent: outbox.isRecordUnsent,
    listOutboxEntries: outbox.listEntries,
    flushOutbox: outbox.flush,
    /** Each attempt to send an outbox entry first awaits `barrier(entry)`. */
    setSendBarrier: barrier => {
      sendBarrier = barrier;
    },
    pullChanges: sync.pullChanges,
    applyRecords: sync.applyRecords,
    reloadUnreadableRecords: createUnreadableRecordReloader({
      index,
      keyring,
      reloadRecord: sync.reloadRecord,
    }),
    getQueryProgress: sync.getQueryProgress,
    loadNextPage: sync.loadNextPage,
    loadAllPages: async query => {
      while (sync.getQueryProgress(query)?.hasMore !== false) {
        await sync.loadNextPage(query);
      }
    },
    /** `listener(changes, source)`: `{record, previous}` items, from `live`, `changes` or `page`. Ends when the organisation closes. */
    subscribeToCommits: listener => subscribeToEvent('commit', listener),
    /** `listener()` runs after the cache was emptied. */
    subscribeToResets: listener => subscribeToEvent('reset', listener),
    load: async () => {
      // The cache can be fetched again, so an unreadable one is dropped.
      await cache.load().catch(cache.clear);
      await outbox.load();
      rebuildViews();
    },
  };
};
