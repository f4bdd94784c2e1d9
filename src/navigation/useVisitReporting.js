import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useOrg} from '../hooks/useOrg';
import {runInBackground} from '../services/concurrency';

const REPORT_INTERVAL_MS = 5 * 60_000;

/** Resets the Org Picker's count of new records while the organisation is on screen. */
export const useVisitReporting = () => {
  const org = useOrg();
  const isForeground = useStore(
    org.client.connection.store,
    state => state.isForeground,
  );

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const {api, session} = org.client;
    const reportVisit = () => {
      if (session.store.getState().token && org.isAvailable()) {
        runInBackground(api.saveVisit(org.orgId));
      }
    };
    reportVisit();
    const timer = setInterval(reportVisit, REPORT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      reportVisit();
    };
  }, [org, isForeground]);
};
