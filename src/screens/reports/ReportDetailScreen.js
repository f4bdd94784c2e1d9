import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import {useIsAdmin} from '../../hooks/useOrg';
import NoteCard from './components/NoteCard';
import ReportedContent from './components/ReportedContent';
import ReportHeading from './components/ReportHeading';
import ReportMembers from './components/ReportMembers';
import ReportProgressNotice from './components/ReportProgressNotice';
import ReportsPlaceholder from './components/ReportsPlaceholder';
import ReviewActions from './components/ReviewActions';
import {useReportNotes, useReports} from './hooks/useReports';

const ReportSections = ({report, canReview}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {reasonNote, outcomeNote} = useReportNotes(report);
  const isConversation = report.subjectType === 'conversation';

  return (
    <>
      <ReportHeading report={report} />
      {outcomeNote && (
        <NoteCard title={t('reports.outcome')} note={outcomeNote} />
      )}
      {!canReview && <ReportProgressNotice report={report} />}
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
      <ReportMembers report={report} />
      {reasonNote && (
        <NoteCard title={t('reports.detail.note')} note={reasonNote} />
      )}
      {canReview && !isConversation && <ReportedContent report={report} />}
    </>
  );
};

/** One report, for its reporter or a reviewer. */
const ReportDetailScreen = ({route}) => {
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
  return (
    <Screen
      isScrollable
      header={header}
      footer={canReview && <ReviewActions report={report} />}>
      <ReportSections report={report} canReview={canReview} />
    </Screen>
  );
};

export default ReportDetailScreen;
