import * as Keychain from 'react-native-keychain';
import {keychain, recoveryKeyBackup} from '../keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it.each([
  [{password: 'token'}, 'token'],
  [false, null],
])('maps the credentials %j to %j', async (credentials, expectedValue) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await keychain.getItem('session')).toBe(expectedValue);
});

it('does not report an unreadable item as missing', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(keychain.getItem('session')).rejects.toThrow('locked');
});

it('keeps an item on this device, without a biometric prompt', async () => {
  await keychain.setItem('session', 'token');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'ourfold',
    'token',
    {
      service: 'ourfold.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

it('removes only the named item', async () => {
  await keychain.removeItem('session');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'ourfold.session',
  });
});

it('saves and loads a recovery key in iCloud Keychain', async () => {
  const expectedOptions = {
    service: 'ourfold.recovery-key.maya',
    cloudSync: true,
  };

  await recoveryKeyBackup.saveKey('maya', 'KEY');
  await recoveryKeyBackup.loadKey('maya');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    ...expectedOptions,
    accessible: 'AccessibleAfterFirstUnlock',
  });
  expect(Keychain.getGenericPassword).toHaveBeenLastCalledWith(expectedOptions);
});

it('removes a recovery key from iCloud Keychain', async () => {
  await recoveryKeyBackup.removeKey('maya');

  expect(Keychain.resetGenericPassword).toHaveBeenLastCalledWith({
    service: 'ourfold.recovery-key.maya',
    cloudSync: true,
  });
});
