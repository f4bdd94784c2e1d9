import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import ChipSelector from '../../../components/ChipSelector';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import {GUTTER, SPACING} from '../../../constants/theme';
import {containsDate, getPeriod} from '../../../domain/calendarDates';
import {findNextShift} from '../../../domain/work/shifts';
import {useTeams} from '../../../hooks/useMembers';
import {useIsAdmin, useOrg} from '../../../hooks/useOrg';
import {buildShiftQuery} from '../../../stores/work/queries';
import AppBarAction from '../components/AppBarAction';
import PeriodStepper from '../components/PeriodStepper';
import QueryFallback from '../components/QueryFallback';
import {useToday} from '../hooks/useToday';
import EmptySchedule from './components/EmptySchedule';
import FailedShiftsNotice from './components/FailedShiftsNotice';
import NextShiftCard from './components/NextShiftCard';
import OwnShiftList from './components/OwnShiftList';
import ShiftGrid from './components/ShiftGrid';
import ShiftList from './components/ShiftList';
import {useWeekSchedule} from './hooks/useWeekSchedule';

const OWN_SHIFTS = 'own';
// The grid's narrowest width at the default text size.
const MIN_GRID_WIDTH = 370;

/** Params: a `date` in the week, and `teamId` or `showsOwnShifts`. */
const ScheduleScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const isAdmin = useIsAdmin();
  const teams = useTeams();
  const {width, fontScale} = useWindowDimensions();
  const {nowMs, today} = useToday();
  const {date = today, teamId, showsOwnShifts} = route.params ?? {};
  // The viewer's own teams come first, the largest of them leading.
  const getTeamRank = ({memberIds}) =>
    memberIds.includes(userId) ? memberIds.length : 0;
  const sortedTeams = [...teams].sort(
    (first, second) => getTeamRank(second) - getTeamRank(first),
  );
  const [week, setWeek] = useState(() => getPeriod(date, 'week'));
  const [selection, setSelection] = useState(
    showsOwnShifts ? OWN_SHIFTS : teamId,
  );
  const team = selection
    ? teams.find(({id}) => id === selection)
    : sortedTeams[0];
  const schedule = useWeekSchedule({week, team, today});

  const isGrid = team && width / Math.max(1, fontScale) >= MIN_GRID_WIDTH;
  const canAddShifts = isAdmin && teams.length > 0;
  const nextShift = findNextShift(
    schedule.shifts.filter(shift => shift.userId === userId),
    nowMs,
  );
  const addShift = fields =>
    navigation.navigate('ShiftEditor', {
      teamId: (team ?? sortedTeams[0]).id,
      date: containsDate(week, today) ? today : week.startDate,
      ...fields,
    });
  const editShift = isAdmin
    ? shift => navigation.navigate('ShiftEditor', {shift})
    : undefined;

  const renderSchedule = () => {
    if (!schedule.isLoaded) {
      return (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryFallback query={schedule} />
        </ScrollView>
      );
    }
    if (schedule.shifts.length === 0) {
      return <EmptySchedule schedule={schedule} hasTeams={teams.length > 0} />;
    }
    const TeamLayout = isGrid ? ShiftGrid : ShiftList;
    const ScheduleLayout = team ? TeamLayout : OwnShiftList;
    return (
      <ScheduleLayout
        key={`${team?.id}:${week.startDate}`}
        schedule={schedule}
        onAddShift={canAddShifts ? addShift : undefined}
        onEditShift={editShift}
      />
    );
  };

  return (
    <Screen
      header={
        <OrgAppBar title={t('work.schedule.title')}>
          {canAddShifts && (
            <AppBarAction
              icon="plus"
              label={t('work.schedule.addShift')}
              onPress={addShift}
            />
          )}
        </OrgAppBar>
      }
      footer={
        isGrid &&
        nextShift && (
          <NextShiftCard
            shift={nextShift}
            schedule={schedule}
            onEdit={editShift}
          />
        )
      }>
      {teams.length > 0 && (
        <>
          <ChipSelector
            label={t('work.schedule.team')}
            options={[
              {value: OWN_SHIFTS, label: t('work.schedule.myShifts')},
              ...sortedTeams.map(({id, name}) => ({value: id, label: name})),
            ]}
            value={team?.id ?? OWN_SHIFTS}
            onChange={setSelection}
            style={styles.teams}
          />
          <PeriodStepper
            unit="week"
            period={week}
            today={today}
            onChange={setWeek}
            style={styles.stepper}
          />
        </>
      )}
      <DamagedRecordsNotice
        isInset
        query={buildShiftQuery(week, schedule.shiftFilter)}
      />
      <FailedShiftsNotice shifts={schedule.shifts} />
      {renderSchedule()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  teams: {marginVertical: SPACING.xs},
  stepper: {paddingLeft: GUTTER, paddingRight: 6},
  fallback: {flexGrow: 1, paddingHorizontal: GUTTER},
});

export default ScheduleScreen;
