import {base64urlnopad} from '@scure/base';
import {encodeUtf8} from './encoding';
import {generateRandomBytes} from './primitives';

/** RFC 7636, method S256. */
export const generatePkcePair = async () => {
  const codeVerifier = base64urlnopad.encode(generateRandomBytes(32));
  const digest = await crypto.subtle.digest(
    'SHA-256',
    encodeUtf8(codeVerifier),
  );
  return {
    codeVerifier,
    codeChallenge: base64urlnopad.encode(new Uint8Array(digest)),
  };
};
