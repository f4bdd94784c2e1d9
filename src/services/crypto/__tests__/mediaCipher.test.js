import fc from 'fast-check';
import {flipBit, generateBitIndex} from '../../../../test/support/bitFlips';
import {concatBytes, encodeBase64} from '../encoding';
import {CHUNK_BYTES, decryptFile, encryptFile} from '../mediaCipher';
import {
  KEY_BYTES,
  TAG_BYTES,
  generateId,
  generateRandomBytes,
} from '../primitives';

const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;
const PARAMETERS = {seed: 1, numRuns: 20};

/** Lengths at and around the chunk boundaries, and any up to three chunks. */
const generateByteLength = () =>
  fc.oneof(
    fc.constantFrom(1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1),
    fc.noBias(fc.integer({min: 1, max: 3 * CHUNK_BYTES})),
  );

const transformInMemory = async (transformFile, file, source) => {
  let target = new Uint8Array(0);
  const files = {
    getSize: () => source.length,
    readRange: (path, offset, length) => source.slice(offset, offset + length),
    appendBytes: (path, bytes) => {
      target = concatBytes(target, bytes);
    },
  };
  await transformFile({files, file});
  return target;
};

const createEncryptedFile = async byteLength => {
  const key = encodeBase64(generateRandomBytes(KEY_BYTES));
  const file = {ref: generateId(), key, byteLength};
  const plaintext = Buffer.alloc(byteLength, 'content');
  const ciphertext = await transformInMemory(encryptFile, file, plaintext);
  return {file, plaintext, ciphertext};
};

const expectDamaged = (file, ciphertext) =>
  expect(
    transformInMemory(decryptFile, file, ciphertext),
  ).rejects.toMatchObject({code: 'media_damaged'});

it('returns a file of any length unchanged', () =>
  fc.assert(
    fc.asyncProperty(generateByteLength(), async byteLength => {
      const {file, plaintext, ciphertext} =
        await createEncryptedFile(byteLength);

      const result = await transformInMemory(decryptFile, file, ciphertext);

      expect(plaintext.equals(result)).toBe(true);
    }),
    PARAMETERS,
  ));

it.each([
  ['a flipped bit', flipBit],
  ['a truncated file', (bytes, index) => bytes.slice(0, index % bytes.length)],
  ['an appended byte', bytes => concatBytes(bytes, new Uint8Array(1))],
])('refuses %s', (label, alterBytes) =>
  fc.assert(
    fc.asyncProperty(
      generateByteLength(),
      generateBitIndex(),
      async (byteLength, index) => {
        const {file, ciphertext} = await createEncryptedFile(byteLength);

        await expectDamaged(file, alterBytes(ciphertext, index));
      },
    ),
    PARAMETERS,
  ),
);

it('refuses reordered or repeated chunks', async () => {
  const {file, ciphertext} = await createEncryptedFile(3 * CHUNK_BYTES);
  const getChunk = index =>
    ciphertext.subarray(
      index * ENCRYPTED_CHUNK_BYTES,
      (index + 1) * ENCRYPTED_CHUNK_BYTES,
    );
  const chunkOrders = fc
    .array(fc.nat(2), {minLength: 3, maxLength: 3})
    .filter(indexes => indexes.join() !== '0,1,2');

  await fc.assert(
    fc.asyncProperty(chunkOrders, indexes =>
      expectDamaged(file, indexes.map(getChunk).reduce(concatBytes)),
    ),
    PARAMETERS,
  );
});

it('refuses a file cut at a chunk boundary, even with a matching byteLength', async () => {
  const {file, ciphertext} = await createEncryptedFile(2 * CHUNK_BYTES);

  await expectDamaged(
    {...file, byteLength: CHUNK_BYTES},
    ciphertext.subarray(0, ENCRYPTED_CHUNK_BYTES),
  );
});
