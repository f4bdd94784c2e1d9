import i18next from 'i18next';
import {rankTeams} from '../domain/scoring';
import {PODIUM_RANK_COUNT} from '../domain/games/season';
import {joinDetails} from './formatters';

export const MEDALS = ['🥇', '🥈', '🥉'];

export const getTeamName = team =>
  team.name ?? i18next.t(`games.mascots.${team.id}`);

export const formatScore = score => i18next.t('games.score', {score});

export const listTeamsOfRank = (rankedTeams, rank) =>
  rankedTeams.filter(team => team.rank === rank);

/** `tense` is `present` or `past`. */
export const formatWinners = (teams, tense) => {
  const winners = listTeamsOfRank(rankTeams(teams), 1);
  return i18next.t(`games.winners.${tense}`, {
    count: winners.length,
    team: getTeamName(winners[0]),
  });
};

export const formatMargin = teams => {
  const rankedTeams = rankTeams(teams);
  const [first, second] = rankedTeams;
  if (second.rank === 1) {
    return i18next.t('games.podium.sharedWin', {
      count: listTeamsOfRank(rankedTeams, 1).length,
    });
  }
  return listTeamsOfRank(rankedTeams, 2).length > 1
    ? i18next.t('games.podium.sharedSecond')
    : i18next.t('games.podium.margin', {count: first.score - second.score});
};

export const formatResultPost = ({title, teams}) =>
  [
    `🏆 ${title}: ${formatWinners(teams, 'present')}`,
    ...rankTeams(teams)
      .filter(team => team.rank <= PODIUM_RANK_COUNT)
      .map(team =>
        joinDetails(
          `${MEDALS[team.rank - 1]} ${getTeamName(team)}`,
          formatScore(team.score),
        ),
      ),
  ].join('\n');
