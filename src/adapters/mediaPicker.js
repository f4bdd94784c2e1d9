import {Linking, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import {AppError} from '../domain/appError';
import {generateId} from '../services/crypto/primitives';
import {getPickedDirectory} from '../services/media/temporaryFiles';
import {files} from './files';

const PICKED_DIRECTORY = getPickedDirectory(files);
const ANDROID_COPY_PREFIX = '/rn_image_picker_lib_temp_';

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

/** Renames the picker's copy, because iOS keeps a video's own name, which a later pick could overwrite. */
const importAsset = async ({uri, type}) => {
  const path = `${PICKED_DIRECTORY}/${generateId()}.${uri.split('.').at(-1)}`;
  await files.makeDirectory(PICKED_DIRECTORY);
  await files.moveFile(uri, path);
  return {
    kind: type?.startsWith('video/') ? 'video' : 'photo',
    uri: await files.toUri(path),
    isTemporary: true,
  };
};

// On Android the picker copies each file more than once, location included, and returns one copy.
const removeDuplicateCopies = async () => {
  const entries = await files.listFiles(files.cacheDirectory);
  await Promise.all(
    entries
      .filter(entry => entry.path.includes(ANDROID_COPY_PREFIX))
      .map(entry => files.remove(entry.path)),
  );
};

const pickAssets = async ({source, limit, mediaType}) => {
  if (source === 'camera') {
    await assertCameraPermission();
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchPicker({
    mediaType,
    selectionLimit: limit,
    // iOS lays its camera out for the whole screen.
    presentationStyle: source === 'camera' ? 'fullScreen' : 'pageSheet',
  });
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
  return Promise.all(assets.map(importAsset));
};

export const mediaPicker = {
  /** `options` is `{source, limit, mediaType}`. `mediaType` is `photo`, `video` or, for the library only, `mixed`. */
  pickMedia: options => pickAssets(options).finally(removeDuplicateCopies),
  openSettings: () => Linking.openSettings(),
};
