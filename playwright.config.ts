import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  outputDir: "test-results/browser",
  globalSetup: "./test/browser/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: process.env.TEST_APP_URL,
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
  },
});
