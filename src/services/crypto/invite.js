import {base32crockford} from '@scure/base';
import {
  decodeBase64,
  decodeJson,
  encodeBase64,
  encodeJson,
  encodeUtf8,
} from './encoding';
import {
  KEY_BYTES,
  decryptFromBase64,
  encryptToBase64,
  generateRandomBytes,
  importAesKey,
} from './primitives';

const INVITE_CODE_BYTES = 5;
const SCRYPT_OPTIONS = {N: 2 ** 16, r: 8, p: 1, maxmem: 128 * 1024 * 1024};

export const generateInviteCode = () =>
  base32crockford.encode(generateRandomBytes(INVITE_CODE_BYTES));

/** Derives the token that the server looks up and the key that wraps the organisation's keys. */
export const deriveInviteSecrets = async (scrypt, code) => {
  const bytes = new Uint8Array(
    await scrypt(
      encodeUtf8(code),
      encodeUtf8('ourfold invite'),
      2 * KEY_BYTES,
      SCRYPT_OPTIONS,
    ),
  );
  return {
    lookupToken: encodeBase64(bytes.slice(0, KEY_BYTES)),
    wrappingKey: await importAesKey(bytes.slice(KEY_BYTES)),
  };
};

/** `orgKeys` lists `{keyId, keyBytes}`, with the current key last. */
export const wrapOrgKeys = (wrappingKey, orgId, orgKeys) =>
  encryptToBase64(
    wrappingKey,
    encodeJson(
      orgKeys.map(({keyId, keyBytes}) => [keyId, encodeBase64(keyBytes)]),
    ),
    orgId,
  );

export const unwrapOrgKeys = async (wrappingKey, orgId, wrappedKeys) =>
  decodeJson(await decryptFromBase64(wrappingKey, wrappedKeys, orgId)).map(
    ([keyId, key]) => ({keyId, keyBytes: decodeBase64(key)}),
  );
