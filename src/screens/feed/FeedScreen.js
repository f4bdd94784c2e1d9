import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ErrorState from '../../components/ErrorState';
import FloatingButton, {
  FLOATING_BUTTON_INSET,
} from '../../components/FloatingButton';
import OrgHeader from '../../components/OrgHeader';
import OrgStatusBanner from '../../components/OrgStatusBanner';
import PagingFooter from '../../components/PagingFooter';
import Screen from '../../components/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCanWrite, useOrg, useSnapshot} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import DamagedPostsNotice from './components/DamagedPostsNotice';
import EmptyFeed from './components/EmptyFeed';
import FeedSkeleton from './components/FeedSkeleton';
import PostRow from './components/PostRow';

const FEED_QUERY = {type: 'post', limit: 20};

const renderPost = ({item}) => <PostRow post={item} />;

const FeedScreen = ({navigation}) => {
  const {t} = useTranslation();
  const snapshot = useSnapshot();
  const canWrite = useCanWrite();
  const query = useRecordQuery(FEED_QUERY);
  const posts = useMemo(() => [...query.records].reverse(), [query.records]);
  const [refreshFeed, isRefreshing] = useAsyncAction(useOrg().synchronize);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderEmptyState = () => {
    if (query.isLoaded) {
      return <EmptyFeed />;
    }
    return query.errorCode ? (
      <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
    ) : (
      <FeedSkeleton />
    );
  };

  return (
    <Screen edges={['top']} header={<OrgHeader summary={snapshot} />}>
      <OrgStatusBanner />
      {posts.length === 0 ? (
        <>
          <DamagedPostsNotice />
          {renderEmptyState()}
        </>
      ) : (
        <>
          <FlashList
            ref={listRef}
            data={posts}
            keyExtractor={post => post.id}
            getItemType={post => post.data.kind}
            renderItem={renderPost}
            maintainVisibleContentPosition={{disabled: true}}
            refreshing={isRefreshing}
            onRefresh={refreshFeed}
            onEndReached={query.loadMore}
            ListHeaderComponent={DamagedPostsNotice}
            ListFooterComponent={<PagingFooter query={query} />}
            contentContainerStyle={styles.listContent}
          />
          {canWrite && (
            <FloatingButton
              icon="pencil-outline"
              label={t('feed.writePost')}
              onPress={() => navigation.navigate('Composer')}
            />
          )}
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  listContent: {paddingBottom: FLOATING_BUTTON_INSET},
});

export default FeedScreen;
