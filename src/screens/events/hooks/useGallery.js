import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {
  filterGalleryItems,
  summarizeGallery,
} from '../../../domain/events/gallery';
import {useIsOffline} from '../../../hooks/useClient';
import {useOrg} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {runInBackground} from '../../../services/concurrency';

const DEFAULT_PAGE_SIZE = 36;

/** Returns the state of the gallery's query with `items`, newest first. Pages load until `pageSize` items match `filter`. */
export const useGallery = (
  eventId,
  {filter = 'all', pageSize = DEFAULT_PAGE_SIZE} = {},
) => {
  const {userId} = useOrg();
  const query = useRecordQuery({
    type: 'gallery_item',
    parentId: eventId,
    includeChildren: false,
    limit: pageSize,
  });
  const {records, hasMore, errorCode, loadMore} = query;
  const items = useMemo(
    () => filterGalleryItems(records, filter, userId).reverse(),
    [filter, records, userId],
  );

  useEffect(() => {
    if (items.length < pageSize && hasMore && !errorCode) {
      loadMore();
    }
  }, [errorCode, hasMore, items, loadMore, pageSize]);

  return {...query, eventId, items};
};

/** Returns `{itemCount, contributorCount}` for the result of `useGallery`. The server counts a partly loaded gallery. */
export const useGallerySummary = ({eventId, records, isLoaded, hasMore}) => {
  const {gallery} = useOrg().events;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const serverSummary = useStore(
    gallery.store,
    state => state.summaries[eventId],
  );

  // `records` is a dependency so that an addition or a deletion is counted.
  useEffect(() => {
    if (hasMore && isFocused && !isOffline) {
      runInBackground(gallery.refreshSummary(eventId));
    }
  }, [eventId, gallery, hasMore, isFocused, isOffline, records]);

  return isLoaded && !hasMore ? summarizeGallery(records) : serverSummary;
};
