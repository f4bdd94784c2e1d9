import {decodeBase64, decodeJson, encodeBase64, encodeJson} from './encoding';
import {decryptFromBase64, encryptToBase64, importAesKey} from './primitives';

const buildLabel = conversationId => `shared keys ${conversationId}`;

/** Wraps a conversation's `keys`, `{keyId, keyBytes}`, under the key of a report. */
export const wrapSharedKeys = async (reportKeyBytes, conversationId, keys) =>
  encryptToBase64(
    await importAesKey(reportKeyBytes),
    encodeJson(keys.map(key => [key.keyId, encodeBase64(key.keyBytes)])),
    buildLabel(conversationId),
  );

/** Returns a read-only keyring, `{getKey}`, that holds the shared keys and no others. */
export const unwrapSharedKeys = async (reportKey, conversationId, wrapped) => {
  const encodedKeysById = new Map(
    decodeJson(
      await decryptFromBase64(reportKey, wrapped, buildLabel(conversationId)),
    ),
  );
  const keysById = new Map();
  for (const [keyId, encodedKey] of encodedKeysById) {
    const aesKey = await importAesKey(decodeBase64(encodedKey));
    keysById.set(keyId, {keyId, scopeId: conversationId, aesKey});
  }
  return {getKey: keyId => keysById.get(keyId)};
};
