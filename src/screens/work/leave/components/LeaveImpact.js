import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconLabel from '../../../../components/IconLabel';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import {SPACING} from '../../../../constants/theme';
import {formatPeriod, formatShift} from '../../../../i18n/workFormatters';
import {useNameList} from '../../hooks/useNameList';
import {useBalanceForecast} from '../hooks/useBalanceForecast';
import {useLeaveImpact} from '../hooks/useLeaveImpact';

const MAX_LISTED_SHIFT_COUNT = 2;

const ImpactLine = props => <IconLabel numberOfLines={4} {...props} />;

/** The conflicts and the balance that a decision affects, in a few lines. */
const LeaveImpact = ({request}) => {
  const {t} = useTranslation();
  const impact = useLeaveImpact(request);
  const {overlappingLeave, colleagueLeave, shifts} = impact;
  const names = useNameList(colleagueLeave);
  const forecast = useBalanceForecast(request, impact.memberRequests);

  if (impact.errorCode) {
    return (
      <ImpactLine
        icon="cloud-off-outline"
        label={t('work.impact.unavailable')}
      />
    );
  }
  if (!impact.isLoaded) {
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
      {shifts.slice(0, MAX_LISTED_SHIFT_COUNT).map(shift => (
        <ImpactLine
          key={shift.id}
          icon="calendar-alert"
          color="warning"
          label={t('work.impact.shift', {shift: formatShift(shift)})}
        />
      ))}
      {shifts.length > MAX_LISTED_SHIFT_COUNT && (
        <ImpactLine
          icon="plus"
          color="warning"
          label={t('work.impact.moreShifts', {
            count: shifts.length - MAX_LISTED_SHIFT_COUNT,
          })}
        />
      )}
      <ImpactLine
        icon="account-multiple-outline"
        label={
          colleagueLeave.length > 0
            ? t('work.impact.alsoOff', {names})
            : t('work.impact.nobodyOff')
        }
      />
      {forecast.text !== '' && !overlappingLeave && (
        <ImpactLine
          icon={forecast.isExceeded ? 'alert-outline' : 'chart-donut'}
          color={forecast.isExceeded ? 'warning' : undefined}
          label={forecast.text}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({lines: {gap: SPACING.xs}});

export default LeaveImpact;
