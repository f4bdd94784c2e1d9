import {createStore} from 'zustand/vanilla';
import {decodeUtf8, encodeUtf8} from '../../services/crypto/encoding';
import {
  deriveInviteSecrets,
  generateInviteCode,
  wrapOrgKeys,
} from '../../services/crypto/invite';
import {
  decryptFromBase64,
  encryptToBase64,
  generateId,
} from '../../services/crypto/primitives';

const DEFAULT_LIMITS = {usesLeft: 50, expiresInDays: 7};

/** The open invites with their codes, newest first. Admins only. `invites` is null until it has loaded. */
export const createInviteStore = ({client, orgId, keyring, snapshot}) => {
  const {api, adapters} = client;
  const store = createStore(() => ({invites: null}));
  const updateInvites = update =>
    store.setState(state => ({invites: update(state.invites ?? [])}));

  const decryptInvite = async ({keyId, wrappedCode, ...invite}) => {
    const {aesKey} = await keyring.getKey(keyId);
    return {
      ...invite,
      code: decodeUtf8(await decryptFromBase64(aesKey, wrappedCode, invite.id)),
    };
  };

  return {
    store,

    refreshInvites: async () => {
      const invites = await Promise.all(
        (await api.listInvites(orgId)).invites.map(decryptInvite),
      );
      store.setState({invites});
      return invites;
    },

    createInvite: async limits => {
      const id = generateId();
      const code = generateInviteCode();
      const {lookupToken, wrappingKey} = await deriveInviteSecrets(
        adapters.scrypt,
        code,
      );
      await snapshot.refreshSnapshot();
      const currentKey = await keyring.getCurrentKey(orgId);
      const earlierKeys = (await keyring.listScopeKeys(orgId)).filter(
        key => key.keyId !== currentKey.keyId,
      );
      const response = await api.createInvite(orgId, {
        ...DEFAULT_LIMITS,
        ...limits,
        id,
        lookupToken,
        keyId: currentKey.keyId,
        wrappedKeys: await wrapOrgKeys(wrappingKey, orgId, [
          ...earlierKeys,
          currentKey,
        ]),
        wrappedCode: await encryptToBase64(
          currentKey.aesKey,
          encodeUtf8(code),
          id,
        ),
      });
      const invite = await decryptInvite(response);
      updateInvites(invites => [invite, ...invites]);
      return invite;
    },

    updateInvite: async (inviteId, limits) => {
      const updatedInvite = await decryptInvite(
        await api.updateInvite(orgId, inviteId, limits),
      );
      updateInvites(invites =>
        invites.map(invite =>
          invite.id === inviteId ? updatedInvite : invite,
        ),
      );
    },

    revokeInvite: async inviteId => {
      await api.revokeInvite(orgId, inviteId);
      updateInvites(invites =>
        invites.filter(invite => invite.id !== inviteId),
      );
    },
  };
};
