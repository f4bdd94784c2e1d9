import axios from 'axios';

/** Keeps recovery keys on the dev server, so that a test login opens its content on any device. */
export const createFakeRecoveryKeyBackup = googleUrl => ({
  loadKey: async userId =>
    (await axios.get(`${googleUrl}/dev/recovery-keys/${userId}`)).data
      .recoveryKey,
  saveKey: (userId, recoveryKey) =>
    axios.put(`${googleUrl}/dev/recovery-keys/${userId}`, {recoveryKey}),
});

/** A phone whose keychain does not sync. */
export const EMPTY_RECOVERY_KEY_BACKUP = {
  loadKey: async () => null,
  saveKey: async () => {},
};
