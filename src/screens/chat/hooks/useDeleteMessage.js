import {useTranslation} from 'react-i18next';
import {isCommitted} from '../../../domain/syncState';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useOrg} from '../../../hooks/useOrg';

/** Returns `deleteMessage(message)`, which asks first. */
export const useDeleteMessage = () => {
  const {t} = useTranslation();
  const {chat} = useOrg();
  const [deleteMessage] = useConfirmedAction(message => ({
    title: t('chat.delete.title'),
    body: t(
      isCommitted(message) ? 'chat.delete.body' : 'chat.delete.unsentBody',
    ),
    confirmLabel: t('common.delete'),
    onConfirm: () => chat.deleteMessage(message.id),
  }));
  return deleteMessage;
};
