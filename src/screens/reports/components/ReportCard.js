import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconLabel from '../../../components/IconLabel';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useMemberNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatRelativeTime, joinDetails} from '../../../i18n/formatters';
import {useReportNotes} from '../hooks/useReports';
import ReportStatusTag from './ReportStatusTag';

const ICON_BY_SUBJECT_TYPE = {
  conversation: 'forum-outline',
  post: 'text-box-outline',
  comment: 'comment-outline',
  gallery_item: 'image-outline',
};

const ReportCard = ({report}) => {
  const {id, subjectType, reporterId, reportedUserId} = report;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useOrg();
  const getMemberName = useMemberNames();
  const {reasonNote} = useReportNotes(report);
  const time = formatRelativeTime(report.createdAt, useServerTime());

  return (
    <ListGroup style={styles.card}>
      <Touchable
        feedback="opacity"
        onPress={() => navigation.navigate('ReportDetail', {reportId: id})}>
        <View style={styles.header}>
          <IconLabel
            icon={ICON_BY_SUBJECT_TYPE[subjectType]}
            label={joinDetails(t(`reports.subjects.${subjectType}`), time)}
            numberOfLines={2}
            style={styles.subject}
          />
          <ReportStatusTag status={report.status} />
        </View>
        <ListRow
          hasChevron
          leading={<MemberAvatar userId={reportedUserId} />}
          title={t(`reports.reasons.${reasonNote?.data.reason ?? 'missing'}`)}
          subtitle={t(
            reporterId === userId ? 'reports.about' : 'reports.aboutFrom',
            {
              name: getMemberName(reportedUserId),
              reporter: getMemberName(reporterId),
            },
          )}
        />
        {Boolean(reasonNote?.data.body) && (
          <Text numberOfLines={2} style={styles.note}>
            {reasonNote.data.body}
          </Text>
        )}
      </Touchable>
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: GUTTER, paddingVertical: 6},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingTop: SPACING.md,
  },
  subject: {maxWidth: '100%'},
  note: {paddingHorizontal: 14, marginBottom: SPACING.md},
});

export default ReportCard;
