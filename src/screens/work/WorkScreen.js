import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet} from 'react-native';
import ErrorNotice from '../../components/ErrorNotice';
import FailedWriteNotice from '../../components/FailedWriteNotice';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import Text from '../../components/Text';
import {SPACING} from '../../constants/theme';
import {getPeriod} from '../../domain/calendarDates';
import {findLeaveOnDate} from '../../domain/leave';
import {findFailedRecord} from '../../domain/syncState';
import {findCurrentEntry, getEntryState} from '../../domain/work/attendance';
import {findNextShift} from '../../domain/work/shifts';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useOrg} from '../../hooks/useOrg';
import {formatLongDate} from '../../i18n/workFormatters';
import {getNearbyWeeks} from '../../stores/work/queries';
import CheckInCard from './components/CheckInCard';
import MissingCheckOutNotice from './components/MissingCheckOutNotice';
import WeekSummary from './components/WeekSummary';
import WorkLinks from './components/WorkLinks';
import {useToday} from './hooks/useToday';
import {
  combineQueries,
  useAttendance,
  useMemberLeave,
  useShifts,
} from './hooks/useWorkQueries';

const WorkScreen = () => {
  const {t} = useTranslation();
  const {userId, synchronize} = useOrg();
  const {nowMs, today} = useToday();
  const week = getPeriod(today, 'week');
  const nearbyWeeks = getNearbyWeeks(today);
  const attendance = useAttendance(nearbyWeeks, userId);
  const schedule = useShifts(nearbyWeeks, {userId});
  const leave = useMemberLeave(userId);
  const query = combineQueries(attendance, schedule, leave);
  const [refreshWork, isRefreshing] = useAsyncAction(() =>
    Promise.all([synchronize(), query.loadMore()]),
  );

  const {entries} = attendance;
  const nextShift = findNextShift(schedule.shifts, nowMs);
  const todaysShift = nextShift?.date <= today ? nextShift : undefined;
  const incompleteEntry = entries.findLast(
    entry => getEntryState(entry, nowMs) === 'missingCheckOut',
  );
  const failedRecord = findFailedRecord(
    entries.map(entry => entry.unsyncedRecord),
  );

  return (
    <Screen
      isScrollable
      edges={['top']}
      contentStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refreshWork} />
      }
      header={
        <TabHeader title={t('common.tabs.Work')}>
          <Text variant="labelMedium" color="onSurfaceVariant">
            {formatLongDate(today)}
          </Text>
        </TabHeader>
      }>
      <CheckInCard
        entry={findCurrentEntry(entries, {nowMs, today})}
        today={today}
        shift={todaysShift}
        isOnLeave={Boolean(findLeaveOnDate(leave.requests, userId, today))}
        isLoading={attendance.isLoading}
      />
      {failedRecord && <FailedWriteNotice record={failedRecord} />}
      {incompleteEntry && <MissingCheckOutNotice entry={incompleteEntry} />}
      <WeekSummary attendance={attendance} week={week} today={today} />
      {query.errorCode && (
        <ErrorNotice
          title={t('work.overview.loadFailed')}
          errorCode={query.errorCode}
          onRetry={query.loadMore}
        />
      )}
      <WorkLinks
        todaysShift={todaysShift}
        schedule={schedule}
        leave={leave}
        today={today}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.xl, paddingTop: SPACING.sm},
});

export default WorkScreen;
