import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ErrorNotice from '../../../../components/ErrorNotice';
import ListGroup from '../../../../components/ListGroup';
import ListRow from '../../../../components/ListRow';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import {RADII} from '../../../../constants/theme';
import {useMemberNames} from '../../../../hooks/useMembers';
import {joinLines} from '../../../../i18n/formatters';
import {formatPeriod, formatShift} from '../../../../i18n/workFormatters';
import {useLeaveImpact} from '../hooks/useLeaveImpact';
import WorkingDaysRow from './WorkingDaysRow';

/** The conflicts and the balance that a decision affects, with every shift and colleague. */
const LeaveImpactGroup = ({request}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberNames();
  const impact = useLeaveImpact(request);
  const {overlappingLeave, colleagueLeave, shifts} = impact;
  const formatColleagueLeave = other =>
    t('work.impact.memberOff', {
      name: getMemberName(other.userId),
      dates: formatPeriod(other),
    });

  if (impact.errorCode) {
    return (
      <ErrorNotice
        title={t('work.impact.unavailable')}
        errorCode={impact.errorCode}
        onRetry={impact.loadMore}
      />
    );
  }
  if (!impact.isLoaded) {
    return (
      <Skeleton>
        <SkeletonBlock height={150} radius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <ListGroup title={t('work.impact.title')}>
      {overlappingLeave ? (
        <ListRow
          isDestructive
          icon="alert-circle-outline"
          title={t('work.leave.overlaps', {
            dates: formatPeriod(overlappingLeave),
          })}
        />
      ) : (
        <WorkingDaysRow request={request} requests={impact.memberRequests} />
      )}
      {shifts.length > 0 && (
        <ListRow
          icon="calendar-alert"
          tone="warning"
          title={t('work.impact.shiftCount', {count: shifts.length})}
          subtitle={joinLines(...shifts.map(formatShift))}
          onPress={() =>
            navigation.navigate('Schedule', {
              teamId: shifts[0].teamId,
              date: shifts[0].date,
            })
          }
        />
      )}
      <ListRow
        icon="account-multiple-outline"
        tone="blue"
        title={t(
          colleagueLeave.length > 0
            ? 'work.impact.alsoOffTitle'
            : 'work.impact.nobodyOff',
        )}
        subtitle={joinLines(...colleagueLeave.map(formatColleagueLeave))}
      />
    </ListGroup>
  );
};

export default LeaveImpactGroup;
