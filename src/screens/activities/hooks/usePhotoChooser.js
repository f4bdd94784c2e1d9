import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useMediaPicker} from '../../../hooks/useMediaPicker';
import {useOverlays} from '../../../hooks/useOverlays';

/** Returns `[choosePhoto, isBusy]`. It offers the library or the camera, then awaits `onPick(asset)`. */
export const usePhotoChooser = onPick => {
  const {t} = useTranslation();
  const {showActionSheet} = useOverlays();
  const pickMedia = useMediaPicker();
  const [pickPhoto, isBusy] = useAsyncAction(async source => {
    const [asset] = await pickMedia({source});
    if (asset) {
      await onPick(asset);
    }
  });

  const choosePhoto = () =>
    showActionSheet({
      title: t('activities.photo.title'),
      actions: [
        {
          icon: 'image-outline',
          label: t('activities.photo.library'),
          onPress: () => pickPhoto('library'),
        },
        {
          icon: 'camera-outline',
          label: t('activities.photo.camera'),
          onPress: () => pickPhoto('camera'),
        },
      ],
    });

  return [choosePhoto, isBusy];
};
