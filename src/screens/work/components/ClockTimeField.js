import {DateTime} from 'luxon';
import {useMemo} from 'react';
import DateTimeField from '../../../components/DateTimeField';
import {getClockTime} from '../../../domain/calendarDates';

// No zone changed its clocks on this date, so every time of day exists on it.
const REFERENCE_DATE = '2025-01-15';

/** A `DateTimeField` whose value is HH:mm. */
const ClockTimeField = ({value, onChange, ...props}) => {
  const date = useMemo(
    () => DateTime.fromISO(`${REFERENCE_DATE}T${value}`).toJSDate(),
    [value],
  );
  return (
    <DateTimeField
      {...props}
      mode="time"
      value={date}
      onChange={pickedDate => onChange(getClockTime(pickedDate.getTime()))}
    />
  );
};

export default ClockTimeField;
