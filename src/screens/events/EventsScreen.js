import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import DamagedRecordsNotice from '../../components/DamagedRecordsNotice';
import ErrorState from '../../components/ErrorState';
import PagingFooter from '../../components/PagingFooter';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import {GUTTER, SPACING} from '../../constants/theme';
import {partitionEvents} from '../../domain/events/schedule';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCanWrite, useOrg} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useServerTime} from '../../hooks/useServerTime';
import {
  buildOlderEventsQuery,
  buildRecentEventsQuery,
} from '../../stores/events/queries';
import SeasonTable from '../games/components/SeasonTable';
import EmptyEvents from './components/EmptyEvents';
import {EventListSkeleton} from './components/EventSkeletons';
import FeaturedEventCard from './components/FeaturedEventCard';
import PastEventRow from './components/PastEventRow';
import PastEventsHeader from './components/PastEventsHeader';
import UpcomingEventRow from './components/UpcomingEventRow';
import UpcomingEventsHeader from './components/UpcomingEventsHeader';
import {useEventQuota} from './hooks/useEventQuota';

const COMPONENT_BY_ROW_TYPE = {
  featured: FeaturedEventCard,
  upcoming: UpcomingEventRow,
  season: SeasonTable,
  pastHeader: PastEventsHeader,
  past: PastEventRow,
};

const buildRows = ({upcomingEvents, pastEvents}, nowMs) => [
  ...upcomingEvents.map((event, index) => ({
    type: index === 0 && !event.data.isCancelled ? 'featured' : 'upcoming',
    event,
    nowMs,
  })),
  {type: 'season'},
  ...(pastEvents.length > 0 ? [{type: 'pastHeader'}] : []),
  ...pastEvents.map(event => ({type: 'past', event, nowMs})),
];

const renderRow = ({item: {type, ...props}}) => {
  const Row = COMPONENT_BY_ROW_TYPE[type];
  return <Row {...props} />;
};

const EventsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const quota = useEventQuota(nowMs);
  const canCreate = useCanWrite() && !quota.isExhausted;
  const recentQuery = useRecordQuery(buildRecentEventsQuery(nowMs), {
    loadsAllPages: true,
  });
  const olderQuery = useRecordQuery(buildOlderEventsQuery(nowMs));
  const schedule = useMemo(
    () =>
      partitionEvents([...recentQuery.records, ...olderQuery.records], nowMs),
    [nowMs, olderQuery.records, recentQuery.records],
  );
  const rows = useMemo(() => buildRows(schedule, nowMs), [nowMs, schedule]);
  const hasUpcomingEvents = schedule.upcomingEvents.length > 0;
  const [refreshEvents, isRefreshing] = useAsyncAction(useOrg().synchronize);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const query = {
    isLoading: recentQuery.isLoading || olderQuery.isLoading,
    hasMore: olderQuery.hasMore,
    errorCode: recentQuery.errorCode ?? olderQuery.errorCode,
    loadMore: () =>
      Promise.all([recentQuery.loadMore(), olderQuery.loadMore()]),
  };
  const openForm = () => navigation.navigate('EventForm');

  const renderEmptyState = () => {
    if (query.errorCode) {
      return (
        <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
      );
    }
    return query.isLoading ? (
      <EventListSkeleton />
    ) : (
      <EmptyEvents canCreate={canCreate} onCreate={openForm} />
    );
  };

  return (
    <Screen
      edges={['top']}
      header={
        <TabHeader title={t('common.tabs.Events')}>
          {canCreate && (
            <Button
              isCompact
              icon="plus"
              label={t('events.list.newEvent')}
              onPress={openForm}
            />
          )}
        </TabHeader>
      }>
      <DamagedRecordsNotice isInset query={{type: 'event'}} />
      {!hasUpcomingEvents && schedule.pastEvents.length === 0 ? (
        renderEmptyState()
      ) : (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.event?.id ?? row.type}
          getItemType={row => row.type}
          renderItem={renderRow}
          maintainVisibleContentPosition={{disabled: true}}
          refreshing={isRefreshing}
          onRefresh={refreshEvents}
          onEndReached={olderQuery.loadMore}
          ListHeaderComponent={
            <UpcomingEventsHeader
              quota={quota}
              isEmpty={recentQuery.isLoaded && !hasUpcomingEvents}
            />
          }
          ListFooterComponent={<PagingFooter query={query} />}
          contentContainerStyle={styles.listContent}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  listContent: {paddingHorizontal: GUTTER, paddingBottom: SPACING.lg},
});

export default EventsScreen;
