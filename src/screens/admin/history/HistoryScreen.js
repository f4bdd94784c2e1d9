import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import ErrorState from '../../../components/ErrorState';
import IconButton from '../../../components/IconButton';
import OrgAppBar from '../../../components/OrgAppBar';
import PagingFooter from '../../../components/PagingFooter';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import {GUTTER} from '../../../constants/theme';
import {markDayBoundaries} from '../../../domain/admin/history';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import HistoryFilters from './components/HistoryFilters';
import HistoryItem from './components/HistoryItem';
import HistorySkeleton from './components/HistorySkeleton';
import RetentionBar from './components/RetentionBar';
import {useHistoryEntries} from './hooks/useHistoryEntries';

const NO_FILTERS = {
  dateRange: undefined,
  userId: undefined,
  category: undefined,
};

const renderItem = ({item}) => <HistoryItem {...item} />;

/** The route's params are the filters. */
const HistoryScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const filters = route.params ?? NO_FILTERS;
  const history = useHistoryEntries(filters);
  const items = useMemo(
    () => markDayBoundaries(history.items),
    [history.items],
  );
  const [refreshEntries, isRefreshing] = useAsyncAction(history.reloadPages);

  const renderContent = () => {
    if (items.length > 0) {
      return (
        <FlashList
          data={items}
          keyExtractor={item => String(item.entry.id)}
          renderItem={renderItem}
          maintainVisibleContentPosition={{disabled: true}}
          refreshing={isRefreshing}
          onRefresh={refreshEntries}
          onEndReached={history.loadMore}
          ListFooterComponent={<PagingFooter query={history} />}
          contentContainerStyle={styles.list}
        />
      );
    }
    if (history.errorCode) {
      return (
        <ErrorState errorCode={history.errorCode} onRetry={history.loadMore} />
      );
    }
    if (history.isLoading) {
      return <HistorySkeleton />;
    }
    return Object.values(filters).some(Boolean) ? (
      <StateView
        illustration="empty-history"
        title={t('admin.history.noMatchTitle')}
        body={t('admin.history.noMatchBody')}>
        <Button
          label={t('admin.history.clearFilters')}
          onPress={() => navigation.setParams(NO_FILTERS)}
        />
      </StateView>
    ) : (
      <StateView
        illustration="empty-history"
        title={t('admin.history.emptyTitle')}
        body={t('admin.history.emptyBody')}
      />
    );
  };

  return (
    <Screen
      edges={['top']}
      header={
        <OrgAppBar title={t('admin.history.title')}>
          <IconButton
            icon="magnify"
            label={t('admin.history.searchPeople')}
            onPress={() => navigation.navigate('HistoryPerson')}
          />
        </OrgAppBar>
      }>
      <HistoryFilters filters={filters} onChange={navigation.setParams} />
      {renderContent()}
      <RetentionBar />
    </Screen>
  );
};

const styles = StyleSheet.create({list: {paddingHorizontal: GUTTER}});

export default HistoryScreen;
