import {MASCOTS} from '../../../domain/games/mascots';
import EmojiBadge from './EmojiBadge';

const TeamMascot = ({team, size = 44}) => (
  <EmojiBadge {...MASCOTS[team.id]} size={size} />
);

export default TeamMascot;
