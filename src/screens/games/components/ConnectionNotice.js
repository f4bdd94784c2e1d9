import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Button from '../../../components/Button';
import {isHostAway} from '../../../domain/games/timing';
import {useClient} from '../../../hooks/useClient';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useCanWrite, useIsAdmin, useOrg} from '../../../hooks/useOrg';
import {useServerTime} from '../../../hooks/useServerTime';
import {useLiveGame} from '../hooks/useLiveGame';
import GameNotice from './GameNotice';

const CHECK_INTERVAL_MS = 1000;

const CancelGameButton = ({gameId}) => {
  const {t} = useTranslation();
  const {games} = useOrg();
  const [cancelGame] = useConfirmedAction(() => ({
    title: t('games.host.endTitle'),
    body: t('games.host.endDetail'),
    confirmLabel: t('games.host.end'),
    onConfirm: () => games.cancelGame(gameId),
  }));
  return (
    <Button
      isCompact
      variant="navy"
      label={t('games.host.end')}
      onPress={cancelGame}
    />
  );
};

/** The reason why the game cannot advance on this phone, if there is one. */
const ConnectionNotice = () => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const {game, hostSession} = useLiveGame();
  const isConnected = useStore(
    useClient().connection.store,
    state => state.isConnected,
  );
  const canWrite = useCanWrite();
  const isAdmin = useIsAdmin();
  const nowMs = useServerTime(CHECK_INTERVAL_MS);

  if (!isConnected) {
    return (
      <GameNotice icon="wifi-off" message={t('games.status.reconnecting')} />
    );
  }
  if (!canWrite) {
    return (
      <GameNotice
        icon="pause-circle-outline"
        message={t('games.status.paused')}
      />
    );
  }
  if (hostSession) {
    return null;
  }
  if (game.hostId === userId) {
    return (
      <GameNotice
        icon="cellphone-link"
        message={t('games.status.hostingElsewhere')}>
        <CancelGameButton gameId={game.id} />
      </GameNotice>
    );
  }
  return (
    isHostAway(game, nowMs) && (
      <GameNotice
        icon="account-clock-outline"
        message={t('games.status.hostAway')}>
        {isAdmin && <CancelGameButton gameId={game.id} />}
      </GameNotice>
    )
  );
};

export default ConnectionNotice;
