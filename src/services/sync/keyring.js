import {AppError} from '../../domain/appError';
import {createSerialQueue} from '../concurrency';
import {getGrantPsk, unwrapKey, wrapKey} from '../crypto/keyWrapping';
import {
  KEY_BYTES,
  generateId,
  generateRandomBytes,
  importAesKey,
} from '../crypto/primitives';

const MAX_ROTATION_ATTEMPTS = 3;

const indexesByGrantList = new WeakMap();

/** Every record looks up its grant, and the list grows with each key rotation. */
const indexGrants = grants => {
  if (!indexesByGrantList.has(grants)) {
    indexesByGrantList.set(
      grants,
      new Map(grants.map(grant => [grant.keyId, grant])),
    );
  }
  return indexesByGrantList.get(grants);
};

/**
 * Unwraps the member's key grants on demand, and creates a scope's next key when it has none.
 * A key is `{keyId, scopeId, keyBytes, aesKey}`.
 */
export const createKeyring = ({
  api,
  orgId,
  userId,
  identity,
  getGrants,
  refreshGrants,
  loadPublicKeys,
}) => {
  const keysByWrappedKey = new Map();
  const requestedKeyIds = new Set();
  const enqueueRotation = createSerialQueue();
  let resolveKeyHolders = async () => null;

  const findGrant = keyId => indexGrants(getGrants()).get(keyId);

  const getFirstKeyBytes = async () => {
    const firstKey = await openGrant(findGrant(orgId));
    if (!firstKey) {
      throw new AppError(
        'key_unavailable',
        `No usable grant for the first key of orgId ${orgId}`,
      );
    }
    return firstKey.keyBytes;
  };

  const unwrapGrant = async ({keyId, scopeId, wrappedKey}) => {
    const grant = {orgId, scopeId, keyId, userId};
    const psk = await getGrantPsk(grant, identity, getFirstKeyBytes);
    const keyBytes = await unwrapKey(wrappedKey, identity, {...grant, psk});
    return {keyId, scopeId, keyBytes, aesKey: await importAesKey(keyBytes)};
  };

  /** Resolves to null for a missing grant, or one that is forged or wrapped to an earlier identity. */
  const openGrant = async grant => {
    if (!grant) {
      return null;
    }
    if (!keysByWrappedKey.has(grant.wrappedKey)) {
      keysByWrappedKey.set(
        grant.wrappedKey,
        unwrapGrant(grant).catch(() => null),
      );
    }
    const key = await keysByWrappedKey.get(grant.wrappedKey);
    return key?.keyId === grant.keyId && key.scopeId === grant.scopeId
      ? key
      : null;
  };

  /** Resolves to null when the member does not hold the key. */
  const getKey = async keyId => {
    if (!findGrant(keyId) && !requestedKeyIds.has(keyId)) {
      await refreshGrants();
      requestedKeyIds.add(keyId);
    }
    return openGrant(findGrant(keyId));
  };

  /** Returns `{grants, skippedUserIds}`. A member whose profile holds no usable public key is skipped. */
  const wrapKeyForMembers = async ({keyId, scopeId, keyBytes}, memberIds) => {
    const psk = await getFirstKeyBytes();
    const publicKeysByUserId = (await loadPublicKeys()).set(
      userId,
      identity.publicKey,
    );
    const results = await Promise.all(
      memberIds.map(async memberId => {
        const grant = {orgId, scopeId, keyId, userId: memberId, psk};
        const wrappedKey = await wrapKey(
          keyBytes,
          publicKeysByUserId.get(memberId),
          grant,
        ).catch(() => null);
        return {userId: memberId, wrappedKey};
      }),
    );
    return {
      grants: results.filter(result => result.wrappedKey),
      skippedUserIds: results
        .filter(result => !result.wrappedKey)
        .map(result => result.userId),
    };
  };

  const createNextKey = async scopeId => {
    const userIds =
      (await resolveKeyHolders(scopeId)) ??
      (await api.getKeyHolders(orgId, scopeId)).userIds;
    const key = {keyId: generateId(), scopeId};
    const wrapped = await wrapKeyForMembers(
      {...key, keyBytes: generateRandomBytes(KEY_BYTES)},
      userIds,
    );
    try {
      await api.createKey(orgId, {...key, ...wrapped});
    } catch (error) {
      // Another member created the key first, or the scope's members changed.
      if (error.code !== 'key_conflict') {
        throw error;
      }
    }
    await refreshGrants();
  };

  const findCurrentKey = scopeId =>
    openGrant(
      getGrants().find(grant => grant.scopeId === scopeId && !grant.isRetired),
    );

  const rotateKey = async scopeId => {
    let key = await findCurrentKey(scopeId);
    for (let attempt = 0; !key && attempt < MAX_ROTATION_ATTEMPTS; attempt++) {
      await createNextKey(scopeId);
      key = await findCurrentKey(scopeId);
    }
    if (!key) {
      throw new AppError(
        'key_unavailable',
        `The current key of scopeId ${scopeId} is not granted to userId ${userId}`,
      );
    }
    return key;
  };

  return {
    getKey,
    hasGrant: keyId => Boolean(findGrant(keyId)),
    wrapKeyForMembers,
    /** `resolver(scopeId)` resolves to the ids of the members who receive a new key, or to null to ask the server. */
    setKeyHolderResolver: resolver => {
      resolveKeyHolders = resolver;
    },
    getCurrentKey: async scopeId =>
      (await findCurrentKey(scopeId)) ??
      enqueueRotation(() => rotateKey(scopeId)),
    listScopeKeys: async scopeId => {
      const keys = await Promise.all(
        getGrants()
          .filter(grant => grant.scopeId === scopeId)
          .map(openGrant),
      );
      return keys.filter(Boolean);
    },
  };
};
