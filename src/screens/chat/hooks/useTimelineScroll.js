import {useCallback, useEffect, useRef, useState} from 'react';

// Within this distance of the newest message, the list follows new ones.
const FOLLOW_THRESHOLD_DP = 120;
const HIGHLIGHT_DURATION_MS = 1600;
const SCROLL_RETRY_INTERVAL_MS = 60;

const countMessagesAfter = (items, id) =>
  items
    .slice(
      0,
      Math.max(
        0,
        items.findIndex(item => item.id === id),
      ),
    )
    .filter(item => item.message?.data).length;

/** Scrolls an inverted list of `items`. `scrollToItem(id)` loads older pages of `query` until it finds the item. */
export const useTimelineScroll = ({items, query, initialItemId}) => {
  const {isLoaded, hasMore, errorCode, loadMore} = query;
  const listRef = useRef(null);
  const isFollowingRef = useRef(true);
  // The newest item when the list stopped following, or null while it follows.
  const [lastSeenId, setLastSeenId] = useState(null);
  const hasScrollFailedRef = useRef(false);
  const [targetId, setTargetId] = useState(initialItemId);
  const [highlightedId, setHighlightedId] = useState(null);
  const newestId = items[0]?.id;

  const scrollToNewest = useCallback(() => {
    isFollowingRef.current = true;
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, []);

  useEffect(() => {
    if (isFollowingRef.current) {
      scrollToNewest();
    }
  }, [newestId, scrollToNewest]);

  useEffect(() => {
    if (!targetId || !(isLoaded || errorCode)) {
      return undefined;
    }
    const index = items.findIndex(item => item.id === targetId);
    if (index < 0) {
      if (hasMore && !errorCode) {
        loadMore();
      } else {
        setTargetId(null);
      }
      return undefined;
    }
    // The list scrolls only to a measured row. Each failed attempt moves closer, which renders more rows.
    const timer = setInterval(() => {
      hasScrollFailedRef.current = false;
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.8,
        animated: false,
      });
      if (!hasScrollFailedRef.current) {
        setHighlightedId(targetId);
        setTargetId(null);
      }
    }, SCROLL_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [errorCode, hasMore, isLoaded, items, loadMore, targetId]);

  useEffect(() => {
    const timer = setTimeout(setHighlightedId, HIGHLIGHT_DURATION_MS, null);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const handleScroll = ({nativeEvent}) => {
    const isFollowing = nativeEvent.contentOffset.y < FOLLOW_THRESHOLD_DP;
    isFollowingRef.current = isFollowing;
    setLastSeenId(id => (isFollowing ? null : (id ?? newestId)));
  };

  const handleScrollFailure = ({index, averageItemLength}) => {
    hasScrollFailedRef.current = true;
    const offset = index * averageItemLength;
    listRef.current.scrollToOffset({offset, animated: false});
  };

  return {
    isFollowing: lastSeenId === null,
    unseenCount: lastSeenId ? countMessagesAfter(items, lastSeenId) : 0,
    highlightedId,
    scrollToNewest,
    scrollToItem: setTargetId,
    listProps: {
      ref: listRef,
      onScrollToIndexFailed: handleScrollFailure,
      onScroll: handleScroll,
      onScrollBeginDrag: () => setTargetId(null),
    },
  };
};
