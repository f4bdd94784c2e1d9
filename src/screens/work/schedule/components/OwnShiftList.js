import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Icon from '../../../../components/Icon';
import {GUTTER} from '../../../../constants/theme';
import {listDates} from '../../../../domain/calendarDates';
import {findLeaveOnDate} from '../../../../domain/leave';
import {useTeams} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import DateBadge from '../../components/DateBadge';
import DividedRow from '../../components/DividedRow';
import ScheduleFooter from './ScheduleFooter';
import ShiftRow from './ShiftRow';

/** The viewer's week across all of their teams. */
const OwnShiftList = ({schedule, onEditShift}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const teams = useTeams();
  const {week, today, shifts, approvedLeave} = schedule;

  const renderDay = date => {
    const badge = <DateBadge date={date} isHighlighted={date === today} />;
    const dayShifts = shifts.filter(shift => shift.date === date);
    if (dayShifts.length === 0) {
      const leave = findLeaveOnDate(approvedLeave, userId, date);
      return (
        <DividedRow
          key={date}
          leading={badge}
          subtitle={t(
            leave ? 'work.conflicts.tags.leave' : 'work.schedule.noShifts',
          )}
          trailing={leave && <Icon name="island" color="onSurfaceVariant" />}
        />
      );
    }
    return dayShifts.map(shift => (
      <ShiftRow
        key={shift.id}
        shift={shift}
        name={teams.find(team => team.id === shift.teamId)?.name ?? ''}
        leading={badge}
        conflict={schedule.findConflict(shift)}
        onEdit={onEditShift}
      />
    ));
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {listDates(week).flatMap(renderDay)}
      <ScheduleFooter schedule={schedule} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({content: {paddingHorizontal: GUTTER}});

export default OwnShiftList;
