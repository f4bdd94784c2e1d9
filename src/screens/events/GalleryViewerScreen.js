import {useEffect, useMemo, useState} from 'react';
import MediaPager from '../../components/MediaPager';
import {selectViewerItems} from '../../domain/events/gallery';
import GalleryItemMenu from './components/GalleryItemMenu';
import {useGallery} from './hooks/useGallery';

const PREFETCH_ITEM_COUNT = 5;

/** Route params are `{eventId, itemId, filter?}`. */
const GalleryViewerScreen = ({navigation, route}) => {
  const {eventId, itemId, filter} = route.params;
  const gallery = useGallery(eventId, {filter});
  const [initialItems] = useState(gallery.items);
  const items = useMemo(
    () => selectViewerItems(gallery.items, initialItems),
    [gallery.items, initialItems],
  );
  const mediaItems = useMemo(() => items.map(item => item.data.media), [items]);
  const isEmpty = items.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  const prefetchItems = index => {
    if (items.length - index <= PREFETCH_ITEM_COUNT) {
      gallery.loadMore();
    }
  };

  return (
    !isEmpty && (
      <MediaPager
        items={mediaItems}
        initialIndex={Math.max(
          0,
          initialItems.findIndex(item => item.id === itemId),
        )}
        getAttribution={index => items[index]}
        renderActions={index => <GalleryItemMenu item={items[index]} />}
        onIndexChange={prefetchItems}
      />
    )
  );
};

export default GalleryViewerScreen;
