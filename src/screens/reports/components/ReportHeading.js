import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useTeams} from '../../../hooks/useMembers';
import {formatDate, formatTime, joinDetails} from '../../../i18n/formatters';
import {useReportNotes} from '../hooks/useReports';
import ReportStatusTag from './ReportStatusTag';

const ReportHeading = ({report}) => {
  const {t} = useTranslation();
  const team = useTeams().find(({id}) => id === report.teamId);
  const {reasonNote} = useReportNotes(report);
  const details = joinDetails(
    t(`reports.subjects.${report.subjectType}`),
    team?.name,
    `${formatDate(report.createdAt)}, ${formatTime(report.createdAt)}`,
  );

  return (
    <View style={styles.heading}>
      <ReportStatusTag status={report.status} />
      <Text role="heading" variant="headlineSmall">
        {t(`reports.reasons.${reasonNote?.data.reason ?? 'missing'}`)}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {details}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start', gap: 6, paddingTop: SPACING.sm},
});

export default ReportHeading;
