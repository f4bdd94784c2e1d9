import {normalizeName} from '../names';

const toComparableName = name => normalizeName(name).toLowerCase();

/** Returns `required`, `duplicate` or null. `teamId` is the team being renamed, if any. */
export const findTeamNameError = (name, teams, teamId) => {
  const comparableName = toComparableName(name);
  if (comparableName === '') {
    return 'required';
  }
  const isDuplicate = teams.some(
    team =>
      team.id !== teamId && toComparableName(team.name) === comparableName,
  );
  return isDuplicate ? 'duplicate' : null;
};
