import {useTranslation} from 'react-i18next';
import CalendarDateField from '../../../../components/CalendarDateField';
import {
  addToDate,
  getWeekday,
  resolveTimeRange,
} from '../../../../domain/calendarDates';
import ClockTimeField from '../../components/ClockTimeField';
import DurationHint from '../../components/DurationHint';
import FieldRow from '../../components/FieldRow';
import WeekdayPicker from '../../components/WeekdayPicker';

const ShiftFields = ({values, onChange}) => {
  const {t} = useTranslation();
  const dateWeekday = getWeekday(values.date);

  // The date's own weekday is listed first, so deselecting it moves the date to another selected day.
  const changeWeekdays = ([weekday = dateWeekday, ...extraWeekdays]) =>
    onChange({
      date: addToDate(values.date, {days: weekday - dateWeekday}),
      extraWeekdays,
    });

  return (
    <>
      <CalendarDateField
        label={t('work.shiftForm.date')}
        value={values.date}
        onChange={date => onChange({date})}
      />
      <WeekdayPicker
        label={t('work.shiftForm.days')}
        weekdays={[...new Set([dateWeekday, ...values.extraWeekdays])]}
        onChange={changeWeekdays}
      />
      <FieldRow>
        <ClockTimeField
          label={t('work.shiftForm.start')}
          value={values.startTime}
          onChange={startTime => onChange({startTime})}
        />
        <ClockTimeField
          label={t('work.shiftForm.end')}
          value={values.endTime}
          onChange={endTime => onChange({endTime})}
        />
      </FieldRow>
      <DurationHint {...resolveTimeRange(values)} />
    </>
  );
};

export default ShiftFields;
