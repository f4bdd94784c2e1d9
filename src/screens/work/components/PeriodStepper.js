import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import {
  addToDate,
  containsDate,
  getPeriod,
} from '../../../domain/calendarDates';
import {formatMonth, formatPeriod} from '../../../i18n/workFormatters';

/** `unit` is `week` or `month`. `onChange` receives the new period. */
const PeriodStepper = ({period, unit, today, onChange, style}) => {
  const {t} = useTranslation();
  const movePeriod = offset =>
    onChange(getPeriod(addToDate(period.startDate, {[unit]: offset}), unit));

  return (
    <View style={[styles.row, style]}>
      <Text
        role="heading"
        aria-live="polite"
        variant="titleMedium"
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {unit === 'month'
          ? formatMonth(period.startDate)
          : formatPeriod(period)}
      </Text>
      {!containsDate(period, today) && (
        <Button
          isCompact
          variant="text"
          label={t('common.time.today')}
          onPress={() => onChange(getPeriod(today, unit))}
          style={styles.todayButton}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t(`work.previous.${unit}`)}
        onPress={() => movePeriod(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t(`work.next.${unit}`)}
        onPress={() => movePeriod(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  todayButton: {paddingHorizontal: 4},
});

export default PeriodStepper;
