import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../../components/Button';
import Text from '../../../../components/Text';
import {DARK_THEME, RADII, SPACING} from '../../../../constants/theme';
import {areShiftsOverlapping} from '../../../../domain/work/shifts';
import {
  formatTimeRange,
  formatUpcomingDate,
} from '../../../../i18n/workFormatters';
import {useNameList} from '../../hooks/useNameList';

// The card is dark in both themes.
const {colors} = DARK_THEME;

const NextShiftCard = ({shift, schedule: {shifts, today}, onEdit}) => {
  const {t} = useTranslation();
  const colleagueShifts = shifts.filter(
    other =>
      other.userId !== shift.userId && areShiftsOverlapping(other, shift),
  );
  const names = useNameList(colleagueShifts);

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <Text variant="labelMedium" color={colors.primary}>
          {t('work.schedule.yourShift', {
            date: formatUpcomingDate(shift.date, today),
          })}
        </Text>
        <Text variant="headlineSmall" color={colors.onSurface}>
          {formatTimeRange(shift)}
        </Text>
        <Text
          variant="bodySmall"
          color={colors.onSurfaceVariant}
          numberOfLines={2}>
          {colleagueShifts.length > 0
            ? t('work.schedule.with', {names})
            : t('work.schedule.alone')}
        </Text>
      </View>
      {onEdit && (
        <Button
          isCompact
          variant="navy"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => onEdit(shift)}
          style={styles.editButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  summary: {flex: 1},
  editButton: {backgroundColor: colors.outlineVariant},
});

export default NextShiftCard;
