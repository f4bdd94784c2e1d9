import {useCallback, useEffect, useMemo, useState} from 'react';
import {isCommitted} from '../../../domain/syncState';
import {useOrg} from '../../../hooks/useOrg';

const TOP_OFFSET_THRESHOLD = 24;

/**
 * Withholds other members' posts that arrive while the list is scrolled, so that it never moves under its
 * reader. `posts` is newest first. The member's own new post scrolls the list to the top.
 */
export const useNewPosts = (posts, listRef) => {
  const {userId} = useOrg();
  const [maxVisibleSequence, setMaxVisibleSequence] = useState(Infinity);
  const visiblePosts = useMemo(
    () =>
      posts.filter(
        post =>
          post.createdSequence <= maxVisibleSequence ||
          post.authorId === userId,
      ),
    [posts, maxVisibleSequence, userId],
  );
  const newPostCount = posts.length - visiblePosts.length;
  const queuedPostId = posts[0] && !isCommitted(posts[0]) ? posts[0].id : null;

  const showNewPosts = useCallback(() => {
    setMaxVisibleSequence(Infinity);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [listRef]);

  useEffect(() => {
    if (queuedPostId) {
      showNewPosts();
    }
  }, [queuedPostId, showNewPosts]);

  const handleScroll = event => {
    if (newPostCount === 0) {
      const isAtTop = event.nativeEvent.contentOffset.y <= TOP_OFFSET_THRESHOLD;
      const newestSequence =
        posts.find(post => isCommitted(post))?.createdSequence ?? 0;
      setMaxVisibleSequence(isAtTop ? Infinity : newestSequence);
    }
  };

  return {visiblePosts, newPostCount, showNewPosts, handleScroll};
};
