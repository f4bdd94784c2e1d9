import {useCallback, useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {selectReportNotes} from '../../../domain/chat/reports';
import {useOrg} from '../../../hooks/useOrg';
import {useRecords} from '../../../hooks/useRecords';
import {createPagedList} from '../../../stores/pagedList';

/** Returns `items` with the paging fields of `useRecordQuery`. The list is reloaded whenever reports may have changed. */
export const usePagedList = fetchPage => {
  const revision = useStore(useOrg().reports.store, state => state.revision);
  const list = useMemo(() => createPagedList(fetchPage), [fetchPage]);
  const {pages, errorCode} = useStore(list.store);
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);

  useEffect(() => {
    list.reloadPages();
  }, [list, revision]);

  return {
    items,
    errorCode,
    isLoaded: pages.length > 0,
    isLoading: pages.length === 0 && !errorCode,
    hasMore: pages.at(-1)?.hasMore ?? false,
    loadMore: list.loadMore,
  };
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
