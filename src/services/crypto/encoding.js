export {
  fromByteArray as encodeBase64,
  toByteArray as decodeBase64,
} from 'base64-js';

export const encodeUtf8 = text => new TextEncoder().encode(text);

export const decodeUtf8 = bytes => new TextDecoder().decode(bytes);

export const encodeJson = value => encodeUtf8(JSON.stringify(value));

export const decodeJson = bytes => JSON.parse(decodeUtf8(bytes));

export const concatBytes = (first, second) => {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
};
