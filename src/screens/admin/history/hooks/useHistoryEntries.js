import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {getTimeBounds} from '../../../../domain/calendarDates';
import {useIsOffline} from '../../../../hooks/useClient';
import {useOrg, useSnapshot} from '../../../../hooks/useOrg';
import {HISTORY_ACTIONS} from '../actions';

const listActionNames = category =>
  Object.keys(HISTORY_ACTIONS).filter(
    name => HISTORY_ACTIONS[name].category === category,
  );

/** Returns the state and functions of a history pager for the filters. */
export const useHistoryEntries = ({dateRange, userId, category}) => {
  const {admin} = useOrg();
  const isOffline = useIsOffline();
  const retentionDays = useSnapshot(snapshot => snapshot.historyRetentionDays);
  const {store, refreshEntries, loadMore} = useMemo(
    () =>
      admin.createHistoryPager({
        ...(dateRange && getTimeBounds(dateRange)),
        userId,
        actions: category && listActionNames(category).join(),
      }),
    [admin, category, dateRange, userId],
  );

  // A reconnect retries a failed load, and a change of retention adds an entry.
  useEffect(() => {
    refreshEntries();
  }, [refreshEntries, isOffline, retentionDays]);

  return {...useStore(store), refreshEntries, loadMore};
};
