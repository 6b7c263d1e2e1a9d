const { defineConfig } = require('@playwright/test');
const { PORTS } = require('./dev/emulatorSettings');
const { LOCAL_ENVIRONMENT } = require('./dev/localEnvironment');
const { getLaunchOptions } = require('./tests/browser/launchOptions');

Object.assign(process.env, LOCAL_ENVIRONMENT);

const baseURL = `http://localhost:${PORTS.metro}`;

module.exports = defineConfig({
  outputDir: '.output/playwright',
  globalSetup: './tests/browser/globalSetup.mjs',
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `expo start dev --localhost --port ${PORTS.metro}`,
    url: `${baseURL}/status`,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: true,
  },
});
