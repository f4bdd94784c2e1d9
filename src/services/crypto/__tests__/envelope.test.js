import fc from 'fast-check';
import {flipBit, generateBitIndex} from '../../../../test/support/bitFlips';
import {decodeBase64, encodeBase64} from '../encoding';
import {decryptEnvelope, encryptEnvelope} from '../envelope';
import {TAG_BYTES, importAesKey} from '../primitives';

const generateKeyBytes = () => fc.uint8Array({minLength: 32, maxLength: 32});

const generateCase = () =>
  fc.record({
    keyBytes: generateKeyBytes(),
    orgId: fc.uuid(),
    id: fc.uuid(),
    type: fc.constantFrom('post', 'comment', 'message'),
    parentId: fc.option(fc.uuid()),
    authorId: fc.uuid(),
    data: fc.jsonValue({stringUnit: 'binary'}),
  });

const decryptCase = async record =>
  decryptEnvelope(await importAesKey(record.keyBytes), record.orgId, record);

/** Calls `checkRecord(record, value)` with encrypted records and values of `arbitrary`. */
const checkEnvelopes = (checkRecord, arbitrary = fc.constant()) =>
  fc.assert(
    fc.asyncProperty(generateCase(), arbitrary, async (record, value) => {
      const key = await importAesKey(record.keyBytes);
      const envelope = await encryptEnvelope(key, record.orgId, record);
      await checkRecord({...record, envelope}, value);
    }),
    {seed: 1},
  );

it('returns any JSON value unchanged', () =>
  checkEnvelopes(async record => {
    expect(JSON.stringify(await decryptCase(record))).toBe(
      JSON.stringify(record.data),
    );
  }));

it('pads the plaintext to a multiple of 256 bytes', () =>
  checkEnvelopes(({envelope}) => {
    expect(decodeBase64(envelope.ciphertext).length % 256).toBe(TAG_BYTES);
  }));

it.each(['iv', 'ciphertext'])('refuses a flipped bit in %s', name =>
  checkEnvelopes(async (record, bitIndex) => {
    const bytes = flipBit(decodeBase64(record.envelope[name]), bitIndex);
    const envelope = {...record.envelope, [name]: encodeBase64(bytes)};

    await expect(decryptCase({...record, envelope})).rejects.toMatchObject({
      name: 'OperationError',
    });
  }, generateBitIndex()),
);

it.each(['orgId', 'id', 'type', 'parentId', 'authorId'])(
  'refuses another %s',
  name =>
    checkEnvelopes(async (record, value) => {
      fc.pre(value !== record[name]);

      await expect(
        decryptCase({...record, [name]: value}),
      ).rejects.toMatchObject({name: 'OperationError'});
    }, fc.uuid()),
);
