import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import {initializeI18n} from '..';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

// The app answers these with a state or a dialog of its own.
const HANDLED_ERROR_CODES = ['access_denied', 'camera_permission_denied'];

/** The distinct first capture groups of `pattern` in the source files under `directory`. */
const findMatches = (directory, pattern) => {
  const root = path.join(PROJECT_DIRECTORY, directory);
  const matches = readdirSync(root, {recursive: true})
    .filter(file => file.endsWith('.js') && !file.includes('__tests__'))
    .flatMap(file => [
      ...readFileSync(path.join(root, file), 'utf8').matchAll(pattern),
    ])
    .map(match => match[1]);
  return [...new Set(matches)];
};

const isMissing = key => !i18next.exists(key, {count: 2});

beforeAll(() => initializeI18n());

test.each([
  ['a call', /\bt\(\s*'([\w.]+)'/g],
  ['the first branch of a condition', /\bt\([^()]*?\?\s*'(\w+\.[\w.]+)'/g],
  ['the second branch of a condition', /\bt\([^()]*?\s:\s*'(\w+\.[\w.]+)'/g],
])('every literal key in %s has a translation', (_, pattern) => {
  const keys = findMatches('src', pattern);

  expect(keys).not.toEqual([]);
  expect(keys.filter(isMissing)).toEqual([]);
});

test.each([
  ['server/src', /new ApiError\(\s*\d+,\s*'(\w+)'/g],
  ['src', /new AppError\(\s*'(\w+)'/g],
])('every error code in %s has a sentence', (directory, pattern) => {
  const codes = findMatches(directory, pattern).filter(
    code => !HANDLED_ERROR_CODES.includes(code),
  );

  expect(codes).not.toEqual([]);
  expect(codes.filter(code => isMissing(`errors.${code}`))).toEqual([]);
});
