import {useTranslation} from 'react-i18next';
import {useAsyncAction} from './useAsyncAction';
import {useClient} from './useClient';
import {useOverlays} from './useOverlays';

/** Returns a function that signs out after a confirmation. */
export const useSignOut = () => {
  const {t} = useTranslation();
  const {session} = useClient();
  const {confirmAction} = useOverlays();
  const [signOut] = useAsyncAction(async () => {
    if (
      await confirmAction({
        title: t('profile.signOutTitle'),
        body: t('profile.signOutBody'),
        confirmLabel: t('profile.signOut'),
      })
    ) {
      await session.signOut();
    }
  });
  return signOut;
};
