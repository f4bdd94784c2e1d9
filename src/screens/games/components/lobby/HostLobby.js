import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import Spinner from '../../../../components/Spinner';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {summarizeTeam} from '../../../../domain/games/hostState';
import {
  canStartGame,
  hasUnevenTeams,
} from '../../../../domain/games/teamAssignment';
import {useMemberFirstNames} from '../../../../hooks/useMembers';
import {useLiveGame} from '../../hooks/useLiveGame';
import ConnectionNotice from '../ConnectionNotice';
import GameButton from '../GameButton';
import GameFrame from '../GameFrame';
import GameNotice from '../GameNotice';
import LobbyHeading from './LobbyHeading';
import TeamControls from './TeamControls';
import TeamGrid from './TeamGrid';

const Hint = props => (
  <Text variant="bodySmall" color="onGameVariant" isCentered {...props} />
);

const HostLobby = () => {
  const {t} = useTranslation();
  const {hostSession} = useLiveGame();
  const state = useStore(hostSession.store);
  const getMemberFirstName = useMemberFirstNames();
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
      <View style={[styles.hints, !canStart && styles.centeredHints]}>
        {!canStart && (
          <View style={styles.waiting}>
            <Spinner aria-hidden color="gameAccent" />
            <Text variant="titleLarge" color="onGame">
              {t('games.lobby.waiting')}
            </Text>
          </View>
        )}
        <Hint>
          {t(canStart ? 'games.lobby.dragHint' : 'games.lobby.needsPlayers')}
        </Hint>
        {!state.canHostPlay && <Hint>{t('games.lobby.hasSeenAnswers')}</Hint>}
        {state.canHostPlay && state.spectatorId && (
          <Hint>
            {t('games.lobby.otherWatching', {
              name: getMemberFirstName(state.spectatorId),
            })}
          </Hint>
        )}
      </View>
    </GameFrame>
  );
};

const styles = StyleSheet.create({
  hints: {flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs},
  centeredHints: {justifyContent: 'center', paddingHorizontal: SPACING.sm},
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});

export default HostLobby;
