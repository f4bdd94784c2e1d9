import {findTeamNameError} from '../teams';

const TEAMS = [{id: 'ops', name: 'Studio Ops'}];

it.each([
  ['  ', undefined, 'required'],
  [' studio  OPS ', undefined, 'duplicate'],
  ['Studio ops', 'ops', null],
  ['Brand', undefined, null],
])('validates the name %j of team %s as %s', (name, teamId, expectedError) => {
  expect(findTeamNameError(name, TEAMS, teamId)).toBe(expectedError);
});
