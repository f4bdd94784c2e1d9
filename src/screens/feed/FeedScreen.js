import {useTranslation} from 'react-i18next';
import DamagedRecordsNotice from '../../components/DamagedRecordsNotice';
import ErrorState from '../../components/ErrorState';
import FloatingButton from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import OrgHeader from '../../components/OrgHeader';
import OrgStatusBanner from '../../components/OrgStatusBanner';
import Screen from '../../components/Screen';
import {useCanWrite, useSnapshot} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {FEED_QUERY} from '../../stores/feed/queries';
import InboxButton from '../notifications/components/InboxButton';
import EmptyFeed from './components/EmptyFeed';
import FailedCommentNotice from './components/FailedCommentNotice';
import FeedList from './components/FeedList';
import FeedSkeleton from './components/FeedSkeleton';

const FeedScreen = ({navigation}) => {
  const {t} = useTranslation();
  const snapshot = useSnapshot();
  const canWrite = useCanWrite();
  const query = useRecordQuery(FEED_QUERY);
  const hasPosts = query.records.length > 0;

  const renderEmptyState = () => {
    if (query.isLoaded) {
      return (
        <EmptyFeed onLoadOlder={query.hasMore ? query.loadMore : undefined} />
      );
    }
    return query.errorCode ? (
      <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
    ) : (
      <FeedSkeleton />
    );
  };

  return (
    <Screen
      edges={['top']}
      header={
        <OrgHeader summary={snapshot}>
          {hasPosts && (
            <IconButton
              icon="magnify"
              label={t('feed.search.title')}
              onPress={() => navigation.navigate('PostSearch')}
            />
          )}
          <InboxButton />
        </OrgHeader>
      }>
      <OrgStatusBanner />
      {hasPosts ? (
        <FeedList query={query} />
      ) : (
        <>
          <DamagedRecordsNotice isInset query={FEED_QUERY} />
          <FailedCommentNotice />
          {renderEmptyState()}
        </>
      )}
      {hasPosts && canWrite && (
        <FloatingButton
          icon="pencil-outline"
          label={t('feed.writePost')}
          onPress={() => navigation.navigate('Composer')}
        />
      )}
    </Screen>
  );
};

export default FeedScreen;
