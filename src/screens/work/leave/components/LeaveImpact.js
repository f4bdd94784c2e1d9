import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconLabel from '../../../../components/IconLabel';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import {SPACING} from '../../../../constants/theme';
import {
  arePeriodsOverlapping,
  padPeriod,
} from '../../../../domain/calendarDates';
import {
  findOverlappingLeave,
  listApprovedLeave,
} from '../../../../domain/leave';
import {getShiftPeriod} from '../../../../domain/work/shifts';
import {useMemberNames} from '../../../../hooks/useMembers';
import {formatPeriod, formatShift} from '../../../../i18n/workFormatters';
import {useNameList} from '../../hooks/useNameList';
import {
  combineQueries,
  useMemberLeave,
  usePeriodLeave,
  useShifts,
} from '../../hooks/useWorkQueries';
import BalanceForecast from './BalanceForecast';

const MAX_SUMMARY_SHIFT_COUNT = 2;

const ImpactLine = props => <IconLabel numberOfLines={3} {...props} />;

/** The conflicts and the balance that a decision affects. With `isDetailed`, every colleague and shift has its own line. */
const LeaveImpact = ({request, isDetailed = false}) => {
  const {t} = useTranslation();
  const getMemberName = useMemberNames();
  const memberLeave = useMemberLeave(request.userId);
  const periodLeave = usePeriodLeave(request);
  const schedule = useShifts(padPeriod(request), {userId: request.userId});
  const query = combineQueries(memberLeave, periodLeave, schedule);
  const overlappingLeave = findOverlappingLeave(request, memberLeave.requests);
  const colleagueLeave = listApprovedLeave(
    periodLeave.requests,
    request,
  ).filter(other => other.userId !== request.userId);
  const names = useNameList(colleagueLeave);
  const shifts = schedule.shifts.filter(shift =>
    arePeriodsOverlapping(getShiftPeriod(shift), request),
  );
  const listedShifts = isDetailed
    ? shifts
    : shifts.slice(0, MAX_SUMMARY_SHIFT_COUNT);

  if (query.errorCode) {
    return (
      <ImpactLine
        icon="cloud-off-outline"
        label={t('work.impact.unavailable')}
      />
    );
  }
  if (!query.isLoaded) {
    return (
      <Skeleton>
        <SkeletonBlock width="60%" height={18} />
      </Skeleton>
    );
  }
  return (
    <View style={styles.lines}>
      {overlappingLeave && (
        <ImpactLine
          icon="alert-circle-outline"
          color="error"
          label={t('work.leave.overlaps', {
            dates: formatPeriod(overlappingLeave),
          })}
        />
      )}
      {listedShifts.map(shift => (
        <ImpactLine
          key={shift.id}
          icon="calendar-alert"
          color="warning"
          label={t('work.impact.shift', {shift: formatShift(shift)})}
        />
      ))}
      {shifts.length > listedShifts.length && (
        <ImpactLine
          icon="plus"
          color="warning"
          label={t('work.impact.moreShifts', {
            count: shifts.length - listedShifts.length,
          })}
        />
      )}
      {isDetailed && colleagueLeave.length > 0 ? (
        colleagueLeave.map(other => (
          <ImpactLine
            key={other.id}
            icon="account-outline"
            label={t('work.impact.memberOff', {
              name: getMemberName(other.userId),
              dates: formatPeriod(other),
            })}
          />
        ))
      ) : (
        <ImpactLine
          icon="account-multiple-outline"
          label={
            colleagueLeave.length > 0
              ? t('work.impact.alsoOff', {names})
              : t('work.impact.nobodyOff')
          }
        />
      )}
      {!overlappingLeave && (
        <BalanceForecast request={request} requests={memberLeave.requests} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({lines: {gap: SPACING.xs}});

export default LeaveImpact;
