import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {useOrg} from '../../../../hooks/useOrg';
import {getTeamName} from '../../../../i18n/gameFormatters';
import {useLiveGame} from '../../hooks/useLiveGame';
import ConnectionNotice from '../ConnectionNotice';
import EmojiBadge from '../EmojiBadge';
import GameFrame from '../GameFrame';
import TeamMascot from '../TeamMascot';
import WaitingForHost from '../WaitingForHost';
import LobbyHeading from './LobbyHeading';
import TeamGrid from './TeamGrid';

const RoleSummary = ({title, body, children}) => (
  <View aria-live="polite" style={styles.summary}>
    {children}
    <Text variant="titleLarge" color="onGame" isCentered>
      {title}
    </Text>
    <Text color="onGameVariant" isCentered>
      {body}
    </Text>
  </View>
);

const PlayerLobby = () => {
  const {t} = useTranslation();
  const {view, player} = useLiveGame();
  const isSpectator = useOrg().userId === view.spectatorId;
  const badgeSize = useIsShortScreen() ? 64 : 96;
  return (
    <GameFrame
      title={t('games.lobby.joined')}
      notice={<ConnectionNotice />}
      footer={<WaitingForHost />}>
      <LobbyHeading />
      {player && (
        <RoleSummary
          title={t('games.lobby.yourTeam', {team: getTeamName(player.team)})}
          body={t('games.lobby.rules')}>
          <TeamMascot team={player.team} size={badgeSize} />
        </RoleSummary>
      )}
      {isSpectator && (
        <RoleSummary
          title={t('games.lobby.watchingTitle')}
          body={t('games.lobby.watchingBody')}>
          <EmojiBadge emoji="🍿" hue="indigo" size={badgeSize} />
        </RoleSummary>
      )}
      <TeamGrid teams={view.teams} />
    </GameFrame>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm},
});

export default PlayerLobby;
