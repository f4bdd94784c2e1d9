import partition from 'lodash/partition';
import {MAX_CACHED_RECORD_COUNT} from '../../constants/limits';
import {keepsTombstones} from '../../domain/records';
import {coalesceCalls} from '../concurrency';
import {decryptRecord} from './decryptRecord';
import {getQueryKey} from './recordQuery';

const CHANGES_PAGE_SIZE = 250;
// A phone that is further behind starts again from the newest records.
const MAX_CATCH_UP_PAGE_COUNT = 8;

/**
 * Keeps the cache consistent with the server. A query's pages are fetched once; the change feed then
 * keeps them current. `onApply(changes, source, deletedDescendantIds)` receives `{record, previous}` items.
 */
export const createRecordSync = ({
  api,
  orgId,
  cache,
  keyring,
  getSnapshot,
  ensureSnapshot,
  refreshSnapshot,
  onApply,
  onReset,
}) => {
  const pageRequests = new Map();
  // Incremented by a reset, which invalidates the responses in flight.
  let generation = 0;
  // The cursor started here, so the changes up to this sequence were never applied.
  let skippedSequence = 0;
  let hasCheckedCacheSize = false;

  const isNewer = record => {
    const cached = cache.getRecord(record.id);
    return (
      !cached ||
      record.version > cached.version ||
      (record.version === cached.version && Boolean(cached.unreadableReason))
    );
  };

  const decryptNewRecords = apiRecords =>
    Promise.all(
      apiRecords
        .filter(isNewer)
        .map(record => decryptRecord({keyring, orgId}, record)),
    );

  const storeRecords = (records, source) => {
    const changes = records
      .filter(isNewer)
      .filter(record => record.isDeleted || !cache.isDeletedWithParent(record))
      .map(record => ({record, previous: cache.getRecord(record.id)}));
    changes.forEach(({record}) => cache.putRecord(record));
    const deletedDescendantIds = changes
      .filter(({record}) => record.isDeleted)
      .flatMap(({record}) => cache.deleteDescendants(record));
    onApply(changes, source, deletedDescendantIds);
    return cache.saveChanges();
  };

  const startCursorAtSnapshot = () => {
    const {sequence, accessVersion} = getSnapshot();
    skippedSequence = sequence;
    cache.updateProgress({cursor: sequence, accessVersion});
  };

  const resetCache = () => {
    generation += 1;
    const cleared = cache.clear();
    startCursorAtSnapshot();
    onReset();
    return Promise.all([cleared, cache.saveChanges()]);
  };

  /** The cursor must predate every cached page, or changes between the two would be missed. */
  const initializeCursor = async () => {
    if (!getSnapshot()) {
      await ensureSnapshot();
    }
    if (cache.getProgress().cursor === null) {
      startCursorAtSnapshot();
    }
  };

  const pullChanges = coalesceCalls(async () => {
    await initializeCursor();
    // The size is checked once per launch, so that a long scroll is never interrupted.
    const isOversized =
      !hasCheckedCacheSize &&
      cache.countStoredRecords() > MAX_CACHED_RECORD_COUNT;
    hasCheckedCacheSize = true;
    if (
      isOversized ||
      cache.getProgress().accessVersion !== getSnapshot().accessVersion
    ) {
      await resetCache();
    }
    for (let pageCount = 1; ; pageCount++) {
      const page = await api.listRecords(orgId, {
        since: cache.getProgress().cursor,
        limit: CHANGES_PAGE_SIZE,
      });
      const records = await decryptNewRecords(page.records);
      cache.updateProgress({cursor: page.cursor});
      await storeRecords(records, 'changes');
      if (!page.hasMore) {
        return;
      }
      if (pageCount === MAX_CATCH_UP_PAGE_COUNT) {
        await refreshSnapshot();
        await resetCache();
      }
    }
  });

  const getQueryProgress = query =>
    cache.getProgress().queries[getQueryKey(query)];

  const fetchPage = async query => {
    await initializeCursor();
    const requestGeneration = generation;
    const page = await api.listRecords(orgId, {
      ...query,
      ...(keepsTombstones(query.type) && {includeDeleted: true}),
      before: getQueryProgress(query)?.cursor,
    });
    const records = await decryptNewRecords(page.records);
    if (requestGeneration !== generation) {
      return fetchPage(query);
    }
    const queryProgress = {cursor: page.cursor, hasMore: page.hasMore};
    cache.updateProgress({
      queries: {
        ...cache.getProgress().queries,
        [getQueryKey(query)]: queryProgress,
      },
    });
    return storeRecords(records, 'page');
  };

  /** Fetches the query's next page, if it has one. Concurrent calls share a request. */
  const loadNextPage = async query => {
    const progress = getQueryProgress(query);
    // The cursor is part of the key, because a screen asks for the next page while the last is still being stored.
    const pageKey = `${getQueryKey(query)}|${progress?.cursor}`;
    if (!pageRequests.has(pageKey) && progress?.hasMore !== false) {
      pageRequests.set(
        pageKey,
        fetchPage(query).finally(() => pageRequests.delete(pageKey)),
      );
    }
    await pageRequests.get(pageKey);
  };

  /** Fetches the current version of one record, whether or not it is cached. */
  const reloadRecord = async ({id, type}, source = 'page') => {
    await initializeCursor();
    const {cursor} = cache.getProgress();
    const page = await api.listRecords(orgId, {
      type,
      id,
      includeChildren: false,
    });
    await applyRecords(page.records, source, cursor);
  };

  /**
   * Applies records from a push, an acknowledgement (both `live`) or a response that was current at
   * `readSequence`. The cursor does not advance. A record that a skipped change may have replaced is fetched again.
   */
  const applyRecords = async (apiRecords, source, readSequence) => {
    const getReadSequence = record =>
      readSequence ?? (source === 'live' ? record.sequence : Infinity);
    await initializeCursor();
    const [currentRecords, uncertainRecords] = partition(
      await decryptNewRecords(apiRecords),
      record => record.isDeleted || getReadSequence(record) >= skippedSequence,
    );
    await Promise.all([
      storeRecords(currentRecords, source),
      ...uncertainRecords.map(record => reloadRecord(record, source)),
    ]);
  };

  return {
    pullChanges,
    getQueryProgress,
    loadNextPage,
    reloadRecord,
    applyRecords,
  };
};
