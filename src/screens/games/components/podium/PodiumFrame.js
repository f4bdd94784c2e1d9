import {useTranslation} from 'react-i18next';
import FailedWriteNotice from '../../../../components/FailedWriteNotice';
import {useOrg} from '../../../../hooks/useOrg';
import GameBackground from '../GameBackground';
import GameFrame from '../GameFrame';
import Podium from './Podium';

/** The final scores of `result`, which is `{title, teams, topPlayer?}`. `record` is its saved copy, if there is one yet. */
const PodiumFrame = ({result, record, ownTeamId, children, ...frameProps}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const savedTeam = record?.data.teams.find(team =>
    team.memberIds.includes(userId),
  );
  return (
    <GameFrame
      title={t('games.podium.title', {title: result.title})}
      background={<GameBackground name="podium-background" />}
      notice={
        record?.syncState === 'failed' && <FailedWriteNotice record={record} />
      }
      {...frameProps}>
      <Podium result={result} ownTeamId={ownTeamId ?? savedTeam?.id} />
      {children}
    </GameFrame>
  );
};

export default PodiumFrame;
