import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/e2e/support/chromium";
import { PHONE_VIEWPORT } from "./test/e2e/support/viewports";

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_VIEWPORT,
    timezoneId: "America/New_York",
    locale: "en-US",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
