import { getChromiumLaunchOptions } from "@crewpost/dev/browser/chromium";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../../test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: "list",
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 25_000, screenshot: "only-on-failure" }
});
