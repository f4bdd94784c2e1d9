import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useMemberNames, useTeams} from '../../../hooks/useMembers';
import {formatDate, formatTime, joinDetails} from '../../../i18n/formatters';
import {useReportNotes} from '../hooks/useReports';
import NoteCard from './NoteCard';
import ReportStatusTag from './ReportStatusTag';

const ReportSummary = ({report}) => {
  const {t} = useTranslation();
  const getMemberName = useMemberNames();
  const team = useTeams().find(({id}) => id === report.teamId);
  const {reasonNote, outcomeNote} = useReportNotes(report);
  const details = joinDetails(
    t(`reports.subjects.${report.subjectType}`),
    team?.name,
    `${formatDate(report.createdAt)}, ${formatTime(report.createdAt)}`,
  );
  const userIdsByRole = {
    reported: report.reportedUserId,
    reporter: report.reporterId,
    ...(report.reviewerId && {[report.status]: report.reviewerId}),
  };

  return (
    <>
      <View style={styles.heading}>
        <ReportStatusTag status={report.status} />
        <Text role="heading" variant="headlineSmall">
          {t(`reports.reasons.${reasonNote?.data.reason ?? 'missing'}`)}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {details}
        </Text>
      </View>
      <ListGroup>
        {Object.entries(userIdsByRole).map(([role, userId]) => (
          <ListRow
            key={role}
            leading={<MemberAvatar userId={userId} size={36} />}
            title={getMemberName(userId)}
            subtitle={t(`reports.detail.roles.${role}`)}
          />
        ))}
      </ListGroup>
      {reasonNote && (
        <NoteCard title={t('reports.detail.note')} note={reasonNote} />
      )}
      {outcomeNote && (
        <NoteCard title={t('reports.outcome')} note={outcomeNote} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start', gap: 6, paddingTop: SPACING.sm},
});

export default ReportSummary;
