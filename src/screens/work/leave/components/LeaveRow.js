import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MemberAvatar from '../../../../components/MemberAvatar';
import {useMember} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {joinDetails} from '../../../../i18n/formatters';
import {formatLeave, formatPeriod} from '../../../../i18n/workFormatters';
import DividedRow from '../../components/DividedRow';
import {useDayCountLabel} from '../hooks/useDayCountLabel';
import LeaveStatusTag from './LeaveStatusTag';
import LeaveTypeIcon from './LeaveTypeIcon';

const LeaveRow = ({request}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwn = useOrg().userId === request.userId;
  const member = useMember(request.userId);
  const dayCountLabel = useDayCountLabel(request);

  return (
    <DividedRow
      leading={
        isOwn ? (
          <LeaveTypeIcon type={request.type} />
        ) : (
          <MemberAvatar userId={request.userId} />
        )
      }
      title={isOwn ? formatPeriod(request) : member.name}
      subtitle={
        isOwn
          ? joinDetails(
              t(`work.leave.shortTypes.${request.type}`),
              dayCountLabel,
            )
          : formatLeave(request)
      }
      tag={
        (isOwn || request.unsyncedRecord) && (
          <LeaveStatusTag request={request} />
        )
      }
      onPress={() =>
        navigation.navigate('LeaveDetail', {requestId: request.id})
      }
    />
  );
};

export default LeaveRow;
