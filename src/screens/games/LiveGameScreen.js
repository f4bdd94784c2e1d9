import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../hooks/useClient';
import {formatError} from '../../i18n/formatters';
import GameButton from './components/GameButton';
import GameFrame from './components/GameFrame';
import GameMessage from './components/GameMessage';
import GameStage from './components/GameStage';
import {PlayerSessionContext} from './hooks/useLiveGame';
import {usePlayerSession} from './hooks/usePlayerSession';

/** Route params: `{gameId}` to join, or `{activityId, previousResultId?}` to host. */
const LiveGameScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {KeepAwake} = useAdapters();
  const {session, errorCode, retryOpening} = usePlayerSession(route.params);

  if (errorCode) {
    return (
      <GameFrame
        footer={
          errorCode === 'no_baby_photos' ? (
            <GameButton
              icon="image-plus-outline"
              label={t('activities.submission.add')}
              onPress={() =>
                navigation.popTo('ActivityDetail', {
                  activityId: route.params.activityId,
                })
              }
            />
          ) : (
            <GameButton
              icon="refresh"
              label={t('common.tryAgain')}
              onPress={retryOpening}
            />
          )
        }>
        <GameMessage
          emoji="🙈"
          title={t('games.status.failed')}
          body={formatError(errorCode)}
        />
      </GameFrame>
    );
  }
  if (!session) {
    return (
      <GameFrame>
        <GameMessage emoji="🎲" title={t('games.status.opening')} isLoading />
      </GameFrame>
    );
  }
  return (
    <PlayerSessionContext value={session}>
      <KeepAwake />
      <GameStage />
    </PlayerSessionContext>
  );
};

export default LiveGameScreen;
