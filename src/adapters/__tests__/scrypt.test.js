import {deriveScryptKey} from '../scrypt';

// The library implements Node's signature.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

it('derives the test vector of RFC 7914', async () => {
  const key = await deriveScryptKey('password', 'NaCl', 8, {
    N: 1024,
    r: 8,
    p: 16,
  });

  expect(key.toString('hex')).toBe('fdbabe1c9d347200');
});

it('rejects a cost that exceeds maxmem', async () => {
  await expect(
    deriveScryptKey('password', 'NaCl', 8, {N: 1024, maxmem: 1}),
  ).rejects.toMatchObject({
    code: 'ERR_CRYPTO_INVALID_SCRYPT_PARAMS',
  });
});
