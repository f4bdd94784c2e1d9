import {MAX_RECORD_BYTES} from '../../constants/limits';
import {AppError} from '../../domain/appError';
import {decodeBase64, decodeJson, encodeBase64, encodeJson} from './encoding';
import {
  IV_BYTES,
  decryptBytes,
  encryptBytes,
  generateRandomBytes,
} from './primitives';

const FORMAT_VERSION = 1;
const PADDING_BLOCK_BYTES = 256;
// Trailing spaces are valid JSON, so the padding needs no length prefix.
const SPACE_BYTE = 0x20;

const buildAdditionalData = (orgId, record) =>
  encodeJson([
    FORMAT_VERSION,
    orgId,
    record.id,
    record.type,
    record.parentId,
    record.authorId,
  ]);

/** Returns the padded plaintext of `data`, or throws `too_large`. */
export const encodeRecordData = data => {
  const json = encodeJson(data);
  if (json.length > MAX_RECORD_BYTES) {
    throw new AppError(
      'too_large',
      `Record data must be at most ${MAX_RECORD_BYTES} bytes, received ${json.length}`,
    );
  }
  const plaintext = new Uint8Array(
    Math.ceil(json.length / PADDING_BLOCK_BYTES) * PADDING_BLOCK_BYTES,
  ).fill(SPACE_BYTE);
  plaintext.set(json);
  return plaintext;
};

/** Encrypts `record.data`, bound to the record's immutable routing fields. */
export const encryptEnvelope = async (key, orgId, record) => {
  const iv = generateRandomBytes(IV_BYTES);
  const additionalData = buildAdditionalData(orgId, record);
  const ciphertext = await encryptBytes(key, encodeRecordData(record.data), {
    iv,
    additionalData,
  });
  return {
    formatVersion: FORMAT_VERSION,
    iv: encodeBase64(iv),
    ciphertext: encodeBase64(ciphertext),
  };
};

/** Returns the data in `record.envelope`. Throws when the ciphertext or a routing field was altered. */
export const decryptEnvelope = async (key, orgId, record) => {
  const {formatVersion, iv, ciphertext} = record.envelope;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const parameters = {
    iv: decodeBase64(iv),
    additionalData: buildAdditionalData(orgId, record),
  };
  return decodeJson(
    await decryptBytes(key, decodeBase64(ciphertext), parameters),
  );
};
