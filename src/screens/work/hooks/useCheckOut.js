import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';

/** Returns `[checkOut, isCheckingOut]`. It asks first, because a check-out cannot be undone. */
export const useCheckOut = entry => {
  const {t} = useTranslation();
  const {work} = useOrg();
  const {haptics} = useAdapters();
  const {confirmAction} = useOverlays();

  return useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('work.checkIn.confirmTitle'),
      body: t('work.checkIn.confirmBody'),
      confirmLabel: t('work.checkIn.checkOut'),
    });
    if (isConfirmed) {
      await work.checkOut(entry);
      haptics.playFeedback('success');
    }
  });
};
