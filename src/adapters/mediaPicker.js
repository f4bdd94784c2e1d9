import {Linking, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import {AppError} from '../domain/appError';

// The picker reports no error for a denied iOS camera. Android's camera intent needs no permission.
const assertCameraPermission = async () => {
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    throw new AppError(
      'camera_permission_denied',
      'The camera permission is blocked',
    );
  }
};

export const mediaPicker = {
  pickMedia: async ({source, limit}) => {
    if (source === 'camera') {
      await assertCameraPermission();
    }
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker({mediaType: 'photo', selectionLimit: limit});
    if (errorCode) {
      const codeByPickerCode = {
        permission: `${source}_permission_denied`,
        camera_unavailable: 'camera_unavailable',
      };
      throw new AppError(
        codeByPickerCode[errorCode] ?? 'media_unsupported',
        `Picker failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    return assets.map(asset => ({uri: asset.uri}));
  },
  openSettings: () => Linking.openSettings(),
};
