import fc from 'fast-check';
import uniqBy from 'lodash/uniqBy';
import {flipBit, generateBitIndex} from '../../../../test/support/bitFlips';
import {decodeBase64, encodeBase64} from '../../crypto/encoding';
import {generateKeyPair, getGrantPsk, wrapKey} from '../../crypto/keyWrapping';
import {
  KEY_BYTES,
  generateId,
  generateRandomBytes,
} from '../../crypto/primitives';
import {createKeyring} from '../keyring';

const PARAMETERS = {seed: 1, numRuns: 25};
const [orgId, userId, keyId, scopeId] = Array.from({length: 4}, generateId);
const firstKeyBytes = generateRandomBytes(KEY_BYTES);

let identity;
let firstGrant;

const generateKeyBytes = () =>
  fc.uint8Array({minLength: KEY_BYTES, maxLength: KEY_BYTES});

/** A genuine grant of `keyId`, unless `overrides` change what is bound into it. */
const buildGrant = async (keyBytes, overrides) => ({
  keyId,
  scopeId,
  wrappedKey: await wrapKey(keyBytes, identity.publicKey, {
    orgId,
    scopeId,
    keyId,
    userId,
    psk: firstKeyBytes,
    ...overrides,
  }),
});

const buildFirstGrant = async psk => {
  const ids = {keyId: orgId, scopeId: orgId};
  return {...(await buildGrant(firstKeyBytes, {...ids, psk})), ...ids};
};

const openGrant = grant =>
  createKeyring({
    orgId,
    userId,
    identity,
    getGrants: () => uniqBy([grant, firstGrant], 'keyId'),
  }).getKey(grant.keyId);

const checkRefusal = (arbitrary, buildInvalidGrant) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async value => {
      expect(await openGrant(await buildInvalidGrant(value))).toBeNull();
    }),
    PARAMETERS,
  );

beforeAll(async () => {
  identity = await generateKeyPair();
  firstGrant = await buildFirstGrant(
    await getGrantPsk({orgId, keyId: orgId}, identity),
  );
});

it('opens a genuine grant of any key', () =>
  fc.assert(
    fc.asyncProperty(generateKeyBytes(), async keyBytes => {
      const key = await openGrant(await buildGrant(keyBytes));

      expect([...key.keyBytes]).toEqual([...keyBytes]);
    }),
    PARAMETERS,
  ));

it('refuses a grant forged without the pre-shared key', () =>
  checkRefusal(generateKeyBytes(), psk => buildGrant(psk, {psk})));

it("refuses a forged grant of the organisation's first key", () =>
  checkRefusal(generateKeyBytes(), buildFirstGrant));

it.each(['orgId', 'scopeId', 'keyId', 'userId'])(
  'refuses a grant made for another %s',
  name =>
    checkRefusal(fc.uuid(), id => buildGrant(firstKeyBytes, {[name]: id})),
);

it('refuses a grant with a flipped bit', () =>
  checkRefusal(generateBitIndex(), async bitIndex => {
    const grant = await buildGrant(firstKeyBytes);
    const bytes = flipBit(decodeBase64(grant.wrappedKey), bitIndex);
    return {...grant, wrappedKey: encodeBase64(bytes)};
  }));
