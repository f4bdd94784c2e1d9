import axios from 'axios';

/** Keeps recovery keys on the dev server, so that a test login opens its content on any device. */
export const createFakeRecoveryKeyBackup = googleUrl => {
  const httpClient = axios.create({baseURL: `${googleUrl}/dev/recovery-keys`});
  return {
    loadKey: async userId => (await httpClient.get(userId)).data.recoveryKey,
    saveKey: (userId, recoveryKey) => httpClient.put(userId, {recoveryKey}),
    removeKey: userId => httpClient.put(userId, {recoveryKey: null}),
  };
};

/** A phone whose keychain does not sync. */
export const EMPTY_RECOVERY_KEY_BACKUP = {
  loadKey: async () => null,
  saveKey: async () => {},
  removeKey: async () => {},
};
