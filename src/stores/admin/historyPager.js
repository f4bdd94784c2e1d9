import {createStore} from 'zustand/vanilla';
import {getErrorCode} from '../../domain/appError';
import {createSerialQueue} from '../../services/concurrency';

const CACHE_KEY = 'history';

/**
 * Pages through the history entries that match `filters`, newest first. `entries` is null until a page has
 * loaded. The first unfiltered page is cached for offline use.
 */
export const createHistoryPager = ({client, orgId, cacheStorage}, filters) => {
  const store = createStore(() => ({
    entries: null,
    hasMore: false,
    isLoading: false,
    errorCode: null,
  }));
  const enqueueLoad = createSerialQueue();
  const isCacheable = Object.values(filters).every(value => !value);
  let failedLoad;

  const runLoad = loadPage =>
    enqueueLoad(async () => {
      store.setState({isLoading: true, errorCode: null});
      try {
        await loadPage();
      } catch (error) {
        failedLoad = loadPage;
        store.setState({errorCode: getErrorCode(error)});
      }
      store.setState({isLoading: false});
    });

  const loadFirstPage = async () => {
    if (isCacheable && !store.getState().entries) {
      store.setState((await cacheStorage.getItem(CACHE_KEY)) ?? {});
    }
    const page = await client.api.listHistory(orgId, filters);
    store.setState(page);
    if (isCacheable) {
      await cacheStorage.setItem(CACHE_KEY, page);
    }
  };

  const loadNextPage = async () => {
    const {entries, hasMore} = store.getState();
    if (hasMore) {
      const page = await client.api.listHistory(orgId, {
        ...filters,
        before: entries.at(-1).id,
      });
      store.setState({...page, entries: [...entries, ...page.entries]});
    }
  };

  return {
    store,
    refreshEntries: () => runLoad(loadFirstPage),
    /** Loads the next page, or repeats the load that failed. */
    loadMore: async () => {
      const {isLoading, errorCode, hasMore} = store.getState();
      if (!isLoading && (errorCode || hasMore)) {
        await runLoad(errorCode ? failedLoad : loadNextPage);
      }
    },
  };
};
