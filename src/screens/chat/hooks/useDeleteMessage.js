import {useTranslation} from 'react-i18next';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useOrg} from '../../../hooks/useOrg';

/** Returns `deleteMessage(message)`, which asks first. */
export const useDeleteMessage = () => {
  const {t} = useTranslation();
  const {chat, records} = useOrg();
  const [deleteMessage] = useConfirmedAction(message => ({
    title: t('chat.delete.title'),
    body: t(
      records.isRecordUnsent(message.id)
        ? 'chat.delete.unsentBody'
        : 'chat.delete.body',
    ),
    confirmLabel: t('common.delete'),
    onConfirm: () => chat.deleteMessage(message.id),
  }));
  return deleteMessage;
};
