import {useCallback, useEffect, useRef, useState} from 'react';

// Within this distance of the newest message, the list follows new ones.
const FOLLOW_THRESHOLD_DP = 120;
const HIGHLIGHT_DURATION_MS = 1600;

/** Scrolls an inverted list of `items`. `scrollToItem(id)` loads older pages of `query` until it finds the item. */
export const useTimelineScroll = ({items, query, initialItemId}) => {
  const {isLoaded, hasMore, errorCode, loadMore} = query;
  const listRef = useRef(null);
  const isFollowingRef = useRef(true);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isMeasured, setIsMeasured] = useState(false);
  const [targetId, setTargetId] = useState(initialItemId);
  const [highlightedId, setHighlightedId] = useState(null);
  const newestId = items[0]?.id;

  const scrollToNewest = useCallback(() => {
    isFollowingRef.current = true;
    listRef.current?.scrollToTop({animated: false});
  }, []);

  useEffect(() => {
    if (isFollowingRef.current) {
      scrollToNewest();
    }
  }, [newestId, scrollToNewest]);

  useEffect(() => {
    if (!targetId || !isMeasured || !(isLoaded || errorCode)) {
      return;
    }
    const index = items.findIndex(item => item.id === targetId);
    if (index < 0 && hasMore && !errorCode) {
      loadMore();
      return;
    }
    if (index >= 0) {
      listRef.current.scrollToIndex({index, viewPosition: 0.7});
      setHighlightedId(targetId);
    }
    setTargetId(null);
  }, [errorCode, hasMore, isLoaded, isMeasured, items, loadMore, targetId]);

  useEffect(() => {
    const timer = setTimeout(setHighlightedId, HIGHLIGHT_DURATION_MS, null);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const handleScroll = ({nativeEvent}) => {
    isFollowingRef.current = nativeEvent.contentOffset.y < FOLLOW_THRESHOLD_DP;
    setIsFollowing(isFollowingRef.current);
  };

  return {
    isFollowing,
    highlightedId,
    scrollToNewest,
    scrollToItem: setTargetId,
    listProps: {
      ref: listRef,
      onLoad: () => setIsMeasured(true),
      onScroll: handleScroll,
      onScrollBeginDrag: () => setTargetId(null),
    },
  };
};
