import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import {SkeletonBlock} from '../../../components/Skeleton';
import Text from '../../../components/Text';
import {GUTTER, MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {addToDate, padPeriod} from '../../../domain/calendarDates';
import {createSearchMatcher} from '../../../domain/search';
import {PRESENCE_STATUSES, listPresence} from '../../../domain/work/presence';
import {useMembers} from '../../../hooks/useMembers';
import {formatLongDate} from '../../../i18n/workFormatters';
import {buildAttendanceQuery} from '../../../stores/work/queries';
import QueryFallback from '../components/QueryFallback';
import StatRow from '../components/StatRow';
import StatRowSkeleton from '../components/StatRowSkeleton';
import {useToday} from '../hooks/useToday';
import {
  combineQueries,
  useAttendance,
  usePeriodLeave,
  useShifts,
} from '../hooks/useWorkQueries';
import ExportButton from './components/ExportButton';
import PresenceRow from './components/PresenceRow';

const REFRESH_INTERVAL_MS = 60_000;

const renderPresence = ({item}) => <PresenceRow presence={item} />;

const TeamAttendanceScreen = () => {
  const {t} = useTranslation();
  const {nowMs, today} = useToday(REFRESH_INTERVAL_MS);
  const members = useMembers();
  const [searchText, setSearchText] = useState('');
  const period = {startDate: today, endDate: today};
  const attendance = useAttendance(padPeriod(period));
  const leave = usePeriodLeave(period);
  const {shifts} = useShifts({
    ...period,
    startDate: addToDate(today, {days: -1}),
  });
  const query = combineQueries(attendance, leave);
  const presences = useMemo(
    () =>
      listPresence({
        members,
        entries: attendance.entries,
        leaveRequests: leave.requests,
        shifts,
        nowMs,
        today,
      }),
    [members, attendance.entries, leave.requests, shifts, nowMs, today],
  );
  const matchesSearch = createSearchMatcher(searchText);

  const header = (
    <View style={styles.header}>
      <StatRow
        stats={PRESENCE_STATUSES.map(status => ({
          value: presences.filter(presence => presence.status === status)
            .length,
          label: t(`work.teamAttendance.counts.${status}`),
        }))}
      />
      <DamagedRecordsNotice query={buildAttendanceQuery(period)} />
      <SearchField
        placeholder={t('work.searchPeople')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </View>
  );

  return (
    <Screen
      header={
        <OrgAppBar
          title={t('work.teamAttendance.title')}
          subtitle={formatLongDate(today)}>
          <ExportButton today={today} />
        </OrgAppBar>
      }>
      {query.isLoaded ? (
        <FlashList
          data={presences.filter(({member}) =>
            matchesSearch([member.name, ...member.teamNames].join(' ')),
          )}
          keyExtractor={({member}) => member.userId}
          renderItem={renderPresence}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <Text isCentered color="onSurfaceVariant" style={styles.emptyText}>
              {t('work.noPeopleFound')}
            </Text>
          }
          contentContainerStyle={styles.content}
        />
      ) : (
        <QueryFallback query={query}>
          <StatRowSkeleton statCount={PRESENCE_STATUSES.length} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} />
        </QueryFallback>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: SPACING.lg},
  header: {gap: SPACING.lg, paddingVertical: SPACING.sm},
  emptyText: {padding: SPACING.xl},
});

export default TeamAttendanceScreen;
