import {DateTime} from 'luxon';
import {useMemo} from 'react';
import DateTimeField from './DateTimeField';

/** A `DateTimeField` whose value is yyyy-MM-dd. */
const CalendarDateField = ({value, onChange, ...props}) => {
  // Noon exists on every date; midnight does not, in zones that change their clocks then.
  const date = useMemo(
    () => DateTime.fromISO(`${value}T12:00`).toJSDate(),
    [value],
  );
  return (
    <DateTimeField
      {...props}
      mode="date"
      value={date}
      onChange={pickedDate =>
        onChange(DateTime.fromJSDate(pickedDate).toISODate())
      }
    />
  );
};

export default CalendarDateField;
