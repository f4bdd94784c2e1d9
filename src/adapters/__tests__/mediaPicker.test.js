import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {RESULTS, request} from 'react-native-permissions';
import {files} from '../files';
import {mediaPicker} from '../mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('../files', () => ({
  files: {
    cacheDirectory: '/cache',
    listFiles: jest.fn(async () => []),
    makeDirectory: jest.fn(),
    moveFile: jest.fn(),
    remove: jest.fn(),
    toUri: async path => `file://${path}`,
  },
}));

const pickMedia = source =>
  mediaPicker.pickMedia({source, limit: 2, mediaType: 'photo'});

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchCamera.mockResolvedValue({didCancel: true});
  launchImageLibrary.mockResolvedValue({didCancel: true});
});

it.each([
  ['photo', 'image/jpg', 'jpg'],
  ['video', 'video/quicktime', 'mov'],
])('moves a picked %s into the cache', async (kind, type, extension) => {
  const uri = `file:///tmp/Summer%20party.${extension}`;
  launchImageLibrary.mockResolvedValue({assets: [{uri, type}]});

  const assets = await pickMedia('library');

  const [sourceUri, targetPath] = files.moveFile.mock.lastCall;
  expect(sourceUri).toBe(uri);
  expect(targetPath).toMatch(
    new RegExp(`^/cache/picked/[\\w-]+\\.${extension}$`),
  );
  expect(assets).toEqual([
    {kind, uri: `file://${targetPath}`, isTemporary: true},
  ]);
});

it.each(['camera', 'library'])(
  'resolves to no assets when the %s is cancelled',
  async source => {
    expect(await pickMedia(source)).toEqual([]);
  },
);

it.each([
  ['permission', 'camera_permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'media_unsupported'],
])('maps errorCode %s to %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(pickMedia('camera')).rejects.toMatchObject({code});
});

it('does not open a blocked camera on iOS', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);

  await expect(pickMedia('camera')).rejects.toMatchObject({
    code: 'camera_permission_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('requests no permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await pickMedia('camera');

  expect(request).not.toHaveBeenCalled();
});

it("removes only the picker's leftover copies", async () => {
  const copyPath = '/cache/rn_image_picker_lib_temp_1.mp4';
  files.listFiles.mockResolvedValueOnce([
    {path: copyPath},
    {path: '/cache/media'},
  ]);

  await pickMedia('library');

  expect(files.remove.mock.calls).toEqual([[copyPath]]);
});

it("removes the picker's copies after a failure", async () => {
  const copyPath = '/cache/rn_image_picker_lib_temp_1.jpg';
  files.listFiles.mockResolvedValueOnce([{path: copyPath}]);
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(pickMedia('library')).rejects.toThrow();

  expect(files.remove).toHaveBeenCalledWith(copyPath);
});
