import {concatBytes, decodeBase64, encodeBase64, encodeUtf8} from './encoding';

export const KEY_BYTES = 32;
export const IV_BYTES = 12;
export const TAG_BYTES = 16;

export const generateRandomBytes = byteCount =>
  crypto.getRandomValues(new Uint8Array(byteCount));

export const generateId = () => crypto.randomUUID();

export const importAesKey = keyBytes =>
  crypto.subtle.importKey('raw', keyBytes, {name: 'AES-GCM'}, false, [
    'encrypt',
    'decrypt',
  ]);

/** HKDF-SHA-256. */
export const deriveKeyBytes = async (secretBytes, purpose) => {
  const secret = await crypto.subtle.importKey(
    'raw',
    secretBytes,
    {name: 'HKDF'},
    false,
    ['deriveBits'],
  );
  const algorithm = {
    name: 'HKDF',
    hash: 'SHA-256',
    salt: encodeUtf8('ourfold'),
    info: encodeUtf8(purpose),
  };
  return new Uint8Array(
    await crypto.subtle.deriveBits(algorithm, secret, KEY_BYTES * 8),
  );
};

/** AES-256-GCM. `parameters` is `{iv, additionalData}`. */
export const encryptBytes = async (key, plaintext, parameters) =>
  new Uint8Array(
    await crypto.subtle.encrypt(
      {name: 'AES-GCM', ...parameters},
      key,
      plaintext,
    ),
  );

export const decryptBytes = async (key, ciphertext, parameters) =>
  new Uint8Array(
    await crypto.subtle.decrypt(
      {name: 'AES-GCM', ...parameters},
      key,
      ciphertext,
    ),
  );

/** Returns a random IV followed by the ciphertext, as base64. `label` is authenticated. */
export const encryptToBase64 = async (key, plaintext, label) => {
  const iv = generateRandomBytes(IV_BYTES);
  return encodeBase64(
    concatBytes(
      iv,
      await encryptBytes(key, plaintext, {
        iv,
        additionalData: encodeUtf8(label),
      }),
    ),
  );
};

export const decryptFromBase64 = (key, base64, label) => {
  const bytes = decodeBase64(base64);
  return decryptBytes(key, bytes.slice(IV_BYTES), {
    iv: bytes.slice(0, IV_BYTES),
    additionalData: encodeUtf8(label),
  });
};
