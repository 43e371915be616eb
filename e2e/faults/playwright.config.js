const { defineConfig } = require('@playwright/test');

// The full-size run. The root configuration runs these tests too, without those tagged @full.
module.exports = defineConfig({
  globalSetup: './globalSetup.js',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
});
