import {useMemo} from 'react';
import {buildSeasonTable, getSeasonStart} from '../../../domain/games/season';
import {useMembers} from '../../../hooks/useMembers';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {useServerTime} from '../../../hooks/useServerTime';

/** Returns the ranked `rows` and the `query` of the season's results. */
export const useSeasonTable = () => {
  const members = useMembers();
  const query = useRecordQuery(
    {
      type: 'game_result',
      from: getSeasonStart(useServerTime()),
      limit: 100,
      includeChildren: false,
    },
    {loadsAllPages: true},
  );
  const rows = useMemo(
    () =>
      buildSeasonTable(
        query.records.map(record => record.data),
        members.map(member => member.userId),
      ),
    [query.records, members],
  );
  return {rows, query};
};
