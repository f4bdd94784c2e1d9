import {useTranslation} from 'react-i18next';
import {forecastLeaveBalances} from '../../../../domain/leave';
import {joinLines} from '../../../../i18n/formatters';
import {useWorkSettings} from '../../hooks/useWorkQueries';

/**
 * The allowance that would remain if `request` were approved, as `{text, isExceeded}`. `text` is empty when no
 * allowance applies. `requests` are all of its member's.
 */
export const useBalanceForecast = (request, requests) => {
  const {t} = useTranslation();
  const balances = forecastLeaveBalances(
    request,
    requests,
    useWorkSettings().settings,
  );
  const formatBalance = ({year, remainingDayCount}) =>
    t(
      remainingDayCount < 0
        ? 'work.balance.wouldExceed'
        : 'work.balance.wouldLeave',
      {count: Math.abs(remainingDayCount), year},
    );

  return {
    text: joinLines(...balances.map(formatBalance)),
    isExceeded: balances.some(balance => balance.remainingDayCount < 0),
  };
};
