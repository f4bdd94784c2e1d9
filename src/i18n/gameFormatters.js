import i18next from 'i18next';
import {rankTeams} from '../domain/scoring';
import {PODIUM_RANK_COUNT} from '../domain/games/season';
import {joinDetails} from './formatters';

export const MEDALS = ['🥇', '🥈', '🥉'];

/** "10 questions · 20 sec each". Whose Baby Photo has as many questions as photos, up to `questionCount`. */
export const formatRound = ({template, questionCount, timeLimitSec}) =>
  joinDetails(
    i18next.t(
      template === 'baby_photo'
        ? 'activities.maxPhotoCount'
        : 'activities.questionCount',
      {count: questionCount},
    ),
    questionCount > 0 &&
      timeLimitSec &&
      i18next.t('activities.timeLimit.each', {timeLimitSec}),
  );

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
  if (first.score === 0) {
    return i18next.t('games.podium.noPoints');
  }
  if (second.rank === 1) {
    return i18next.t('games.podium.sharedWin', {
      count: listTeamsOfRank(rankedTeams, 1).length,
    });
  }
  return listTeamsOfRank(rankedTeams, 2).length > 1
    ? i18next.t('games.podium.sharedSecond')
    : i18next.t('games.podium.margin', {count: first.score - second.score});
};

export const formatRank = rank => i18next.t(`games.ranks.${rank}`);

/** The position of the user's team, relative to the nearest team with a different score. */
export const formatOwnStanding = (rankedTeams, teamId) => {
  const {rank, score} = rankedTeams.find(team => team.id === teamId);
  const teamAhead = rankedTeams.findLast(team => team.rank < rank);
  if (teamAhead) {
    return i18next.t('games.reveal.trailing', {
      rank: formatRank(rank),
      margin: teamAhead.score - score,
      team: getTeamName(teamAhead),
    });
  }
  const margin = score - rankedTeams[1].score;
  return margin > 0
    ? i18next.t('games.reveal.leading', {margin})
    : i18next.t('games.reveal.sharingLead');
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
