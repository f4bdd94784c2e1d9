import {base32crockford} from '@scure/base';
import {AppError} from '../../domain/appError';
import {decodeBase64, encodeBase64} from './encoding';
import {generateKeyPair} from './keyWrapping';
import {
  decryptFromBase64,
  deriveKeyBytes,
  encryptToBase64,
  generateRandomBytes,
  importAesKey,
} from './primitives';

const RECOVERY_KEY_BYTES = 20;

const deriveWrappingKey = async recoveryKey =>
  importAesKey(
    await deriveKeyBytes(base32crockford.decode(recoveryKey), 'identity'),
  );

/** Returns `{publicKey, privateKey, recoveryKey, wrappedPrivateKey}`. */
export const generateIdentity = async userId => {
  const {publicKey, privateKey} = await generateKeyPair();
  const recoveryKey = base32crockford.encode(
    generateRandomBytes(RECOVERY_KEY_BYTES),
  );
  const wrappingKey = await deriveWrappingKey(recoveryKey);
  const wrappedPrivateKey = await encryptToBase64(
    wrappingKey,
    decodeBase64(privateKey),
    `${userId}:${publicKey}`,
  );
  return {publicKey, privateKey, recoveryKey, wrappedPrivateKey};
};

export const recoverIdentity = async (
  userId,
  {publicKey, wrappedPrivateKey},
  recoveryKey,
) => {
  const wrappingKey = await deriveWrappingKey(recoveryKey);
  try {
    const privateKey = encodeBase64(
      await decryptFromBase64(
        wrappingKey,
        wrappedPrivateKey,
        `${userId}:${publicKey}`,
      ),
    );
    return {publicKey, privateKey, recoveryKey, wrappedPrivateKey};
  } catch {
    throw new AppError(
      'recovery_key_incorrect',
      'recoveryKey does not decrypt wrappedPrivateKey',
    );
  }
};
