import {useTranslation} from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import {useIsAdmin} from '../../hooks/useOrg';
import ReportedContent from './components/ReportedContent';
import ReportProgressNotice from './components/ReportProgressNotice';
import ReportsPlaceholder from './components/ReportsPlaceholder';
import ReportSummary from './components/ReportSummary';
import ReviewActions from './components/ReviewActions';
import {useReports} from './hooks/useReports';

/** One report, for its reporter or a reviewer. */
const ReportDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useReports({id: route.params.reportId});
  const [report] = query.items;
  const header = <OrgAppBar title={t('reports.detail.title')} />;

  if (!report) {
    return (
      <Screen header={header}>
        <ReportsPlaceholder query={query} emptyKind="missing" />
      </Screen>
    );
  }

  const canReview = isAdmin && report.status !== 'closed';
  const isConversation = report.subjectType === 'conversation';
  return (
    <Screen
      isScrollable
      header={header}
      footer={canReview && <ReviewActions report={report} />}>
      <ReportSummary report={report} />
      {canReview && isConversation && (
        <ListGroup>
          <ListRow
            icon="forum-outline"
            tone="blue"
            title={t('reports.detail.readTranscript')}
            subtitle={t('reports.detail.readTranscriptDetail')}
            onPress={() => navigation.navigate('Transcript', {report})}
          />
        </ListGroup>
      )}
      {canReview && !isConversation && <ReportedContent report={report} />}
      {!canReview && <ReportProgressNotice report={report} />}
    </Screen>
  );
};

export default ReportDetailScreen;
