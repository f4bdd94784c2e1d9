import {useTranslation} from 'react-i18next';
import {useAdapters} from './useClient';
import {useOverlays} from './useOverlays';

const PERMISSION_ERROR_CODES = [
  'camera_permission_denied',
  'library_permission_denied',
];

// Android's camera takes either a photo or a video, so each is its own source.
const buildRequest = (source, allowsVideo) =>
  ({
    library: {source, mediaType: allowsVideo ? 'mixed' : 'photo'},
    camera: {source, mediaType: 'photo'},
    videoCamera: {source: 'camera', mediaType: 'video'},
  })[source];

/**
 * Returns `pickMedia({source, limit, allowsVideo})`, where `source` is `library`, `camera` or `videoCamera`.
 * It resolves to the chosen assets, `{kind, uri, isTemporary}`, each to be passed to `org.media.prepareMedia`,
 * or to none after a cancellation or a denied permission, which it explains.
 */
export const useMediaPicker = () => {
  const {t} = useTranslation();
  const {files, mediaPicker} = useAdapters();
  const {confirmAction, showSnackbar} = useOverlays();

  const explainDeniedPermission = async error => {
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
  };

  return async ({source, limit = 1, allowsVideo = false}) => {
    const assets = await mediaPicker
      .pickMedia({...buildRequest(source, allowsVideo), limit})
      .catch(explainDeniedPermission);
    // Pickers before Android 13 ignore the limit.
    if (assets.length > limit) {
      showSnackbar(t('media.limitReached', {count: limit}));
      await Promise.all(
        assets.slice(limit).map(asset => files.remove(asset.uri)),
      );
    }
    return assets.slice(0, limit);
  };
};
