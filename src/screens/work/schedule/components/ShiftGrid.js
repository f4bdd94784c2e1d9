import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {GUTTER, SPACING} from '../../../../constants/theme';
import {listDates} from '../../../../domain/calendarDates';
import {groupByUserId} from '../../../../domain/work/collections';
import {useMembers} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import DateBadge from '../../components/DateBadge';
import ScheduleFooter from './ScheduleFooter';
import ShiftGridRow, {CELL_INSET, MEMBER_COLUMN_WIDTH} from './ShiftGridRow';

/** One row per member and one column per day. */
const ShiftGrid = ({schedule, onAddShift, onEditShift}) => {
  const {team, week, today, shifts} = schedule;
  const viewerId = useOrg().userId;
  const dates = listDates(week);
  const shiftsByUserId = groupByUserId(shifts);
  const teamMemberIds = useMembers()
    .filter(member => member.teamIds.includes(team.id))
    .map(member => member.userId);
  // The viewer is first. People who have left the team keep a row for the shifts that they had.
  const userIds = new Set([
    ...teamMemberIds.filter(userId => userId === viewerId),
    ...teamMemberIds,
    ...shiftsByUserId.keys(),
  ]);

  const renderRow = ({item: userId}) => (
    <ShiftGridRow
      userId={userId}
      dates={dates}
      shifts={shiftsByUserId.get(userId) ?? []}
      schedule={schedule}
      onAddShift={teamMemberIds.includes(userId) ? onAddShift : undefined}
      onEditShift={onEditShift}
    />
  );

  return (
    <>
      <View aria-hidden style={styles.dates}>
        {dates.map(date => (
          <DateBadge
            key={date}
            date={date}
            isHighlighted={date === today}
            style={styles.date}
          />
        ))}
      </View>
      <FlashList
        data={[...userIds]}
        keyExtractor={userId => userId}
        renderItem={renderRow}
        maintainVisibleContentPosition={{disabled: true}}
        ListFooterComponent={<ScheduleFooter schedule={schedule} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    paddingLeft: SPACING.md + MEMBER_COLUMN_WIDTH,
    paddingRight: GUTTER - CELL_INSET,
    paddingBottom: SPACING.xs,
  },
  date: {flex: 1, minWidth: 0, marginHorizontal: CELL_INSET},
  footer: {paddingLeft: GUTTER - SPACING.md, paddingRight: CELL_INSET},
  content: {paddingLeft: SPACING.md, paddingRight: GUTTER - CELL_INSET},
});

export default ShiftGrid;
