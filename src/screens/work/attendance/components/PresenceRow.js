import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MemberAvatar from '../../../../components/MemberAvatar';
import Tag from '../../../../components/Tag';
import {formatAttendanceTimes} from '../../../../i18n/workFormatters';
import DividedRow from '../../components/DividedRow';
import EntryTags from '../../components/EntryTags';

const TAG_BY_STATUS = {
  in: {tone: 'success', icon: 'check'},
  out: {tone: 'info', icon: 'logout'},
  leave: {tone: 'purple', icon: 'island'},
  absent: {tone: 'neutral'},
};

const PresenceRow = ({presence: {member, status, entry}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <DividedRow
      leading={<MemberAvatar userId={member.userId} />}
      title={member.name}
      subtitle={
        entry
          ? formatAttendanceTimes(entry, entry.zone)
          : member.teamNames.join(', ')
      }
      trailing={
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
