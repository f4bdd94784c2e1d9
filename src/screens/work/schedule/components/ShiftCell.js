import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {FONT_FAMILIES, RADII, SPACING} from '../../../../constants/theme';
import {getClockTime} from '../../../../domain/calendarDates';
import {formatShift} from '../../../../i18n/workFormatters';

// Shifts that start at a similar time share a colour.
const TONES_BY_START = [
  {from: '00:00', tone: 'teal'},
  {from: '05:00', tone: 'yellow'},
  {from: '09:00', tone: 'blue'},
  {from: '10:00', tone: 'purple'},
  {from: '14:00', tone: 'pink'},
  {from: '18:00', tone: 'teal'},
];

const ICON_BY_SYNC_STATE = {
  pending: 'cloud-upload-outline',
  failed: 'alert-circle-outline',
};

const selectTone = ({shift, conflict, isHighlighted}) => {
  if (conflict || shift.syncState === 'failed') {
    return 'error';
  }
  const startTime = getClockTime(shift.start);
  return isHighlighted
    ? 'inverse'
    : TONES_BY_START.findLast(({from}) => from <= startTime).tone;
};

/** Times are 24-hour in every locale, because "09:00 AM" does not fit a column. */
const ShiftCell = ({
  shift,
  memberName,
  conflict,
  isHighlighted,
  hitSlop,
  onEdit,
}) => {
  const {t} = useTranslation();
  const {container, onContainer} =
    useTheme().tones[selectTone({shift, conflict, isHighlighted})];
  const icon =
    ICON_BY_SYNC_STATE[shift.syncState] ?? (conflict && 'alert-outline');
  const label = [
    memberName,
    formatShift(shift),
    conflict && t(`work.conflicts.tags.${conflict.kind}`),
  ]
    .filter(Boolean)
    .join(', ');
  const Container = onEdit ? Touchable : View;
  const containerProps = onEdit
    ? {hitSlop, onPress: () => onEdit(shift)}
    : {accessible: true, role: 'group'};

  return (
    <Container
      {...containerProps}
      aria-label={label}
      style={[styles.cell, {backgroundColor: container}]}>
      {icon && <Icon name={icon} size={12} color={onContainer} />}
      <Text variant="labelSmall" color={onContainer} style={styles.time}>
        {getClockTime(shift.start)}
      </Text>
      <Text
        variant="labelSmall"
        color={onContainer}
        style={[styles.time, styles.endTime]}>
        {getClockTime(shift.end)}
      </Text>
    </Container>
  );
};

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  time: {lineHeight: 16, letterSpacing: 0},
  endTime: {fontFamily: FONT_FAMILIES.medium},
});

export default ShiftCell;
