import {Info} from 'luxon';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {
  GUTTER,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../../../constants/theme';
import {getWeekday, listDates} from '../../../../domain/calendarDates';
import {getEntryState} from '../../../../domain/work/attendance';
import {useIsNarrowScreen} from '../../../../hooks/useIsNarrowScreen';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatLongDate} from '../../../../i18n/workFormatters';
import PeriodStepper from '../../components/PeriodStepper';
import DayMarker from './DayMarker';

const COLUMN_PERCENT = 14.28;
const LEGEND_KINDS = ['present', 'leave', 'missingCheckOut', 'today'];

const MonthCalendar = ({
  month,
  entries,
  leaveDates,
  nowMs,
  today,
  onChangeMonth,
  onSelectEntry,
  onAddEntry,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();
  const leadingWidth = `${(getWeekday(month.startDate) - 1) * COLUMN_PERCENT}%`;

  const renderDay = (date, index) => {
    const entry = entries.find(candidate => candidate.date === date);
    const isMissingCheckOut =
      entry && getEntryState(entry, nowMs) === 'missingCheckOut';
    const kinds = [
      date === today && 'today',
      entry && (isMissingCheckOut ? 'missingCheckOut' : 'present'),
      leaveDates.includes(date) && 'leave',
    ].filter(Boolean);
    const labels = kinds.map(kind => t(`work.attendance.legend.${kind}`));
    return (
      <Touchable
        key={date}
        aria-label={[formatLongDate(date), ...labels].join(', ')}
        disabled={!entry && !(onAddEntry && date <= today)}
        onPress={() => (entry ? onSelectEntry(entry) : onAddEntry(date))}
        style={[styles.column, styles.day]}>
        <DayMarker kind={kinds[0]} size={36} label={index + 1} />
      </Touchable>
    );
  };

  return (
    <View style={[styles.card, isNarrowScreen && styles.fullWidthCard]}>
      <PeriodStepper
        unit="month"
        period={month}
        today={today}
        onChange={onChangeMonth}
        style={styles.stepper}
      />
      <View aria-hidden style={styles.grid}>
        {Info.weekdays('narrow').map((initial, index) => (
          <Text
            key={index}
            isCentered
            variant="labelSmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
            style={styles.column}>
            {initial}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{width: leadingWidth}} />
        {listDates(month).map(renderDay)}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND_KINDS.map(kind => (
          <View key={kind} style={styles.legendItem}>
            <DayMarker kind={kind} size={12} />
            <Text
              variant="labelSmall"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.4}>
              {t(`work.attendance.legend.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
      {onAddEntry && (
        <Text
          isCentered
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.hint}>
          {t('work.attendance.addHint')}
        </Text>
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.hero,
      backgroundColor: colors.surface,
    },
    // Seven touch targets need the screen's whole width.
    fullWidthCard: {
      marginHorizontal: -GUTTER,
      paddingHorizontal: SPACING.xs,
      borderLeftWidth: 0,
      borderRightWidth: 0,
      borderRadius: 0,
    },
    stepper: {paddingLeft: SPACING.lg},
    grid: {flexDirection: 'row', flexWrap: 'wrap'},
    column: {width: `${COLUMN_PERCENT}%`},
    day: {
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: SPACING.md,
      rowGap: SPACING.xs,
    },
    hint: {marginTop: SPACING.xs},
    legendItem: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  });

export default MonthCalendar;
