import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {getTeamName} from '../../../../i18n/gameFormatters';
import {useLiveGame} from '../../hooks/useLiveGame';
import ConnectionNotice from '../ConnectionNotice';
import GameFrame from '../GameFrame';
import TeamMascot from '../TeamMascot';
import WaitingForHost from '../WaitingForHost';
import LobbyHeading from './LobbyHeading';
import TeamGrid from './TeamGrid';

const PlayerLobby = () => {
  const {t} = useTranslation();
  const {view, player} = useLiveGame();
  return (
    <GameFrame
      title={t('games.lobby.joined')}
      notice={<ConnectionNotice />}
      footer={<WaitingForHost />}>
      <LobbyHeading />
      {player && (
        <View aria-live="polite" style={styles.team}>
          <TeamMascot team={player.team} size={96} />
          <Text variant="titleLarge" color="onGame" isCentered>
            {t('games.lobby.yourTeam', {team: getTeamName(player.team)})}
          </Text>
          <Text color="onGameVariant" isCentered>
            {t('games.lobby.rules')}
          </Text>
        </View>
      )}
      <TeamGrid teams={view.teams} />
    </GameFrame>
  );
};

const styles = StyleSheet.create({
  team: {alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm},
});

export default PlayerLobby;
