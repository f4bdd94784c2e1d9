import {createStore} from 'zustand/vanilla';
import {getErrorCode} from '../../domain/appError';
import {createSerialQueue} from '../../services/concurrency';

/**
 * An in-memory list whose pages come from `fetchPage(cursor)`, which resolves to `{items, cursor, hasMore}`.
 * A failure sets `errorCode` and keeps the items.
 */
export const createPagedList = fetchPage => {
  const store = createStore(() => ({pages: [], errorCode: null}));
  const enqueueRequest = createSerialQueue();

  const updatePages = getPages =>
    enqueueRequest(async () => {
      try {
        const pages = await getPages(store.getState().pages);
        store.setState({pages, errorCode: null});
      } catch (error) {
        store.setState({errorCode: getErrorCode(error)});
      }
    });

  const appendPage = async pages =>
    pages.at(-1)?.hasMore === false
      ? pages
      : [...pages, await fetchPage(pages.at(-1)?.cursor)];

  return {
    store,
    loadMore: () => {
      store.setState({errorCode: null});
      return updatePages(appendPage);
    },
    /** Fetches the loaded pages again, or the first. */
    reloadPages: () =>
      updatePages(async loadedPages => {
        let pages = await appendPage([]);
        for (let index = 1; index < loadedPages.length; index++) {
          pages = await appendPage(pages);
        }
        return pages;
      }),
  };
};
