import {generateKeyPairSync} from 'node:crypto';
import {expect, it} from 'vitest';
import {parseConfig} from '../src/config.js';
import {REQUIRED_VARIABLES} from './support/environment.js';

const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
const pem = privateKey.export({type: 'pkcs8', format: 'pem'});

it('reads a private key with escaped line breaks', () => {
  const {PLAY_PRIVATE_KEY} = parseConfig({
    ...REQUIRED_VARIABLES,
    PLAY_CLIENT_EMAIL: 'billing@test.example',
    PLAY_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
  });

  expect(PLAY_PRIVATE_KEY.equals(privateKey)).toBe(true);
});

it("names the variable that a store's credentials lack", () => {
  expect(() =>
    parseConfig({...REQUIRED_VARIABLES, PLAY_PRIVATE_KEY: pem}),
  ).toThrow('PLAY_CLIENT_EMAIL');
});

it('treats an empty variable as unset', () => {
  expect(
    parseConfig({
      ...REQUIRED_VARIABLES,
      PORT: '',
      REDIS_URL: '',
      TRUSTED_PROXY_COUNT: '',
    }),
  ).toEqual(parseConfig(REQUIRED_VARIABLES));
});
