const { defineConfig } = require('@playwright/test');

const { getChromiumOptions } = require('./e2e/support/chromium');
const { VIEWPORTS } = require('./e2e/support/viewports');

const RELEASE_TESTS = 'release/*.spec.js';

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testMatch: '*.spec.js', testIgnore: RELEASE_TESTS, grepInvert: /@full/ },
    { name: 'release', testMatch: RELEASE_TESTS },
  ],
});
