import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import MediaPager from '../../components/MediaPager';
import MemberAvatar from '../../components/MemberAvatar';
import {SPACING} from '../../constants/theme';
import {selectViewerItems} from '../../domain/events/gallery';
import {useMemberNames} from '../../hooks/useMembers';
import {useServerTime} from '../../hooks/useServerTime';
import {formatRelativeTime} from '../../i18n/formatters';
import GalleryItemMenu from './components/GalleryItemMenu';
import {useGallery} from './hooks/useGallery';

const PREFETCH_ITEM_COUNT = 5;

/** Route params are `{eventId, itemId, filter?}`. */
const GalleryViewerScreen = ({navigation, route}) => {
  const {eventId, itemId, filter} = route.params;
  const getMemberName = useMemberNames();
  const nowMs = useServerTime();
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

  const getHeader = index => ({
    title: getMemberName(items[index].authorId),
    subtitle: formatRelativeTime(items[index].createdAt, nowMs),
    leading: (
      <MemberAvatar
        userId={items[index].authorId}
        size={36}
        style={styles.avatar}
      />
    ),
  });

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
        getHeader={getHeader}
        renderActions={index => <GalleryItemMenu item={items[index]} />}
        onIndexChange={prefetchItems}
      />
    )
  );
};

const styles = StyleSheet.create({avatar: {marginRight: SPACING.sm}});

export default GalleryViewerScreen;
