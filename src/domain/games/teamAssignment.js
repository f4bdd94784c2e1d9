import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import shuffle from 'lodash/shuffle';
import sortBy from 'lodash/sortBy';
import {AppError} from '../appError';
import {MAX_TEAM_COUNT, MIN_TEAM_COUNT, TEAM_IDS} from './mascots';

// A team is `{id, name?, preferredUserIds?}`. A player's `teamId` is null while they only watch.

const NEW_PLAYER = {teamId: null, score: 0, points: null, streak: 0};

export const listTeamPlayers = ({players}, teamId) =>
  players.filter(player => player.teamId === teamId);

export const listActivePlayers = ({players}) =>
  players.filter(player => player.teamId && !player.hasLeft);

const countActivePlayers = (state, team) =>
  listTeamPlayers(state, team.id).filter(player => !player.hasLeft).length;

export const listOccupiedTeams = state =>
  state.teams.filter(team => countActivePlayers(state, team) > 0);

export const canStartGame = state =>
  listOccupiedTeams(state).length >= MIN_TEAM_COUNT;

export const hasUnevenTeams = state =>
  new Set(listOccupiedTeams(state).map(team => countActivePlayers(state, team)))
    .size > 1;

const needsTeam = (state, {userId, teamId, hasLeft}) =>
  !teamId &&
  !hasLeft &&
  userId !== state.spectatorId &&
  (userId !== state.hostId || state.isHostPlaying);

const listCandidateTeams = ({phase, teams}, {userId}) => {
  const preferredTeams = teams.filter(team =>
    team.preferredUserIds?.includes(userId),
  );
  return phase === 'lobby' && preferredTeams.length > 0
    ? preferredTeams
    : teams;
};

/** Puts each player without a team in the smallest of their candidate teams. Those with the fewest candidates go first. */
const assignTeams = (state, orderedPlayers = state.players) => {
  const sizesByTeamId = Object.fromEntries(
    state.teams.map(team => [team.id, countActivePlayers(state, team)]),
  );
  const teamIdsByUserId = new Map();
  const unassignedPlayers = sortBy(
    orderedPlayers.filter(player => needsTeam(state, player)),
    player => listCandidateTeams(state, player).length,
  );
  for (const player of unassignedPlayers) {
    const {id} = minBy(
      listCandidateTeams(state, player),
      team => sizesByTeamId[team.id],
    );
    sizesByTeamId[id] += 1;
    teamIdsByUserId.set(player.userId, id);
  }
  return {
    ...state,
    players: state.players.map(player =>
      teamIdsByUserId.has(player.userId)
        ? {...player, teamId: teamIdsByUserId.get(player.userId)}
        : player,
    ),
  };
};

const setTeamId = (state, teamId, isAffected) => ({
  ...state,
  players: state.players.map(player =>
    isAffected(player) ? {...player, teamId} : player,
  ),
});

/** Merges the server's `{userId, playerIndex, hasLeft}` items. After the start, a player who leaves keeps their team and score. */
export const updatePlayers = (state, serverPlayers) => {
  const playersByUserId = new Map(
    state.players.map(player => [player.userId, player]),
  );
  for (const serverPlayer of serverPlayers) {
    playersByUserId.set(serverPlayer.userId, {
      ...(playersByUserId.get(serverPlayer.userId) ?? NEW_PLAYER),
      ...serverPlayer,
      ...(serverPlayer.hasLeft && state.phase === 'lobby' && {teamId: null}),
    });
  }
  return assignTeams({...state, players: [...playersByUserId.values()]});
};

const restrictToLobby =
  transition =>
  (state, ...args) =>
    state.phase === 'lobby' ? transition(state, ...args) : state;

export const movePlayer = restrictToLobby((state, userId, teamId) =>
  state.teams.some(team => team.id === teamId)
    ? setTeamId(
        state,
        teamId,
        player => player.userId === userId && player.teamId,
      )
    : state,
);

export const shuffleTeams = restrictToLobby(state => {
  const clearedState = setTeamId(state, null, () => true);
  return assignTeams(
    {...clearedState, teams: state.teams.map(({id}) => ({id}))},
    shuffle(clearedState.players),
  );
});

/** Moves the last players of the largest teams to `team`, until it is at most one player smaller. */
const fillTeam = (state, team) => {
  const largestTeamPlayers = maxBy(
    state.teams.map(({id}) => listTeamPlayers(state, id)),
    'length',
  );
  return largestTeamPlayers.length - countActivePlayers(state, team) > 1
    ? fillTeam(
        movePlayer(state, largestTeamPlayers.at(-1).userId, team.id),
        team,
      )
    : state;
};

export const addTeam = restrictToLobby(state => {
  const id = TEAM_IDS.find(teamId =>
    state.teams.every(team => team.id !== teamId),
  );
  return id ? fillTeam({...state, teams: [...state.teams, {id}]}, {id}) : state;
});

export const removeTeam = restrictToLobby(state => {
  if (state.teams.length === MIN_TEAM_COUNT) {
    return state;
  }
  const removedId = state.teams.at(-1).id;
  return assignTeams({
    ...setTeamId(state, null, player => player.teamId === removedId),
    teams: state.teams.slice(0, -1),
  });
});

/** Uses those of the organisation's `{name, memberIds}` teams that have the most players present. */
export const assignOrgTeams = restrictToLobby((state, orgTeams) => {
  const userIds = new Set(listActivePlayers(state).map(({userId}) => userId));
  const countPresent = team =>
    team.memberIds.filter(id => userIds.has(id)).length;
  const teams = sortBy(
    orgTeams.filter(team => countPresent(team) > 0),
    team => -countPresent(team),
  )
    .slice(0, MAX_TEAM_COUNT)
    .map(({name, memberIds}, index) => ({
      id: TEAM_IDS[index],
      name,
      preferredUserIds: memberIds,
    }));
  if (teams.length < MIN_TEAM_COUNT) {
    throw new AppError(
      'too_few_org_teams',
      `orgTeams with players must be at least ${MIN_TEAM_COUNT}, received ${teams.length}`,
    );
  }
  return assignTeams({...setTeamId(state, null, () => true), teams});
});

export const setHostPlaying = restrictToLobby((state, isHostPlaying) =>
  assignTeams({
    ...setTeamId(state, null, player => player.userId === state.hostId),
    isHostPlaying: isHostPlaying && state.canHostPlay,
  }),
);
