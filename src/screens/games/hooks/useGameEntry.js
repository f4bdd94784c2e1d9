import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useRunningGames} from './useLiveGame';

/**
 * How the user enters the game of `activityId`. Returns `{action, status, openGame}`, where `action` is `host`,
 * `join` or `resume`, and `status` is the text that describes a running game.
 */
export const useGameEntry = activityId => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useOrg();
  const getMemberFirstName = useMemberFirstNames();
  const game = useRunningGames().find(other => other.activityId === activityId);
  const openGame = () =>
    navigation.navigate('LiveGame', game ? {gameId: game.id} : {activityId});

  if (!game) {
    return {action: 'host', openGame};
  }
  if (game.hostId === userId) {
    return {action: 'resume', status: t('games.lobby.hosting'), openGame};
  }
  const status = t(
    game.phase === 'lobby' ? 'games.entry.starting' : 'games.entry.started',
    {name: getMemberFirstName(game.hostId)},
  );
  return {action: 'join', status, openGame};
};
