import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useMediaPicker} from '../../../hooks/useMediaPicker';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {formatError} from '../../../i18n/formatters';
import {runInBackground} from '../../../services/concurrency';

const MAX_SELECTION_COUNT = 30;

/** Returns a function that asks for a source, then adds the picked media to the event's gallery. */
export const useAddToGallery = eventId => {
  const {t} = useTranslation();
  const {gallery} = useOrg().events;
  const {showActionSheet, showSnackbar} = useOverlays();
  const pickMedia = useMediaPicker();

  const addAssets = async assets => {
    const errors = await gallery.addAssets(eventId, assets);
    if (errors.length > 0) {
      showSnackbar(
        t('events.gallery.notAdded', {
          count: errors.length,
          reason: formatError(errors[0].code),
        }),
      );
    }
  };

  // Compression is not awaited, so that more can be picked meanwhile.
  const [pickAssets] = useAsyncAction(async options => {
    const assets = await pickMedia(options);
    if (assets.length > 0) {
      runInBackground(addAssets(assets));
    }
  });

  return () =>
    showActionSheet({
      title: t('events.gallery.addLabel'),
      actions: [
        {
          icon: 'image-multiple-outline',
          label: t('events.gallery.library'),
          onPress: () =>
            pickAssets({
              source: 'library',
              limit: MAX_SELECTION_COUNT,
              allowsVideo: true,
            }),
        },
        {
          icon: 'camera-outline',
          label: t('events.gallery.camera'),
          onPress: () => pickAssets({source: 'camera'}),
        },
        {
          icon: 'video-outline',
          label: t('events.gallery.videoCamera'),
          onPress: () => pickAssets({source: 'videoCamera'}),
        },
      ],
    });
};
