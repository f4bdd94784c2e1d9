import {DateTime} from 'luxon';
import {rankTeams} from '../scoring';

const SEASON_MONTH_COUNT = 12;
const POINTS_BY_PODIUM_RANK = [3, 2, 1];

export const PODIUM_RANK_COUNT = POINTS_BY_PODIUM_RANK.length;

/** The season is the current month and the eleven before it, in UTC so that every member sees the same table. */
export const getSeasonStart = nowMs =>
  DateTime.fromMillis(nowMs, {zone: 'utc'})
    .startOf('month')
    .minus({months: SEASON_MONTH_COUNT - 1})
    .toISO();

/**
 * Returns ranked `{id, score, medalCounts}` rows for those of `userIds` who reached a podium.
 * `results` is `game_result` data. A team that scored nothing earns no medal.
 */
export const buildSeasonTable = (results, userIds) => {
  const rowsByUserId = new Map(
    userIds.map(id => [id, {id, score: 0, medalCounts: [0, 0, 0]}]),
  );
  const podiumTeams = results
    .flatMap(result => rankTeams(result.teams))
    .filter(team => team.rank <= PODIUM_RANK_COUNT && team.score > 0);
  for (const {rank, memberIds} of podiumTeams) {
    for (const row of memberIds.flatMap(id => rowsByUserId.get(id) ?? [])) {
      row.score += POINTS_BY_PODIUM_RANK[rank - 1];
      row.medalCounts[rank - 1] += 1;
    }
  }
  return rankTeams([...rowsByUserId.values()].filter(row => row.score > 0));
};
