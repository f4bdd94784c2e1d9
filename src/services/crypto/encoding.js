import * as portableBase64 from 'base64-js';

let base64Codec = portableBase64;

/** `codec` has the interface of base64-js. An interpreter spends longer on base64 than on anything else in a read. */
export const setBase64Codec = codec => {
  base64Codec = codec;
};

export const encodeBase64 = bytes => base64Codec.fromByteArray(bytes);

export const decodeBase64 = text => base64Codec.toByteArray(text);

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
