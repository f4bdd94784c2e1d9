import {createStore} from 'zustand/vanilla';
import {AppError} from '../domain/appError';
import {normalizeRecoveryKey} from '../domain/recoveryKey';
import {generateIdentity, recoverIdentity} from '../services/crypto/identity';

const getKeychainName = userId => `identity.${userId}`;

const toPublicIdentity = ({publicKey, wrappedPrivateKey}) => ({
  publicKey,
  wrappedPrivateKey,
});

/**
 * The user's key pair. `status` is `none` before their first organisation, `ready`, or `locked` when the
 * server has an identity that this phone lacks. `identity.recoveryKeyStatus` is `unseen`, `postponed` or `saved`.
 */
export const createIdentityStore = client => {
  const {api, adapters} = client;
  const {keychain, recoveryKeyBackup} = adapters;
  const store = createStore(() => ({status: 'none', identity: null}));
  const getUser = () => client.session.store.getState().user;

  const readIdentity = async userId =>
    JSON.parse(await keychain.getItem(getKeychainName(userId)));

  const saveIdentity = async (userId, identity) => {
    await keychain.setItem(getKeychainName(userId), JSON.stringify(identity));
    return identity;
  };

  const saveNewIdentity = async userId =>
    saveIdentity(userId, {
      ...(await generateIdentity(userId)),
      recoveryKeyStatus: 'unseen',
    });

  const saveRecoveredIdentity = async (user, recoveryKey) =>
    saveIdentity(user.id, {
      ...(await recoverIdentity(user.id, user.identity, recoveryKey)),
      recoveryKeyStatus: 'saved',
    });

  // The backup only saves typing: when it is unavailable or outdated, the Restore screen asks for the key.
  const recoverFromBackup = user =>
    recoveryKeyBackup
      .loadKey(user.id)
      .then(
        recoveryKey => recoveryKey && saveRecoveredIdentity(user, recoveryKey),
      )
      .catch(() => null);

  const backUpRecoveryKey = (userId, {recoveryKey}) =>
    recoveryKeyBackup.saveKey(userId, recoveryKey).catch(() => {});

  const registerIdentity = async (identity, sendIdentity) => {
    const user = await sendIdentity(toPublicIdentity(identity));
    await backUpRecoveryKey(user.id, identity);
    await client.session.setUser(user);
  };

  return {
    store,

    /** Compares the keychain with the identity that the server holds for `user`. */
    loadIdentity: async user => {
      if (!user.identity) {
        store.setState({status: 'none', identity: null});
        return;
      }
      const storedIdentity = await readIdentity(user.id);
      const identity =
        storedIdentity?.publicKey === user.identity.publicKey
          ? storedIdentity
          : await recoverFromBackup(user);
      store.setState({status: identity ? 'ready' : 'locked', identity});
    },

    /** Creates the identity on first use. It reaches the keychain before the server, so a retry reuses it. */
    ensureIdentity: async () => {
      if (store.getState().status !== 'ready') {
        const userId = getUser().id;
        const identity =
          (await readIdentity(userId)) ?? (await saveNewIdentity(userId));
        try {
          await registerIdentity(identity, api.createIdentity);
        } catch (error) {
          if (error.code !== 'identity_exists') {
            throw error;
          }
          await client.session.refreshUser();
          if (store.getState().status !== 'ready') {
            throw error;
          }
        }
      }
      return store.getState().identity;
    },

    restoreIdentity: async recoveryKeyText => {
      const recoveryKey = normalizeRecoveryKey(recoveryKeyText);
      if (!recoveryKey) {
        throw new AppError(
          'recovery_key_malformed',
          'recoveryKeyText must hold 32 Crockford base32 characters',
        );
      }
      const user = getUser();
      const identity = await saveRecoveredIdentity(user, recoveryKey);
      await backUpRecoveryKey(user.id, identity);
      store.setState({status: 'ready', identity});
    },

    resetIdentity: async () =>
      registerIdentity(await saveNewIdentity(getUser().id), api.resetIdentity),

    removeIdentity: userId =>
      Promise.all([
        keychain.removeItem(getKeychainName(userId)),
        recoveryKeyBackup.removeKey(userId),
      ]),

    setRecoveryKeyStatus: async recoveryKeyStatus =>
      store.setState({
        identity: await saveIdentity(getUser().id, {
          ...store.getState().identity,
          recoveryKeyStatus,
        }),
      }),
  };
};
