const { defineConfig } = require('@playwright/test')
const which = require('which')
const { API_PORT, API_URL, DATABASE_URL, PREVIEW_PORT, PREVIEW_URL } = require('./e2e/support/addresses')

const SERVERS = [
  {
    command: `poetry -P server run python -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/dist`,
    url: PREVIEW_URL,
    stderr: 'ignore',
  },
  {
    command: `poetry -P server run python -m dev.server --host 127.0.0.1 --port ${API_PORT} --reset`,
    url: `${API_URL}/health`,
    env: { DATABASE_URL },
  },
]

module.exports = defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  projects: [
    { name: 'acceptance', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks/screens', timeout: 600_000 },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: process.env.USE_DEV_SERVERS ? [] : SERVERS,
})
