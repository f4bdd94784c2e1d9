const {testTimeout, ...unitConfig} = require('../../jest.config');

// Each preset resolves its own platform's files and inlines its `Platform.OS`.
module.exports = {
  testTimeout,
  projects: ['ios', 'android'].map(platform => ({
    ...unitConfig,
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/../..`,
    roots: [__dirname],
    setupFiles: [...unitConfig.setupFiles, `${__dirname}/mockNativeModules.js`],
    testMatch: ['**/*.test.js'],
  })),
};
