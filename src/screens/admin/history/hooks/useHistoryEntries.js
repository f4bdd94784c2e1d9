import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {getTimeBounds} from '../../../../domain/calendarDates';
import {useIsOffline} from '../../../../hooks/useClient';
import {useOrg, useSnapshot} from '../../../../hooks/useOrg';
import {usePagedItems} from '../../../../hooks/usePagedItems';
import {HISTORY_ACTIONS} from '../actions';

const listActionNames = category =>
  Object.keys(HISTORY_ACTIONS).filter(
    name => HISTORY_ACTIONS[name].category === category,
  );

/** Returns the result of `usePagedItems` for the entries that match the filters, with `reloadPages`. */
export const useHistoryEntries = ({dateRange, userId, category}) => {
  const {admin} = useOrg();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const retentionDays = useSnapshot(snapshot => snapshot.historyRetentionDays);
  const list = useMemo(
    () =>
      admin.createHistoryList({
        ...(dateRange && getTimeBounds(dateRange)),
        userId,
        actions: category && listActionNames(category).join(),
      }),
    [admin, category, dateRange, userId],
  );

  // An entry's own screen or a change of retention can add an entry, and a reconnect retries a failed load.
  useEffect(() => {
    if (isFocused) {
      list.reloadPages();
    }
  }, [list, isFocused, isOffline, retentionDays]);

  return {...usePagedItems(list), reloadPages: list.reloadPages};
};
