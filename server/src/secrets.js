import {createHash, createHmac, hkdfSync, randomBytes} from 'node:crypto';
import {CompactEncrypt, compactDecrypt} from 'jose';

export const generateToken = () => randomBytes(32).toString('base64url');

export const computeSha256 = data =>
  createHash('sha256').update(data).digest('base64url');

/** Encrypts and authenticates database values under keys derived from SERVER_SECRET. */
export const createSecrets = serverSecret => {
  const deriveKey = purpose =>
    new Uint8Array(
      hkdfSync('sha256', serverSecret, '', `ourfold:${purpose}`, 32),
    );
  const encryptionKey = deriveKey('encryption');
  const hmacKey = deriveKey('hmac');

  return {
    encryptText: text =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
        .encrypt(encryptionKey),
    decryptText: async jwe => {
      const {plaintext} = await compactDecrypt(jwe, encryptionKey);
      return Buffer.from(plaintext).toString();
    },
    computeHmac: text =>
      createHmac('sha256', hmacKey).update(text).digest('base64url'),
  };
};
