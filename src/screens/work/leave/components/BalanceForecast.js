import {useTranslation} from 'react-i18next';
import IconLabel from '../../../../components/IconLabel';
import {forecastLeaveBalances} from '../../../../domain/leave';
import {useWorkSettings} from '../../hooks/useWorkQueries';

/** The allowance that would remain if `request` were approved. `requests` are all of its member's. */
const BalanceForecast = ({request, requests}) => {
  const {t} = useTranslation();
  const {settings} = useWorkSettings();
  return forecastLeaveBalances(request, requests, settings).map(
    ({year, remainingDayCount}) => (
      <IconLabel
        key={year}
        icon={remainingDayCount < 0 ? 'alert-outline' : 'chart-donut'}
        color={remainingDayCount < 0 ? 'warning' : undefined}
        numberOfLines={3}
        label={t(
          remainingDayCount < 0
            ? 'work.balance.wouldExceed'
            : 'work.balance.wouldLeave',
          {
            count: Math.abs(remainingDayCount),
            year,
          },
        )}
      />
    ),
  );
};

export default BalanceForecast;
