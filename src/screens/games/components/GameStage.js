import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isSameStep} from '../../../domain/games/hostState';
import {useGoBack} from '../../../hooks/useGoBack';
import {useLeaveGuard} from '../hooks/useLeaveGuard';
import {useLiveGame} from '../hooks/useLiveGame';
import ConnectionNotice from './ConnectionNotice';
import GameButton from './GameButton';
import GameFrame from './GameFrame';
import GameMessage from './GameMessage';
import HostLobby from './lobby/HostLobby';
import PlayerLobby from './lobby/PlayerLobby';
import FinalStage from './podium/FinalStage';
import QuestionRound from './question/QuestionRound';
import RevealStage from './reveal/RevealStage';

/** Selects the screen for the game's phase. */
const GameStage = () => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {game, view, hostSession} = useLiveGame();
  const [initialGame] = useState(game);
  useLeaveGuard();

  if (game.phase === 'finished') {
    return <FinalStage />;
  }
  if (game.phase === 'cancelled') {
    return (
      <GameFrame
        footer={<GameButton label={t('common.done')} onPress={goBack} />}>
        <GameMessage
          emoji="🏁"
          title={t('games.status.cancelled')}
          body={t('games.status.cancelledBody')}
        />
      </GameFrame>
    );
  }
  if (game.phase === 'lobby' && view) {
    return hostSession ? <HostLobby /> : <PlayerLobby />;
  }
  if (!view?.question) {
    return (
      <GameFrame notice={<ConnectionNotice />}>
        <GameMessage emoji="🎲" title={t('games.status.joining')} isLoading />
      </GameFrame>
    );
  }
  return game.phase === 'reveal' ? (
    <RevealStage
      key={game.questionIndex}
      hasJustJoined={isSameStep(initialGame, game)}
    />
  ) : (
    <QuestionRound key={game.questionIndex} />
  );
};

export default GameStage;
