import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DateTimeField from '../../../components/DateTimeField';
import {SPACING} from '../../../constants/theme';
import {
  setPeriodEndDate,
  setPeriodEndTime,
  setPeriodStart,
} from '../../../domain/events/schedule';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

/** `period` and the argument of `onChange` are `{startsAt, endsAt}`. */
const PeriodFields = ({period, error, onChange}) => {
  const {t} = useTranslation();
  const styles = useIsLargeText() ? stackedStyles : inlineStyles;
  const start = new Date(period.startsAt);
  const end = new Date(period.endsAt);
  const changeStart = date => onChange(setPeriodStart(period, date));

  return (
    <>
      <View style={styles.row}>
        <DateTimeField
          mode="date"
          label={t('events.form.startDate')}
          value={start}
          onChange={changeStart}
          style={styles.date}
        />
        <DateTimeField
          mode="time"
          label={t('events.form.startTime')}
          value={start}
          onChange={changeStart}
          style={styles.time}
        />
      </View>
      <View style={styles.row}>
        <DateTimeField
          mode="date"
          label={t('events.form.endDate')}
          value={end}
          error={error}
          onChange={date => onChange(setPeriodEndDate(period, date))}
          style={styles.date}
        />
        <DateTimeField
          mode="time"
          label={t('events.form.endTime')}
          value={end}
          onChange={date => onChange(setPeriodEndTime(period, date))}
          style={styles.time}
        />
      </View>
    </>
  );
};

const stackedStyles = StyleSheet.create({row: {gap: SPACING.lg}});

const inlineStyles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  date: {flex: 5},
  time: {flex: 3},
});

export default PeriodFields;
