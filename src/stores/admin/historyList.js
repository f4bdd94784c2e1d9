import {createPagedList} from '../pagedList';

const CACHE_KEY = 'history';

const buildPage = ({entries, hasMore}) => ({
  items: entries,
  cursor: entries.at(-1)?.id,
  hasMore,
});

/** Lists the history entries that match `filters`, newest first. The first unfiltered page is cached for offline use. */
export const createHistoryList = ({client, orgId, cacheStorage}, filters) => {
  const isUnfiltered = Object.values(filters).every(value => !value);

  const fetchPage = async before => {
    const response = await client.api.listHistory(orgId, {...filters, before});
    if (isUnfiltered && !before) {
      await cacheStorage.setItem(CACHE_KEY, response);
    }
    return buildPage(response);
  };

  const readCachedPage = async () => {
    const response = isUnfiltered && (await cacheStorage.getItem(CACHE_KEY));
    return response && buildPage(response);
  };

  return createPagedList(fetchPage, {readCachedPage});
};
