import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // `--dir` selects test/faults or test/cluster instead.
    dir: 'test/integration',
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 30_000, interval: 20}},
  },
});
