import {useTranslation} from 'react-i18next';
import {useClient} from './useClient';
import {useConfirmedAction} from './useConfirmedAction';

/** Returns a function that signs out after a confirmation. */
export const useSignOut = () => {
  const {t} = useTranslation();
  const {session} = useClient();
  const [signOut] = useConfirmedAction(() => ({
    title: t('profile.signOutTitle'),
    body: t('profile.signOutBody'),
    confirmLabel: t('profile.signOut'),
    isDestructive: false,
    onConfirm: session.signOut,
  }));
  return signOut;
};
