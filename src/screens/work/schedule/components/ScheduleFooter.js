import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconLabel from '../../../../components/IconLabel';
import {SPACING} from '../../../../constants/theme';
import {getLocalZone} from '../../../../domain/calendarDates';
import {sumMinutes} from '../../../../domain/work/attendance';
import {useIsAdmin} from '../../../../hooks/useOrg';
import {formatDuration, formatZoneName} from '../../../../i18n/workFormatters';
import CopyWeekButton from './CopyWeekButton';

const ScheduleFooter = ({schedule: {team, week, shifts}}) => {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const pendingCount = shifts.filter(
    shift => shift.syncState === 'pending',
  ).length;

  return (
    <View style={styles.footer}>
      <View style={styles.totals}>
        <IconLabel
          icon="timer-outline"
          label={t('work.schedule.total', {
            count: shifts.length,
            duration: formatDuration(sumMinutes(shifts)),
          })}
        />
        <IconLabel
          icon="earth"
          label={t('work.schedule.zone', {
            zone: formatZoneName(getLocalZone()),
          })}
        />
        {pendingCount > 0 && (
          <IconLabel
            icon="cloud-upload-outline"
            color="warning"
            label={t('work.schedule.sending', {count: pendingCount})}
          />
        )}
      </View>
      {isAdmin && team && (
        <CopyWeekButton isCompact variant="secondary" team={team} week={week} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  totals: {flexGrow: 1, flexShrink: 1},
});

export default ScheduleFooter;
