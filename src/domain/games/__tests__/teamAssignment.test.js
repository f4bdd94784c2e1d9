import {
  buildLobbyState,
  buildPlayer,
  getUserId,
} from '../../../../test/support/hostStates';
import {startGame} from '../hostState';
import {
  addTeam,
  assignOrgTeams,
  hasUnevenTeams,
  listTeamPlayers,
  movePlayer,
  removeTeam,
  setHostPlaying,
  shuffleTeams,
  updatePlayers,
} from '../teamAssignment';

const listTeamSizes = state =>
  state.teams.map(team => listTeamPlayers(state, team.id).length);
const listTeamIds = state => state.players.map(player => player.teamId);

describe('team assignment', () => {
  it('puts a latecomer in the smallest team', () => {
    const state = startGame(
      movePlayer(buildLobbyState(4), getUserId(1), 'fox'),
    );

    expect(listTeamSizes(updatePlayers(state, [buildPlayer(4)]))).toEqual([
      3, 2,
    ]);
  });

  it('fills an added team from the largest teams', () => {
    expect(listTeamSizes(addTeam(buildLobbyState(9)))).toEqual([3, 3, 3]);
  });

  it('distributes the players of a removed team', () => {
    expect(listTeamSizes(removeTeam(addTeam(buildLobbyState(6))))).toEqual([
      3, 3,
    ]);
  });

  it('keeps 2 to 8 teams', () => {
    const state = buildLobbyState(2);

    expect(removeTeam(state).teams).toHaveLength(2);
    expect(Array.from({length: 9}).reduce(addTeam, state).teams).toHaveLength(
      8,
    );
  });

  it('reports uneven teams, which a shuffle evens out', () => {
    const state = movePlayer(buildLobbyState(6), getUserId(1), 'fox');

    expect(hasUnevenTeams(state)).toBe(true);
    expect(listTeamSizes(shuffleTeams(state))).toEqual([3, 3]);
  });

  it("uses the organisation's teams, and puts a member of several or none in the smallest", () => {
    const state = assignOrgTeams(buildLobbyState(5), [
      {name: 'Brand', memberIds: [0, 1, 2].map(getUserId)},
      {name: 'Motion', memberIds: [getUserId(9)]},
      {name: 'Product', memberIds: [0, 3].map(getUserId)},
    ]);

    expect(state.teams.map(team => team.name)).toEqual(['Brand', 'Product']);
    expect(listTeamIds(state)).toEqual(['owl', 'fox', 'fox', 'owl', 'fox']);
  });

  it("refuses the organisation's teams when only one is present", () => {
    expect(() =>
      assignOrgTeams(buildLobbyState(2), [
        {name: 'Brand', memberIds: [getUserId(0)]},
      ]),
    ).toThrow('must be at least 2');
  });

  it('gives no team to a host who has seen the answers', () => {
    const state = buildLobbyState(3, {spectatorId: getUserId(0)});

    expect(listTeamIds(setHostPlaying(state, true))).toEqual([
      null,
      'fox',
      'owl',
    ]);
  });

  it('gives no team to a guest who has seen the answers, even after a shuffle', () => {
    const state = buildLobbyState(3, {spectatorId: getUserId(1)});

    expect(listTeamIds(shuffleTeams(state))[1]).toBeNull();
  });

  it('removes a player who leaves from their team only in the lobby', () => {
    const state = buildLobbyState(3);
    const departures = [buildPlayer(2, true)];

    expect(listTeamSizes(updatePlayers(state, departures))).toEqual([1, 1]);
    expect(listTeamSizes(updatePlayers(startGame(state), departures))).toEqual([
      2, 1,
    ]);
  });
});
