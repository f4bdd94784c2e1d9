import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../../../hooks/useOverlays';
import {useLiveGame} from '../../hooks/useLiveGame';
import GameIconButton from '../GameIconButton';

const SkipButton = () => {
  const {t} = useTranslation();
  const {showActionSheet} = useOverlays();
  const {game, hostSession} = useLiveGame();

  const showOptions = () =>
    showActionSheet({
      title: t('games.host.skip'),
      actions: [
        game.phase === 'question' && {
          icon: 'eye-outline',
          label: t('games.host.revealNow'),
          subtitle: t('games.host.revealNowDetail'),
          onPress: hostSession.lockQuestion,
        },
        {
          icon: 'skip-next-outline',
          label: t('games.host.skipQuestion'),
          subtitle: t('games.host.skipQuestionDetail'),
          onPress: () => hostSession.skipQuestion(game.questionIndex),
        },
      ],
    });

  return (
    <GameIconButton
      icon="skip-next"
      label={t('games.host.skip')}
      onPress={showOptions}
    />
  );
};

export default SkipButton;
