import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/integration/**/*.test.js'],
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 30_000, interval: 20}},
  },
});
