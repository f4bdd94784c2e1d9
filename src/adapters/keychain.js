import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'ourfold';

const createKeychain = ({accessible, cloudSync}) => {
  const buildOptions = name => ({service: `ourfold.${name}`, cloudSync});
  return {
    getItem: async name => {
      const credentials = await getGenericPassword(buildOptions(name));
      return credentials ? credentials.password : null;
    },
    setItem: (name, value) =>
      setGenericPassword(ACCOUNT_NAME, value, {
        ...buildOptions(name),
        accessible,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    removeItem: name => resetGenericPassword(buildOptions(name)),
  };
};

export const keychain = createKeychain({
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
});

// On iOS, iCloud Keychain syncs this end-to-end encrypted. On Android it stays on the phone.
const syncedKeychain = createKeychain({
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
  cloudSync: true,
});

export const recoveryKeyBackup = {
  loadKey: userId => syncedKeychain.getItem(`recovery-key.${userId}`),
  saveKey: (userId, recoveryKey) =>
    syncedKeychain.setItem(`recovery-key.${userId}`, recoveryKey),
  removeKey: userId => syncedKeychain.removeItem(`recovery-key.${userId}`),
};
