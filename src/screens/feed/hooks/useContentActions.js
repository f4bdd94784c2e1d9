import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useCanManage} from '../../../hooks/useCanManage';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useCopyText} from '../../../hooks/useCopyText';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useRecordSelector} from '../../../hooks/useRecords';

/** Returns the `ActionRow` props of what the member may do with a post or a comment. */
export const useContentActions = (record, {onEdit, onDeleted}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {feed, records, userId} = useOrg();
  const copyText = useCopyText();
  const canWrite = useCanWrite();
  const canDelete = useCanManage(record);
  const hasReactions = useRecordSelector(
    () => records.listRecords('reaction', record.id).length > 0,
  );
  const isOwn = record.authorId === userId;
  const deletionKey = `feed.${isOwn ? 'delete' : 'remove'}.${record.type}`;

  const [deleteContent] = useConfirmedAction(() => ({
    title: t(`${deletionKey}.title`),
    body: t(
      records.isRecordUnsent(record.id)
        ? 'common.sync.discardBody'
        : `${deletionKey}.body`,
    ),
    confirmLabel: t(`${deletionKey}.action`),
    onConfirm: async () => {
      await feed.deleteContent(record.id);
      onDeleted?.();
    },
  }));

  return [
    isOwn &&
      canWrite && {
        icon: 'pencil-outline',
        label: t('common.edit'),
        onPress: onEdit,
      },
    record.data.body !== '' && {
      icon: 'content-copy',
      label: t('feed.copyText'),
      onPress: () => copyText(record.data.body),
    },
    hasReactions && {
      icon: 'account-heart-outline',
      label: t('feed.reactions.seeWho'),
      onPress: () => navigation.navigate('Reactions', {recordId: record.id}),
    },
    !isOwn && {
      icon: 'flag-outline',
      label: t(`feed.report.${record.type}`),
      isDestructive: true,
      onPress: () =>
        navigation.navigate('ReportContent', {recordId: record.id}),
    },
    canDelete && {
      icon: 'trash-can-outline',
      label: t(`${deletionKey}.action`),
      isDestructive: true,
      onPress: deleteContent,
    },
  ].filter(Boolean);
};
