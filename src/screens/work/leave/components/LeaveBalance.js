import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../../components/FailedWriteNotice';
import SectionHeader from '../../../../components/SectionHeader';
import {RADII, SPACING} from '../../../../constants/theme';
import {parseDate} from '../../../../domain/calendarDates';
import {calculateLeaveBalance} from '../../../../domain/leave';
import {useIsAdmin} from '../../../../hooks/useOrg';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import StatRow from '../../components/StatRow';
import {useWorkSettings} from '../../hooks/useWorkQueries';

/** The viewer's annual leave this year, against the allowance if there is one. */
const LeaveBalance = ({requests, today}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isAdmin = useIsAdmin();
  const {
    settings,
    records: [settingsRecord],
  } = useWorkSettings();
  const {takenDayCount, bookedDayCount, remainingDayCount} =
    calculateLeaveBalance(requests, today, settings);
  const hasAllowance = remainingDayCount !== null;
  const stats = [
    {
      value: takenDayCount,
      label: t('work.balance.taken', {count: takenDayCount}),
    },
    {value: bookedDayCount, label: t('work.balance.booked')},
    hasAllowance && {
      value: Math.abs(remainingDayCount),
      label: t(
        remainingDayCount < 0 ? 'work.balance.over' : 'work.balance.left',
        {
          allowance: settings.annualLeaveDayCount,
        },
      ),
    },
  ];

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('work.balance.title', {year: parseDate(today).year})}
        action={
          isAdmin && {
            label: t('work.balance.editAllowance'),
            onPress: () => navigation.navigate('LeaveSettings'),
          }
        }
      />
      {settingsRecord?.syncState === 'failed' && (
        <FailedWriteNotice record={settingsRecord} />
      )}
      <StatRow stats={stats.filter(Boolean)} />
      {hasAllowance && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.takenBar, {flexGrow: takenDayCount}]} />
          <View style={[styles.bookedBar, {flexGrow: bookedDayCount}]} />
          <View style={{flexGrow: Math.max(0, remainingDayCount)}} />
        </View>
      )}
    </View>
  );
};

const createStyles = ({colors, teamColors}) =>
  StyleSheet.create({
    section: {
      gap: SPACING.md,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.sm,
    },
    track: {
      height: 8,
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    takenBar: {backgroundColor: teamColors.teal.base},
    bookedBar: {opacity: 0.45, backgroundColor: teamColors.teal.base},
  });

export default LeaveBalance;
