import {createStore} from 'zustand/vanilla';
import {mergeEntries} from '../../domain/notifications';
import {
  coalesceCalls,
  createSerialQueue,
  runInBackground,
} from '../../services/concurrency';
import {buildEntry, findRule, refreshEntryText} from './entries';

const STORAGE_NAME = 'inbox';

/**
 * Turns committed changes into notifications. `entries` is the inbox, newest first. `bannerEntry` is the entry
 * to announce, and `requestedEntry` the one to open because its push notification was tapped.
 */
export const createNotificationStore = org => {
  const {client, records, cacheStorage} = org;
  const store = createStore(() => ({
    entries: [],
    bannerEntry: null,
    requestedEntry: null,
  }));
  // Rules may be asynchronous, and a deletion must not overtake the change before it.
  const enqueue = createSerialQueue();
  const {visitedSequence = Infinity} =
    client.orgList.store.getState().orgs?.find(({id}) => id === org.orgId) ??
    {};

  const getEntries = () => store.getState().entries;
  const findEntry = recordId =>
    getEntries().find(entry => entry.recordId === recordId);
  const saveEntries = coalesceCalls(() =>
    cacheStorage.setItem(STORAGE_NAME, getEntries()),
  );
  const setEntries = entries => {
    store.setState({entries});
    runInBackground(saveEntries());
  };
  const putEntry = entry => setEntries(mergeEntries(getEntries(), [entry]));
  const dismissBanner = () => store.setState({bannerEntry: null});

  const removeEntries = isMatch => {
    if (getEntries().some(isMatch)) {
      setEntries(getEntries().filter(entry => !isMatch(entry)));
    }
  };

  // Pages hold old records too. Those created since the last visit fill the inbox of a new phone.
  const isNewChange = (record, source) =>
    source !== 'page' ||
    (record.version === 1 && record.createdSequence > visitedSequence);

  /** Applies an edit or a deletion to the notifications about `record` and its children. */
  const reviseEntries = async record => {
    const isAffected = entry =>
      entry.recordId === record.id || entry.parentId === record.id;
    const {bannerEntry} = store.getState();
    if (bannerEntry && isAffected(bannerEntry)) {
      dismissBanner();
    }
    if (record.isDeleted) {
      removeEntries(isAffected);
    }
    for (const entry of getEntries().filter(isAffected)) {
      putEntry(await refreshEntryText(org, entry));
    }
  };

  const applyChange = async (change, source) => {
    const {record} = change;
    if (findEntry(record.id)?.version >= record.version) {
      return;
    }
    if (record.version > 1) {
      await reviseEntries(record);
    }
    const entry =
      isNewChange(record, source) && (await buildEntry(org, change));
    if (!entry) {
      return;
    }
    if (!findRule(entry).isBannerOnly) {
      putEntry(entry);
    }
    if (source === 'live' && client.connection.store.getState().isForeground) {
      store.setState({bannerEntry: entry});
    }
  };

  /** A cache reset skips tombstones, so an entry whose record is not cached is checked with the server. */
  const removeOrphanedEntries = coalesceCalls(async () => {
    for (const {recordId, recordType, isDeletion} of getEntries()) {
      if (isDeletion || records.getRecord(recordId) || org.isClosed) {
        continue;
      }
      await records.loadNextPage({
        type: recordType,
        id: recordId,
        includeChildren: false,
      });
      if (!records.getRecord(recordId)) {
        removeEntries(
          entry => entry.recordId === recordId && !entry.isDeletion,
        );
      }
    }
  });

  records.subscribeToCommits((changes, source) =>
    changes.forEach(change =>
      runInBackground(enqueue(() => applyChange(change, source))),
    ),
  );

  return {
    store,

    load: async () => {
      const entries = (await cacheStorage.getItem(STORAGE_NAME)) ?? [];
      // An app update may have removed a rule.
      store.setState({entries: entries.filter(findRule)});
    },

    synchronize: () => runInBackground(removeOrphanedEntries()),

    markEntriesRead: (isMatch = () => true) => {
      const isAffected = entry => !entry.isRead && isMatch(entry);
      if (getEntries().some(isAffected)) {
        setEntries(
          getEntries().map(entry =>
            isAffected(entry) ? {...entry, isRead: true} : entry,
          ),
        );
      }
    },

    dismissBanner,
    clearRequestedEntry: () => store.setState({requestedEntry: null}),

    /** Fetches and decrypts the record that a push notification names, then announces or opens it. */
    presentRecord: async (recordId, {isTapped}) => {
      const wasCached = Boolean(records.getRecord(recordId));
      await org.synchronize();
      const entry = await enqueue(() => {
        const record = records.getRecord(recordId);
        return findEntry(recordId) ?? (record && buildEntry(org, {record}));
      });
      if (entry && isTapped) {
        store.setState({requestedEntry: entry});
      } else if (entry && !wasCached) {
        store.setState({bannerEntry: entry});
      }
    },
  };
};
