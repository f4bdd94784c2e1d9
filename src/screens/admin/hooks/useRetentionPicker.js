import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg, useSnapshot} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';

const RETENTION_DAY_COUNTS = [30, 90, 365];

/** Returns the function that opens the choice of history retention. */
export const useRetentionPicker = () => {
  const {t} = useTranslation();
  const {admin} = useOrg();
  const {confirmAction, showActionSheet} = useOverlays();
  const currentCount = useSnapshot(snapshot => snapshot.historyRetentionDays);

  const [setRetention] = useAsyncAction(async count => {
    const isConfirmed =
      count >= currentCount ||
      (await confirmAction({
        title: t('admin.retention.shortenTitle', {count}),
        body: t('admin.retention.shortenBody'),
        confirmLabel: t('admin.retention.shorten'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await admin.updateSettings({historyRetentionDays: count});
    }
  });

  return () =>
    showActionSheet({
      title: t('admin.retention.title'),
      subtitle: t('admin.retention.subtitle'),
      actions: RETENTION_DAY_COUNTS.map(count => ({
        label: t('admin.retention.days', {count}),
        isSelected: count === currentCount,
        onPress: () => setRetention(count),
      })),
    });
};
