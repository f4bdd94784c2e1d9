import {useEffect, useRef, useState} from 'react';

/** Scrolls to the comment `commentId` once, when it is among `comments` and the thread has stopped loading. */
export const useCommentScroll = ({comments, commentId, isLoading}) => {
  const listRef = useRef(null);
  const scrolledIdRef = useRef(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const index = comments.findIndex(comment => comment.id === commentId);
  const canScroll = isListLoaded && !isLoading && index >= 0;

  useEffect(() => {
    if (canScroll && scrolledIdRef.current !== commentId) {
      scrolledIdRef.current = commentId;
      listRef.current?.scrollToIndex({index, viewPosition: 0.5});
    }
  }, [canScroll, commentId, index]);

  return {listRef, handleListLoad: () => setIsListLoaded(true)};
};
