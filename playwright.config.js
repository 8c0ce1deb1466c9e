// The browser tests: the optimised web build, at phone size, in Chromium.
const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./dev/chromium.js');

const port = process.env.TEST_PORT ?? 8137;
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    timezoneId: 'Asia/Karachi',
    // On a busy machine a sliding sheet can stall for two frames, pass for still, and be tapped amiss.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node scripts/buildWeb.js prepared && node dev/prepared/serve.js dist/prepared ${port}`,
    url: baseURL,
    timeout: 600_000,
    reuseExistingServer: Boolean(process.env.TEST_PORT),
  },
});
