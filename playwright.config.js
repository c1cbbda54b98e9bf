const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./scripts/chromium');

const PORT = 4173;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.js', timeout: 0 },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'captureScreenshots.js' },
  ],
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
