const {defineConfig} = require('@playwright/test');
const which = require('which');

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  BROWSER_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
if (!executablePath) {
  throw new Error(
    `None of ${BROWSER_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`,
  );
}

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  globalSetup: require.resolve('./e2e/support/globalSetup.mjs'),
  projects: [
    {name: 'tests', testMatch: '*.spec.js'},
    {
      name: 'screenshots',
      testMatch: '*.screens.js',
      use: {deviceScaleFactor: 2},
    },
  ],
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        // canvas.toBlob otherwise waits for idle time, which takes seconds per photo on a busy machine.
        '--enable-blink-features=NoIdleEncodingForWebTests',
      ],
    },
  },
});
