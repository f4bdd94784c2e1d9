import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../../components/Icon';
import MemberAvatar from '../../../../components/MemberAvatar';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {RADII, SPACING} from '../../../../constants/theme';
import {findLeaveOnDate} from '../../../../domain/leave';
import {useMember, useMemberFirstNames} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatLongDate} from '../../../../i18n/workFormatters';
import ShiftCell from './ShiftCell';

export const MEMBER_COLUMN_WIDTH = 42;
export const CELL_INSET = 1.5;

/** Consecutive days of leave without a shift become one cell, `dayCount` columns wide. */
const mergeLeaveDays = days => {
  const cells = [];
  for (const day of days) {
    const isLeave = day.isOnLeave && day.shifts.length === 0;
    if (isLeave && cells.at(-1)?.isLeave) {
      cells.at(-1).dayCount += 1;
    } else {
      cells.push({...day, isLeave, dayCount: 1});
    }
  }
  return cells;
};

const ShiftGridRow = ({
  userId,
  dates,
  shifts,
  schedule,
  onAddShift,
  onEditShift,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isViewer = useOrg().userId === userId;
  const {name} = useMember(userId);
  const getMemberFirstName = useMemberFirstNames();
  const cells = mergeLeaveDays(
    dates.map(date => ({
      date,
      shifts: shifts.filter(shift => shift.date === date),
      isOnLeave: Boolean(findLeaveOnDate(schedule.approvedLeave, userId, date)),
    })),
  );

  const renderCell = cell => {
    const labelValues = {name, date: formatLongDate(cell.date)};
    if (cell.shifts.length > 0) {
      return cell.shifts.map(shift => (
        <ShiftCell
          key={shift.id}
          shift={shift}
          memberName={name}
          conflict={schedule.findConflict(shift)}
          isHighlighted={isViewer && shift.date === schedule.today}
          hitSlop={CELL_INSET}
          onEdit={onEditShift}
        />
      ));
    }
    if (cell.isLeave) {
      return (
        <View
          accessible
          role="group"
          aria-label={t('work.schedule.leaveLabel', {
            ...labelValues,
            count: cell.dayCount,
          })}
          style={[styles.cell, styles.leaveCell]}>
          <Icon name="island" size={16} color="onSurfaceVariant" />
          {cell.dayCount > 1 && (
            <Text variant="labelSmall" color="onSurfaceVariant">
              {t('work.conflicts.tags.leave')}
            </Text>
          )}
        </View>
      );
    }
    return onAddShift ? (
      <Touchable
        aria-label={t('work.schedule.addShiftFor', labelValues)}
        hitSlop={CELL_INSET}
        onPress={() => onAddShift({userId, date: cell.date})}
        style={[styles.cell, styles.emptyCell]}>
        <Icon name="plus" size={18} color="onSurfaceVariant" />
      </Touchable>
    ) : (
      <View style={[styles.cell, styles.emptyCell]} />
    );
  };

  return (
    <View style={styles.row}>
      <View style={styles.member}>
        <MemberAvatar userId={userId} size={32} />
        <Text variant="labelSmall" numberOfLines={1}>
          {isViewer ? t('common.you') : getMemberFirstName(userId)}
        </Text>
      </View>
      <View style={styles.cells}>
        {cells.map(cell => (
          <View
            key={cell.date}
            style={[
              styles.column,
              {width: `${(100 * cell.dayCount) / dates.length}%`},
            ]}>
            {renderCell(cell)}
          </View>
        ))}
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {minHeight: 56, flexDirection: 'row', paddingVertical: 2.5},
    member: {
      width: MEMBER_COLUMN_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingRight: 2,
    },
    cells: {flex: 1, flexDirection: 'row'},
    column: {gap: 2 * CELL_INSET, paddingHorizontal: CELL_INSET},
    cell: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderRadius: RADII.control,
    },
    leaveCell: {backgroundColor: colors.surfaceVariant},
    emptyCell: {borderWidth: 1, borderColor: colors.outlineVariant},
  });

export default ShiftGridRow;
