import {
  AEAD_AES_256_GCM,
  CipherSuite,
  KDF_HKDF_SHA256,
  KEM_DHKEM_X25519_HKDF_SHA256,
} from 'hpke';
import {
  concatBytes,
  decodeBase64,
  encodeBase64,
  encodeJson,
  encodeUtf8,
} from './encoding';
import {deriveKeyBytes} from './primitives';

const suite = new CipherSuite(
  KEM_DHKEM_X25519_HKDF_SHA256,
  KDF_HKDF_SHA256,
  AEAD_AES_256_GCM,
);
const ENCAPSULATED_SECRET_BYTES = 32;

// The server knows every public key. HPKE's pre-shared key stops it from granting a key of its own choosing.
const buildOptions = ({orgId, scopeId, keyId, userId, psk}) => ({
  info: encodeJson(['ourfold key grant', orgId, scopeId, keyId, userId]),
  psk,
  pskId: encodeUtf8(orgId),
});

/** Returns an X25519 key pair as base64. */
export const generateKeyPair = async () => {
  const {publicKey, privateKey} = await suite.GenerateKeyPair(true);
  return {
    publicKey: encodeBase64(await suite.SerializePublicKey(publicKey)),
    privateKey: encodeBase64(await suite.SerializePrivateKey(privateKey)),
  };
};

/**
 * Returns the pre-shared key of a grant. An organisation's first key, whose id is `orgId`, is always
 * wrapped by its own recipient; it authenticates every later key.
 */
export const getGrantPsk = ({orgId, keyId}, identity, getFirstKeyBytes) =>
  keyId === orgId
    ? deriveKeyBytes(decodeBase64(identity.privateKey), 'self grant')
    : getFirstKeyBytes();

/** `grant` is `{orgId, scopeId, keyId, userId, psk}`. */
export const wrapKey = async (keyBytes, publicKey, grant) => {
  const recipientKey = await suite.DeserializePublicKey(
    decodeBase64(publicKey),
  );
  const {encapsulatedSecret, ciphertext} = await suite.Seal(
    recipientKey,
    keyBytes,
    buildOptions(grant),
  );
  return encodeBase64(concatBytes(encapsulatedSecret, ciphertext));
};

export const unwrapKey = async (wrappedKey, identity, grant) => {
  const bytes = decodeBase64(wrappedKey);
  const keyPair = {
    publicKey: await suite.DeserializePublicKey(
      decodeBase64(identity.publicKey),
    ),
    privateKey: await suite.DeserializePrivateKey(
      decodeBase64(identity.privateKey),
      true,
    ),
  };
  return suite.Open(
    keyPair,
    bytes.slice(0, ENCAPSULATED_SECRET_BYTES),
    bytes.slice(ENCAPSULATED_SECRET_BYTES),
    buildOptions(grant),
  );
};
