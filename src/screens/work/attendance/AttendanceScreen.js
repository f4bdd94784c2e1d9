import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import ErrorNotice from '../../../components/ErrorNotice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import {SPACING} from '../../../constants/theme';
import {getLocalZone, getPeriod} from '../../../domain/calendarDates';
import {listLeaveDays} from '../../../domain/leave';
import {sumMinutes} from '../../../domain/work/attendance';
import {useMember} from '../../../hooks/useMembers';
import {useIsAdmin, useOrg} from '../../../hooks/useOrg';
import {formatDuration} from '../../../i18n/workFormatters';
import {buildAttendanceQuery} from '../../../stores/work/queries';
import AdminGuard from '../../admin/components/AdminGuard';
import QueryFallback from '../components/QueryFallback';
import StatRow from '../components/StatRow';
import StatRowSkeleton from '../components/StatRowSkeleton';
import {useToday} from '../hooks/useToday';
import {
  combineQueries,
  useAttendance,
  useMemberLeave,
  useWorkSettings,
} from '../hooks/useWorkQueries';
import EntryList from './components/EntryList';
import EntrySheet from './components/EntrySheet';
import MonthCalendar from './components/MonthCalendar';

/** One member's month. Params: `userId` (default: the viewer) and a `date` in the month. */
const AttendanceScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const org = useOrg();
  const isAdmin = useIsAdmin();
  const {nowMs, today} = useToday();
  const {userId = org.userId, date = today} = route.params ?? {};
  const member = useMember(userId);
  const [month, setMonth] = useState(() => getPeriod(date, 'month'));
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const attendance = useAttendance(month, userId);
  const leave = useMemberLeave(userId);
  const workSettings = useWorkSettings();

  const query = combineQueries(attendance, leave, workSettings);
  const isLoading = !query.isLoaded && !query.errorCode;
  const {entries} = attendance;
  const leaveDays = listLeaveDays(
    leave.requests,
    month,
    workSettings.settings.workingWeekdays,
  );
  const [hoursText, minutesText] = formatDuration(sumMinutes(entries)).split(
    /(?= )/,
  );
  const selectedEntry = entries.find(entry => entry.id === selectedEntryId);
  const canAddEntries = isAdmin && member.status === 'active';
  const selectEntry = entry => setSelectedEntryId(entry.id);
  const addEntry = entryDate =>
    navigation.navigate('AttendanceCorrection', {
      entry: {
        userId,
        date: entryDate,
        zone: entries.at(-1)?.zone ?? getLocalZone(),
      },
    });

  if (userId !== org.userId && !isAdmin) {
    return <AdminGuard />;
  }
  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <OrgAppBar
          title={t('work.attendance.title')}
          subtitle={userId !== org.userId && member.name}
        />
      }>
      {query.isLoaded && (
        <StatRow
          stats={[
            {
              value: entries.length,
              label: t('work.attendance.daysIn', {count: entries.length}),
            },
            {
              value: hoursText,
              suffix: minutesText,
              label: t('work.attendance.recorded'),
            },
            {
              value: leaveDays.length,
              label: t('work.attendance.daysOfLeave', {
                count: leaveDays.length,
              }),
            },
          ]}
        />
      )}
      {isLoading && (
        <Skeleton>
          <StatRowSkeleton statCount={3} />
        </Skeleton>
      )}
      {query.errorCode && (
        <ErrorNotice
          title={t('work.attendance.loadFailed')}
          errorCode={query.errorCode}
          onRetry={query.loadMore}
        />
      )}
      <DamagedRecordsNotice query={buildAttendanceQuery(month, userId)} />
      <MonthCalendar
        month={month}
        entries={entries}
        leaveDates={leaveDays.map(day => day.date)}
        nowMs={nowMs}
        today={today}
        onChangeMonth={setMonth}
        onSelectEntry={selectEntry}
        onAddEntry={canAddEntries ? addEntry : undefined}
      />
      {query.isLoaded && (
        <EntryList
          month={month}
          entries={entries}
          nowMs={nowMs}
          today={today}
          canAddEntries={canAddEntries}
          onSelectEntry={selectEntry}
        />
      )}
      {isLoading && <QueryFallback isInline query={query} rowCount={4} />}
      {selectedEntry && (
        <EntrySheet
          entry={selectedEntry}
          nowMs={nowMs}
          onDismiss={() => setSelectedEntryId(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({content: {paddingTop: SPACING.sm}});

export default AttendanceScreen;
