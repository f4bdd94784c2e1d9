import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {useRecord, useRecordSelector} from '../../../hooks/useRecords';
import {matchesQuery} from '../../../services/sync/recordQuery';
import {FEED_QUERY} from '../../../stores/feed/queries';

/** Returns `{post, query}`. The post and its descendants are fetched unless a page of the feed holds them. */
export const usePostThread = postId => {
  const post = useRecord(postId);
  const feedProgress = useRecordSelector(records =>
    records.getQueryProgress(FEED_QUERY),
  );
  const isInFeed =
    post && feedProgress && matchesQuery(post, FEED_QUERY, feedProgress);
  const query = useRecordQuery(
    isInFeed ? FEED_QUERY : {type: 'post', id: postId},
  );
  return {post, query};
};
