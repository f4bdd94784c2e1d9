import {useTranslation} from 'react-i18next';
import {useAdapters} from './useClient';
import {useOverlays} from './useOverlays';

const PERMISSION_ERROR_CODES = [
  'camera_permission_denied',
  'library_permission_denied',
];

/**
 * Returns `pickMedia({source, limit})`, where `source` is `library` or `camera`. It resolves to the chosen
 * assets, or to none after a cancellation or a denied permission, which it explains.
 */
export const useMediaPicker = () => {
  const {t} = useTranslation();
  const {mediaPicker} = useAdapters();
  const {confirmAction} = useOverlays();

  return async ({source, limit = 1}) => {
    try {
      const assets = await mediaPicker.pickMedia({source, limit});
      // Pickers before Android 13 ignore the limit.
      return assets.slice(0, limit);
    } catch (error) {
      if (!PERMISSION_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      const shouldOpenSettings = await confirmAction({
        title: t(`common.media.${error.code}.title`),
        body: t(`common.media.${error.code}.body`),
        confirmLabel: t('common.media.openSettings'),
        cancelLabel: t('common.media.notNow'),
      });
      if (shouldOpenSettings) {
        await mediaPicker.openSettings();
      }
      return [];
    }
  };
};
