import {useMemo} from 'react';
import {useStore} from 'zustand';

/** Returns the `items` of a list from `createPagedList`, with the paging fields of `useRecordQuery`. */
export const usePagedItems = list => {
  const {pages, errorCode} = useStore(list.store);
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);

  return {
    items,
    errorCode,
    isLoaded: pages.length > 0,
    isLoading: pages.length === 0 && !errorCode,
    hasMore: pages.at(-1)?.hasMore ?? false,
    loadMore: list.loadMore,
  };
};
