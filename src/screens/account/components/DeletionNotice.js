import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {getDeletionTime} from '../../../domain/accountDeletion';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useClient, useUser} from '../../../hooks/useClient';
import {useOverlays} from '../../../hooks/useOverlays';
import {formatDate, formatTime} from '../../../i18n/formatters';

/** Renders nothing unless the user has requested account deletion. */
const DeletionNotice = () => {
  const {t} = useTranslation();
  const {session} = useClient();
  const {showSnackbar} = useOverlays();
  const {deletionRequestedAt} = useUser();
  const [cancelDeletion, isCancelling] = useAsyncAction(async () => {
    await session.cancelDeletion();
    showSnackbar(t('account.deletion.cancelled'));
  });

  if (!deletionRequestedAt) {
    return null;
  }
  const deletionTime = getDeletionTime(deletionRequestedAt);
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      title={t('account.deletion.pendingTitle', {
        date: formatDate(deletionTime),
      })}
      body={t('account.deletion.pendingBody', {
        time: formatTime(deletionTime),
      })}>
      <Button
        isCompact
        label={t('account.deletion.cancel')}
        isLoading={isCancelling}
        onPress={cancelDeletion}
      />
    </Notice>
  );
};

export default DeletionNotice;
