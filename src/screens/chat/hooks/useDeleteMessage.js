import {useTranslation} from 'react-i18next';
import {isCommitted} from '../../../domain/chat/messages';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';

/** Returns `deleteMessage(message)`, which asks first. */
export const useDeleteMessage = () => {
  const {t} = useTranslation();
  const {chat} = useOrg();
  const {confirmAction} = useOverlays();
  const [deleteMessage] = useAsyncAction(async message => {
    const isConfirmed = await confirmAction({
      title: t('chat.delete.title'),
      body: t(
        isCommitted(message) ? 'chat.delete.body' : 'chat.delete.unsentBody',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await chat.deleteMessage(message.id);
    }
  });
  return deleteMessage;
};
