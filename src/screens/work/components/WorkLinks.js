import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CountBadge from '../../../components/CountBadge';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import {useIsAdmin} from '../../../hooks/useOrg';
import {
  formatPeriod,
  formatTimeRange,
  formatUpcomingDate,
} from '../../../i18n/workFormatters';
import {useNameList} from '../hooks/useNameList';
import {useApprovalQueue} from '../hooks/useWorkQueries';

const ApprovalLink = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requests, isLoaded} = useApprovalQueue();
  const names = useNameList(requests);
  return (
    <ListRow
      icon="clipboard-check-outline"
      tone="yellow"
      title={t('work.overview.approvals')}
      subtitle={
        requests.length > 0
          ? t('work.overview.approvalsFrom', {names})
          : isLoaded && t('work.overview.noApprovals')
      }
      trailing={<CountBadge count={requests.length} />}
      onPress={() => navigation.navigate('Leave')}
    />
  );
};

const WorkLinks = ({schedule, todaysShift, leave, today}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const nextShift =
    schedule.shifts.find(shift => shift.date > today) ?? todaysShift;
  const nextLeave = leave.requests.find(
    request => request.status === 'approved' && request.endDate >= today,
  );

  return (
    <ListGroup>
      <ListRow
        icon="calendar-range-outline"
        tone="indigo"
        title={t('work.schedule.title')}
        subtitle={
          nextShift
            ? `${formatUpcomingDate(nextShift.date, today)}, ${formatTimeRange(nextShift)}`
            : schedule.isLoaded && t('work.overview.noShifts')
        }
        onPress={() => navigation.navigate('Schedule')}
      />
      <ListRow
        icon="island"
        tone="teal"
        title={t('work.leave.title')}
        subtitle={
          nextLeave
            ? t('work.overview.nextLeave', {dates: formatPeriod(nextLeave)})
            : leave.isLoaded && t('work.overview.noLeave')
        }
        onPress={() => navigation.navigate('Leave')}
      />
      {isAdmin && <ApprovalLink />}
      {isAdmin && (
        <ListRow
          icon="account-clock-outline"
          tone="blue"
          title={t('work.teamAttendance.title')}
          subtitle={t('work.overview.teamAttendance')}
          onPress={() => navigation.navigate('TeamAttendance')}
        />
      )}
    </ListGroup>
  );
};

export default WorkLinks;
