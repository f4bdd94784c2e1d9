import {useCallback, useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {selectReportNotes} from '../../../domain/chat/reports';
import {useOrg} from '../../../hooks/useOrg';
import {usePagedItems} from '../../../hooks/usePagedItems';
import {useRecords} from '../../../hooks/useRecords';
import {createPagedList} from '../../../stores/pagedList';

/** Like `usePagedItems`, reloaded whenever reports may have changed. */
export const usePagedList = fetchPage => {
  const revision = useStore(useOrg().reports.store, state => state.revision);
  const list = useMemo(() => createPagedList(fetchPage), [fetchPage]);

  useEffect(() => {
    list.reloadPages();
  }, [list, revision]);

  return usePagedItems(list);
};

export const useReports = ({role, status, id}) => {
  const {reports} = useOrg();
  return usePagedList(
    useCallback(
      before => reports.fetchReportPage({role, status, id}, before),
      [id, reports, role, status],
    ),
  );
};

/** Returns `{reasonNote, outcomeNote}`. Each is undefined until it has reached this phone. */
export const useReportNotes = report =>
  selectReportNotes(report, useRecords('report_note', report.id));
