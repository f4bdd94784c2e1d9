import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../../hooks/useOverlays';

/** Returns `confirmStep(name)`, which shows the dialog whose text is under `activities.confirm.<name>`. */
export const useConfirmation = () => {
  const {t} = useTranslation();
  const {confirmAction} = useOverlays();
  return (name, {isDestructive = true} = {}) =>
    confirmAction({
      title: t(`activities.confirm.${name}.title`),
      body: t(`activities.confirm.${name}.body`),
      confirmLabel: t(`activities.confirm.${name}.action`),
      isDestructive,
    });
};
