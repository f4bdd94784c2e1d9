import {useTranslation} from 'react-i18next';
import {listWorkingDates} from '../../../../domain/leave';
import {useWorkSettings} from '../../hooks/useWorkQueries';

/** The working days in `period`, as in "5 days". */
export const useDayCountLabel = period => {
  const {t} = useTranslation();
  const {workingWeekdays} = useWorkSettings().settings;
  return t('work.leave.dayCount', {
    count: listWorkingDates(period, workingWeekdays).length,
  });
};
