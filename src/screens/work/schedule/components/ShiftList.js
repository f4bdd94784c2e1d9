import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import IconCircle from '../../../../components/IconCircle';
import MemberAvatar from '../../../../components/MemberAvatar';
import SectionHeader from '../../../../components/SectionHeader';
import Tag from '../../../../components/Tag';
import {GUTTER, SPACING} from '../../../../constants/theme';
import {containsDate, listDates} from '../../../../domain/calendarDates';
import {useMemberNames} from '../../../../hooks/useMembers';
import {formatCalendarDate} from '../../../../i18n/workFormatters';
import DividedRow from '../../components/DividedRow';
import ScheduleFooter from './ScheduleFooter';
import ShiftRow from './ShiftRow';

/** A team's week as a list by day, scrolled to today. */
const ShiftList = ({schedule, onEditShift}) => {
  const {t} = useTranslation();
  const getMemberName = useMemberNames();
  const {team, week, today, shifts, approvedLeave} = schedule;

  const items = listDates(week).flatMap(date => {
    const rows = [
      ...shifts
        .filter(shift => shift.date === date)
        .map(shift => ({key: shift.id, kind: 'shift', shift})),
      ...approvedLeave
        .filter(
          request =>
            containsDate(request, date) &&
            team.memberIds.includes(request.userId),
        )
        .map(request => ({
          key: `${request.id}:${date}`,
          kind: 'leave',
          request,
        })),
    ];
    return [
      {key: date, kind: 'date', date, isEmpty: rows.length === 0},
      ...rows,
    ];
  });
  const todayIndex = items.findIndex(item => item.date === today);

  const renderItem = ({item}) => {
    switch (item.kind) {
      case 'date':
        return (
          <SectionHeader
            title={formatCalendarDate(item.date)}
            detail={item.isEmpty && t('work.schedule.noShifts')}
            style={styles.dateHeader}>
            {item.date === today && (
              <Tag tone="brand" label={t('common.time.today')} />
            )}
          </SectionHeader>
        );
      case 'leave':
        return (
          <DividedRow
            leading={<IconCircle icon="island" tone="neutral" size={40} />}
            title={t('work.conflicts.tags.leave')}
            subtitle={getMemberName(item.request.userId)}
          />
        );
      default:
        return (
          <ShiftRow
            shift={item.shift}
            name={getMemberName(item.shift.userId)}
            leading={<MemberAvatar userId={item.shift.userId} />}
            conflict={schedule.findConflict(item.shift)}
            onEdit={onEditShift}
          />
        );
    }
  };

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      initialScrollIndex={todayIndex > 0 ? todayIndex : undefined}
      ListFooterComponent={<ScheduleFooter schedule={schedule} />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
  dateHeader: {paddingTop: SPACING.lg, paddingBottom: SPACING.xs},
});

export default ShiftList;
