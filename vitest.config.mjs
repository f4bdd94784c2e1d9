import {defineConfig} from 'vitest/config';

// `--mode` selects the suite. Vitest's default mode is `test`.
const DIRECTORY_BY_MODE = {
  test: 'integration',
  faults: 'faults',
  'faults-long': 'faults',
  cluster: 'cluster',
};

export default defineConfig(({mode}) => ({
  test: {
    include: [`test/${DIRECTORY_BY_MODE[mode]}/**/*.test.js`],
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 30_000, interval: 20}},
  },
}));
