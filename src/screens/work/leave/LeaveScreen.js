import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import CountBadge from '../../../components/CountBadge';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import OrgAppBar from '../../../components/OrgAppBar';
import PagingFooter from '../../../components/PagingFooter';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import {SkeletonBlock} from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import AppBarAction from '../components/AppBarAction';
import QueryFallback from '../components/QueryFallback';
import StatRowSkeleton from '../components/StatRowSkeleton';
import {useToday} from '../hooks/useToday';
import {
  combineQueries,
  useApprovalQueue,
  useMemberLeave,
  usePeriodLeave,
  useWorkSettings,
} from '../hooks/useWorkQueries';
import ApprovalCard from './components/ApprovalCard';
import LeaveBalance from './components/LeaveBalance';
import LeaveRow from './components/LeaveRow';

const buildSection = ({title, count, kind, requests}) =>
  requests.length > 0
    ? [
        {key: title, kind: 'header', title, count},
        ...requests.map(request => ({
          key: `${kind}:${request.id}`,
          kind,
          request,
        })),
      ]
    : [];

const LeaveScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const canWrite = useCanWrite();
  const {today} = useToday();
  // A decided card stays, or a second tap would decide the request that took its position.
  const [decidedIds, setDecidedIds] = useState([]);
  const queue = useApprovalQueue(decidedIds);
  const ownLeave = useMemberLeave(userId);
  const upcomingLeave = usePeriodLeave({startDate: today, endDate: today});
  const query = combineQueries(queue, ownLeave, useWorkSettings());
  const openForm = () => navigation.navigate('LeaveRequest');

  const items = [
    ...buildSection({
      title: t('work.leave.waiting'),
      count: queue.requests.filter(({status}) => status === 'pending').length,
      kind: 'approval',
      requests: queue.requests,
    }),
    {key: 'balance', kind: 'balance'},
    ...buildSection({
      title: t('work.leave.yourRequests'),
      kind: 'request',
      requests: [...ownLeave.requests].reverse(),
    }),
    ...buildSection({
      title: t('work.leave.teamLeave'),
      kind: 'request',
      requests: upcomingLeave.requests.filter(
        request =>
          request.status === 'approved' &&
          request.userId !== userId &&
          request.endDate >= today,
      ),
    }),
  ];

  const renderItem = ({item}) => {
    switch (item.kind) {
      case 'header':
        return (
          <SectionHeader title={item.title} style={styles.sectionHeader}>
            <CountBadge count={item.count} />
          </SectionHeader>
        );
      case 'approval':
        // The key stops a recycled card from keeping another request's state.
        return (
          <ApprovalCard
            key={item.key}
            request={item.request}
            onDecide={() => setDecidedIds(ids => [...ids, item.request.id])}
          />
        );
      case 'balance':
        return <LeaveBalance requests={ownLeave.requests} today={today} />;
      default:
        return <LeaveRow request={item.request} />;
    }
  };

  const emptyState = (
    <StateView
      isInline
      illustration="empty-leave"
      title={t('work.leave.emptyTitle')}
      body={t('work.leave.emptyBody')}>
      {canWrite && (
        <Button
          icon="island"
          label={t('work.leave.emptyAction')}
          onPress={openForm}
        />
      )}
    </StateView>
  );

  const isEmpty = upcomingLeave.isLoaded && !items.some(item => item.request);
  const footer = isEmpty ? emptyState : <PagingFooter query={upcomingLeave} />;

  return (
    <Screen
      header={
        <OrgAppBar title={t('work.leave.title')}>
          {canWrite && (
            <AppBarAction
              variant="secondary"
              icon="plus"
              label={t('work.leave.request')}
              onPress={openForm}
            />
          )}
        </OrgAppBar>
      }>
      <DamagedRecordsNotice isInset query={{type: 'leave_request'}} />
      {query.isLoaded ? (
        <FlashList
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.kind}
          renderItem={renderItem}
          maintainVisibleContentPosition={{disabled: true}}
          ListFooterComponent={footer}
          contentContainerStyle={styles.content}
        />
      ) : (
        <QueryFallback query={combineQueries(query, upcomingLeave)}>
          <SkeletonBlock width="45%" height={18} />
          <StatRowSkeleton statCount={3} />
          <SkeletonBlock width="32%" height={18} />
        </QueryFallback>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: SPACING.lg},
  sectionHeader: {paddingTop: SPACING.lg, paddingBottom: SPACING.xs},
});

export default LeaveScreen;
