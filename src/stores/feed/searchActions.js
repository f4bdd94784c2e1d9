import {COMMENT_SEARCH_QUERY, FEED_QUERY, SEARCH_QUERY} from './queries';

/** Downloads the posts and comments that a search has not covered yet. */
export const createSearchActions = ({records}) => {
  /** Every record of `query` from this `createdSequence` on is cached. It is 0 after the last page. */
  const getCursor = query =>
    records.getQueryProgress(query)?.cursor ?? Infinity;

  const loadNextPosts = async () => {
    const postCount = records.listRecords('post').length;
    // The first pages may hold only posts that the feed has loaded.
    while (
      getCursor(SEARCH_QUERY) > 0 &&
      records.listRecords('post').length === postCount
    ) {
      await records.loadNextPage(SEARCH_QUERY);
    }
  };

  // A comment is newer than its post, so those of the loaded posts all follow the posts' cursor.
  const loadComments = async () => {
    while (getCursor(COMMENT_SEARCH_QUERY) > getCursor(SEARCH_QUERY)) {
      await records.loadNextPage(COMMENT_SEARCH_QUERY);
    }
  };

  return {
    hasOlderPosts: () =>
      getCursor(FEED_QUERY) > 0 &&
      [SEARCH_QUERY, COMMENT_SEARCH_QUERY].some(query => getCursor(query) > 0),
    loadOlderPosts: async () => {
      await loadNextPosts();
      await loadComments();
    },
  };
};
