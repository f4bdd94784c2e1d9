import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import Text from '../../../../components/Text';
import {summarizeTeam} from '../../../../domain/games/hostState';
import {
  canStartGame,
  hasUnevenTeams,
} from '../../../../domain/games/teamAssignment';
import {useLiveGame} from '../../hooks/useLiveGame';
import ConnectionNotice from '../ConnectionNotice';
import GameButton from '../GameButton';
import GameFrame from '../GameFrame';
import GameNotice from '../GameNotice';
import LobbyHeading from './LobbyHeading';
import TeamControls from './TeamControls';
import TeamGrid from './TeamGrid';

const HostLobby = () => {
  const {t} = useTranslation();
  const {hostSession} = useLiveGame();
  const state = useStore(hostSession.store);
  const canStart = canStartGame(state);

  return (
    <GameFrame
      title={t('games.lobby.hosting')}
      notice={<ConnectionNotice />}
      footer={
        <>
          {hasUnevenTeams(state) && (
            <GameNotice
              icon="scale-unbalanced"
              message={t('games.lobby.uneven')}
            />
          )}
          <GameButton
            label={t('games.host.start')}
            isDisabled={!canStart}
            onPress={hostSession.startGame}
          />
        </>
      }>
      <LobbyHeading />
      <TeamControls state={state} hostSession={hostSession} />
      <TeamGrid
        teams={state.teams.map(team => summarizeTeam(state, team))}
        onMovePlayer={hostSession.movePlayer}
      />
      <Text
        variant="bodySmall"
        color="onGameVariant"
        isCentered
        style={styles.hint}>
        {t(canStart ? 'games.lobby.dragHint' : 'games.lobby.needsPlayers')}
        {!state.canHostPlay && `\n${t('games.lobby.hasSeenAnswers')}`}
      </Text>
    </GameFrame>
  );
};

const styles = StyleSheet.create({hint: {marginTop: 'auto'}});

export default HostLobby;
