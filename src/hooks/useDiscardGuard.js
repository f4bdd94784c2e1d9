import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from './useOverlays';

/** Asks before a form with unsaved input is left. Call the returned function after saving, before navigating. */
export const useDiscardGuard = hasUnsavedChanges => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirmAction} = useOverlays();
  const isSavedRef = useRef(false);

  const confirmDiscard = () =>
    confirmAction({
      title: t('common.unsaved.title'),
      body: t('common.unsaved.body'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
  };
};
