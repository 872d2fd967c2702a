import { defineConfig } from "@playwright/test";

import { LAUNCH, PHONE } from "./tools/browser";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    launchOptions: { ...LAUNCH, env: { ...process.env, TZ: "UTC" } },
    viewport: PHONE,
    hasTouch: true,
    // The service worker would answer the requests that tests reroute. offline.spec.ts allows it.
    serviceWorkers: "block",
    actionTimeout: 15_000,
  },
});
