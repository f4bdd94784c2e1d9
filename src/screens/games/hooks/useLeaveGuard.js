import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {hasGameEnded} from '../../../domain/games/hostState';
import {useOverlays} from '../../../hooks/useOverlays';
import {useLiveGame} from './useLiveGame';

/** Asks before a running game is left, by the Close button or by the system's Back. */
export const useLeaveGuard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirmAction, showActionSheet} = useOverlays();
  const {game, hostSession} = useLiveGame();

  const confirmHostExit = closeScreen => {
    const hasScores = hostSession.store.getState().scoredQuestionCount > 0;
    showActionSheet({
      title: t('games.host.leaveTitle'),
      actions: [
        {
          icon: 'arrow-collapse',
          label: t('games.host.stepOut'),
          subtitle: t('games.host.stepOutDetail'),
          onPress: closeScreen,
        },
        {
          icon: 'flag-checkered',
          label: t('games.host.end'),
          subtitle: t(
            `games.host.${hasScores ? 'endWithPodium' : 'endDetail'}`,
          ),
          isDestructive: true,
          onPress: () => {
            hostSession.endGame();
            if (!hasScores) {
              closeScreen();
            }
          },
        },
      ],
    });
  };

  const confirmPlayerExit = async closeScreen => {
    const isConfirmed = await confirmAction({
      title: t('games.leave.title'),
      body: t('games.leave.body'),
      confirmLabel: t('games.leave.confirm'),
      cancelLabel: t('games.leave.cancel'),
    });
    if (isConfirmed) {
      closeScreen();
    }
  };

  usePreventRemove(
    !hasGameEnded(game) && (hostSession !== null || game.phase !== 'lobby'),
    ({data}) =>
      (hostSession ? confirmHostExit : confirmPlayerExit)(() =>
        navigation.dispatch(data.action),
      ),
  );
};
