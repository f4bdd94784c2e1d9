import {useTranslation} from 'react-i18next';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import QueryFallback from '../components/QueryFallback';
import {useLeave} from '../hooks/useWorkQueries';
import LeaveDetails from './components/LeaveDetails';

const LeaveDetailScreen = ({route}) => {
  const {t} = useTranslation();
  const query = useLeave({type: 'leave_request', id: route.params.requestId});
  const [request] = query.requests;

  if (request) {
    return <LeaveDetails request={request} />;
  }
  return (
    <Screen
      isScrollable
      header={<OrgAppBar title={t('work.leave.detailTitle')} />}>
      {query.isLoaded ? (
        <StateView
          isInline
          illustration="empty-events"
          title={t('errors.not_found')}
        />
      ) : (
        <QueryFallback query={query} blockHeights={[180, 120]} />
      )}
    </Screen>
  );
};

export default LeaveDetailScreen;
