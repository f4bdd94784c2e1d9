import {spawnSync} from 'node:child_process';
import {expect, it} from 'vitest';
import {PROJECT_DIRECTORY} from '../../scripts/expo/index.mjs';
import {parseReleaseApiUrl} from '../../scripts/expo/release.mjs';

const runNode = (args, apiUrl) =>
  spawnSync(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: {...process.env, EXPO_PUBLIC_API_URL: apiUrl},
  });

it.each([
  ['https://api.ourfold.example', 'https://api.ourfold.example'],
  ['https://api.ourfold.example/', 'https://api.ourfold.example'],
  [' HTTPS://ourfold.example:8443/api/', 'https://ourfold.example:8443/api'],
])('normalizes the API URL %j', (value, expectedUrl) => {
  expect(parseReleaseApiUrl(value)).toBe(expectedUrl);
});

it.each([
  undefined,
  '',
  'api.ourfold.example',
  'http://api.ourfold.example',
  'https://user:secret@api.ourfold.example',
  'https://api.ourfold.example?version=1',
])('rejects the API URL %j', value => {
  expect(() => parseReleaseApiUrl(value)).toThrow('must be an https URL');
});

it('fails the bundling step of Gradle and Xcode without an API URL', () => {
  const {status, stderr} = runNode(
    ['scripts/expo/releaseCli.mjs', 'export:embed'],
    '',
  );

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https URL');
});

it('gives each API URL its own Metro cache', () => {
  const [firstVersion, secondVersion] = [
    'https://a.example',
    'https://b.example',
  ].map(
    apiUrl =>
      runNode(['--print', 'require("./metro.config").cacheVersion'], apiUrl)
        .stdout,
  );

  expect(firstVersion).not.toBe(secondVersion);
});
