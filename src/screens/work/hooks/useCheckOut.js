import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../../hooks/useClient';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useOrg} from '../../../hooks/useOrg';

/** Returns `[checkOut, isCheckingOut]`. It asks first, because a check-out cannot be undone. */
export const useCheckOut = entry => {
  const {t} = useTranslation();
  const {work} = useOrg();
  const {haptics} = useAdapters();

  return useConfirmedAction(() => ({
    title: t('work.checkIn.confirmTitle'),
    body: t('work.checkIn.confirmBody'),
    confirmLabel: t('work.checkIn.checkOut'),
    isDestructive: false,
    onConfirm: async () => {
      await work.checkOut(entry);
      haptics.playFeedback('success');
    },
  }));
};
