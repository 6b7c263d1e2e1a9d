const { defineConfig } = require('@playwright/test');
const which = require('which');
const { PORTS } = require('./dev/emulatorSettings');
const { LOCAL_ENVIRONMENT } = require('./dev/localEnvironment');

Object.assign(process.env, LOCAL_ENVIRONMENT);

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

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
    launchOptions: {
      executablePath: findChromium(),
      // Only loopback resolves: Firestore requests a connectivity image after a transport error.
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--disable-quic',
      ],
    },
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
