import {useCallback, useEffect, useMemo, useState} from 'react';
import {getErrorCode} from '../domain/appError';
import {matchesQuery} from '../services/sync/recordQuery';
import {useIsOffline} from './useClient';
import {useOrg} from './useOrg';
import {useRecordSelector, useRecords} from './useRecords';

/**
 * Loads the first page of `query` (every page with `loadsAllPages`), with each record's descendants, and keeps
 * it current. `query` is `{type, id?, parentId?, authorId?, from?, to?, limit?, includeChildren?, isChildless?}`; keep `from`
 * and `to` stable, because each distinct query is fetched and remembered. `records` is oldest first.
 */
export const useRecordQuery = (queryFields, {loadsAllPages = false} = {}) => {
  const org = useOrg();
  const isOffline = useIsOffline();
  const queryJson = JSON.stringify(queryFields);
  const query = useMemo(() => JSON.parse(queryJson), [queryJson]);
  const progress = useRecordSelector(records =>
    records.getQueryProgress(query),
  );
  const candidates = useRecords(query.type, query.parentId);
  const [failure, setFailure] = useState(null);

  const loadMore = useCallback(async () => {
    setFailure(null);
    try {
      await org.records.loadNextPage(query);
    } catch (error) {
      setFailure({query, code: getErrorCode(error)});
    }
  }, [org, query]);

  // `isOffline` is a dependency so that a failed load is retried on reconnect.
  useEffect(() => {
    if (!progress || (loadsAllPages && progress.hasMore)) {
      loadMore();
    }
  }, [progress, loadsAllPages, loadMore, isOffline]);

  const records = useMemo(
    () => candidates.filter(record => matchesQuery(record, query, progress)),
    [candidates, query, progress],
  );
  const errorCode = failure?.query === query ? failure.code : null;
  const isLoaded =
    progress !== undefined && !(loadsAllPages && progress.hasMore);

  return {
    records,
    isLoaded,
    isLoading: !isLoaded && !errorCode,
    hasMore: progress?.hasMore ?? false,
    errorCode,
    loadMore,
  };
};
