import {createStore} from 'zustand/vanilla';
import {getErrorCode} from '../domain/appError';
import {createSerialQueue} from '../services/concurrency';

/**
 * An in-memory list whose pages come from `fetchPage(cursor)`, which resolves to `{items, cursor, hasMore}`.
 * The page from `readCachedPage`, if any, is listed until the first one is fetched. A failure sets `errorCode`
 * and keeps the pages.
 */
export const createPagedList = (fetchPage, {readCachedPage} = {}) => {
  const store = createStore(() => ({pages: [], errorCode: null}));
  const enqueueUpdate = createSerialQueue();
  let failedUpdate = null;
  let pendingLoad = null;

  const runUpdate = update =>
    enqueueUpdate(async () => {
      try {
        const pages = await update(store.getState().pages);
        failedUpdate = null;
        store.setState({pages, errorCode: null});
      } catch (error) {
        failedUpdate = update;
        store.setState({errorCode: getErrorCode(error)});
      }
    });

  const appendPage = async pages =>
    pages.at(-1)?.hasMore === false
      ? pages
      : [...pages, await fetchPage(pages.at(-1)?.cursor)];

  const refetchPages = async loadedPages => {
    const cachedPage = loadedPages.length === 0 && (await readCachedPage?.());
    if (cachedPage) {
      store.setState({pages: [cachedPage]});
    }
    let pages = await appendPage([]);
    for (let index = 1; index < loadedPages.length; index++) {
      pages = await appendPage(pages);
    }
    return pages;
  };

  return {
    store,
    /** Fetches the next page, or repeats the update that failed. Calls made meanwhile share the result. */
    loadMore: () => {
      store.setState({errorCode: null});
      pendingLoad ??= runUpdate(failedUpdate ?? appendPage).finally(() => {
        pendingLoad = null;
      });
      return pendingLoad;
    },
    /** Fetches the loaded pages again, or the first. */
    reloadPages: () => runUpdate(refetchPages),
  };
};
