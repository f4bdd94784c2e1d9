import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MemberAvatar from '../../../../components/MemberAvatar';
import Tag from '../../../../components/Tag';
import {joinDetails} from '../../../../i18n/formatters';
import {
  formatAttendanceTimes,
  formatTimeRange,
} from '../../../../i18n/workFormatters';
import DividedRow from '../../components/DividedRow';
import EntryTags from '../../components/EntryTags';

const TAG_BY_STATUS = {
  overdue: {tone: 'warning', icon: 'clock-alert-outline'},
  in: {tone: 'success', icon: 'check'},
  out: {tone: 'info', icon: 'logout'},
  leave: {tone: 'indigo', icon: 'island'},
  absent: {tone: 'neutral'},
};

const formatSubtitle = ({member, entry, shift}, t) => {
  if (entry) {
    return formatAttendanceTimes(entry, entry.zone);
  }
  return shift
    ? t('work.teamAttendance.shift', {times: formatTimeRange(shift)})
    : joinDetails(...member.teamNames);
};

const PresenceRow = ({presence}) => {
  const {member, entry, shift, isOverdue} = presence;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = isOverdue ? 'overdue' : presence.status;
  return (
    <DividedRow
      leading={<MemberAvatar userId={member.userId} />}
      title={member.name}
      subtitle={formatSubtitle(presence, t)}
      subtitleLineCount={entry || shift ? 2 : 1}
      tag={
        <Tag
          {...TAG_BY_STATUS[status]}
          label={t(`work.teamAttendance.statuses.${status}`)}
        />
      }
      onPress={() =>
        navigation.navigate('Attendance', {userId: member.userId})
      }>
      {entry && <EntryTags entry={entry} />}
    </DividedRow>
  );
};

export default PresenceRow;
