import {useTranslation} from 'react-i18next';
import IconLabel from '../../../components/IconLabel';
import {countMinutes, endsOnLaterDate} from '../../../domain/calendarDates';
import {formatDuration} from '../../../i18n/workFormatters';

/** The length of the times in a form, and whether they run past midnight. */
const DurationHint = ({start, end, zone}) => {
  const {t} = useTranslation();
  const duration = formatDuration(countMinutes(start, end));
  const isOvernight = endsOnLaterDate(start, end, zone);
  return (
    <IconLabel
      icon={isOvernight ? 'weather-night' : 'timer-outline'}
      label={t(isOvernight ? 'work.endsNextDay' : 'work.totalDuration', {
        duration,
      })}
      variant="labelMedium"
      color="onSurface"
      numberOfLines={2}
    />
  );
};

export default DurationHint;
