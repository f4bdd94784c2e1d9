import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/Chip';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import {FLOATING_BUTTON_INSET} from '../../../components/FloatingButton';
import PagingFooter from '../../../components/PagingFooter';
import {FLOATING_SHADOW, SPACING} from '../../../constants/theme';
import {insertAdItems} from '../../../domain/feed/posts';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useOrg, useSnapshot} from '../../../hooks/useOrg';
import {FEED_QUERY} from '../../../stores/feed/queries';
import {useNewPosts} from '../hooks/useNewPosts';
import FailedCommentNotice from './FailedCommentNotice';
import PinnedAnnouncement from './PinnedAnnouncement';
import PostRow from './PostRow';

const AdRow = () => {
  const {AdSlot} = useAdapters();
  return <AdSlot />;
};

const renderItem = ({item}) =>
  item.type === 'ad' ? <AdRow /> : <PostRow post={item} />;
const getItemKey = item => item.id;
const getItemType = item => item.data?.kind ?? item.type;

const FeedListHeader = () => (
  <>
    <DamagedRecordsNotice isInset query={FEED_QUERY} />
    <FailedCommentNotice />
    <PinnedAnnouncement />
  </>
);

const FeedList = ({query}) => {
  const {t} = useTranslation();
  const org = useOrg();
  const hasAds = useSnapshot(snapshot => snapshot.plan === 'free');
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const posts = useMemo(() => [...query.records].reverse(), [query.records]);
  const {visiblePosts, newPostCount, showNewPosts, handleScroll} = useNewPosts(
    posts,
    listRef,
  );
  const items = useMemo(
    () => (hasAds ? insertAdItems(visiblePosts) : visiblePosts),
    [hasAds, visiblePosts],
  );

  const [refreshFeed, isRefreshing] = useAsyncAction(() => {
    if (newPostCount > 0) {
      showNewPosts();
    }
    return org.synchronize();
  });

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="feed-list"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={{disabled: true}}
        refreshing={isRefreshing}
        onRefresh={refreshFeed}
        onScroll={handleScroll}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={FeedListHeader}
        ListFooterComponent={<PagingFooter query={query} />}
        contentContainerStyle={styles.content}
      />
      {newPostCount > 0 && (
        <Chip
          isSelected
          aria-live="polite"
          icon="arrow-up"
          label={t('feed.newPosts', {count: newPostCount})}
          onPress={showNewPosts}
          style={styles.newPosts}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {paddingBottom: FLOATING_BUTTON_INSET},
  newPosts: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
  },
});

export default FeedList;
