import {FlashList} from '@shopify/flash-list';
import PagingFooter from '../../../components/PagingFooter';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import {useReports} from '../hooks/useReports';
import ReportCard from './ReportCard';
import ReportsPlaceholder from './ReportsPlaceholder';

const ReportList = ({role, status}) => {
  const query = useReports({role, status});
  const [refreshReports, isRefreshing] = useAsyncAction(useOrg().synchronize);

  return query.items.length > 0 ? (
    <FlashList
      data={query.items}
      keyExtractor={report => report.id}
      renderItem={({item}) => <ReportCard report={item} />}
      maintainVisibleContentPosition={{disabled: true}}
      refreshing={isRefreshing}
      onRefresh={refreshReports}
      onEndReached={query.loadMore}
      ListFooterComponent={<PagingFooter query={query} />}
    />
  ) : (
    <ReportsPlaceholder query={query} emptyKind={status ?? 'own'} />
  );
};

export default ReportList;
