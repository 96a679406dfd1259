import { defineConfig } from "@playwright/test"

import { findChromium } from "./dev/node/chromium"

const PORT = "8091"
const APP_URL = `http://localhost:${PORT}`

export default defineConfig({
  globalSetup: "./test/support/globalSetup.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.ts" },
    { name: "bench", testDir: "bench", testMatch: "browser.ts" },
  ],
  webServer: {
    command: "npm run dev",
    url: APP_URL,
    env: { PORT },
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
})
