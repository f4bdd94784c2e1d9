import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import {useMemberNames} from '../../../hooks/useMembers';

/** The reported member, the reporter and the reviewer. A row opens the member's profile. */
const ReportMembers = ({report}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberNames();
  const userIdsByRole = {
    reported: report.reportedUserId,
    reporter: report.reporterId,
    ...(report.reviewerId && {[report.status]: report.reviewerId}),
  };

  return (
    <ListGroup>
      {Object.entries(userIdsByRole).map(([role, userId]) => (
        <ListRow
          key={role}
          leading={<MemberAvatar userId={userId} size={36} />}
          title={getMemberName(userId)}
          subtitle={t(`reports.detail.roles.${role}`)}
          onPress={() => navigation.navigate('MemberProfile', {userId})}
        />
      ))}
    </ListGroup>
  );
};

export default ReportMembers;
