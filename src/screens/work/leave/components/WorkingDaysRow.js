import {useTranslation} from 'react-i18next';
import ListRow from '../../../../components/ListRow';
import {listWorkingDates} from '../../../../domain/leave';
import {useWorkSettings} from '../../hooks/useWorkQueries';
import {useBalanceForecast} from '../hooks/useBalanceForecast';

/** The working days in `request`, and their effect on the allowance. `requests` are all of its member's. */
const WorkingDaysRow = ({request, requests}) => {
  const {t} = useTranslation();
  const {workingWeekdays} = useWorkSettings().settings;
  const {text, isExceeded} = useBalanceForecast(request, requests);
  return (
    <ListRow
      icon={isExceeded ? 'alert-outline' : 'calendar-check-outline'}
      tone={isExceeded ? 'warning' : 'teal'}
      title={t('work.leaveForm.workingDayCount', {
        count: listWorkingDates(request, workingWeekdays).length,
      })}
      subtitle={text}
    />
  );
};

export default WorkingDaysRow;
