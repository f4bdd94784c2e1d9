import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ChipSelector from '../../../components/ChipSelector';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import {GUTTER, SPACING} from '../../../constants/theme';
import {containsDate, getPeriod} from '../../../domain/calendarDates';
import {findNextShift} from '../../../domain/work/shifts';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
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
import ShiftGridSkeleton from './components/ShiftGridSkeleton';
import ShiftList from './components/ShiftList';
import {useWeekSchedule} from './hooks/useWeekSchedule';

const OWN_SHIFTS = 'own';

/** Params: a `date` in the week, and `teamId` or `showsOwnShifts`. */
const ScheduleScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const isAdmin = useIsAdmin();
  const teams = useTeams();
  const isNarrowScreen = useIsNarrowScreen();
  const {nowMs, today} = useToday();
  const {date = today, teamId, showsOwnShifts} = route.params ?? {};
  // The route's team comes first, so that its chip is in view. The viewer's own follow, largest first.
  const sortedTeams = sortBy(teams, [
    ({id}) => id !== teamId,
    ({memberIds}) => (memberIds.includes(userId) ? -memberIds.length : 0),
  ]);
  const [week, setWeek] = useState(() => getPeriod(date, 'week'));
  const [selection, setSelection] = useState(
    showsOwnShifts ? OWN_SHIFTS : teamId,
  );
  const team = selection
    ? teams.find(({id}) => id === selection)
    : sortedTeams[0];
  const schedule = useWeekSchedule({week, team, today});

  const isGrid = team && !isNarrowScreen;
  const canAddShifts = isAdmin && teams.length > 0;
  const nextShift = findNextShift(
    schedule.shifts.filter(shift => shift.userId === userId),
    nowMs,
  );
  const addShift = fields =>
    navigation.navigate('ShiftEditor', {
      teamId: (team ?? sortedTeams[0]).id,
      userId:
        !team && sortedTeams[0].memberIds.includes(userId) ? userId : undefined,
      date: containsDate(week, today) ? today : week.startDate,
      ...fields,
    });
  const editShift = isAdmin
    ? shift => navigation.navigate('ShiftEditor', {shift})
    : undefined;

  const renderSchedule = () => {
    if (!schedule.isLoaded) {
      return isGrid ? (
        <QueryFallback query={schedule} rowCount={0}>
          <ShiftGridSkeleton />
        </QueryFallback>
      ) : (
        <QueryFallback query={schedule} />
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
        schedule.isLoaded &&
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
});

export default ScheduleScreen;
