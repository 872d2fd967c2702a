import { defineConfig } from "@playwright/test";

import { LAUNCH, PHONE } from "./tools/browser";

/** These hunt for rare losses, so a single failure counts. */
const DURABILITY = /\/(failing-writes|kept-text|rescue|restore|storage)\.spec/;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  projects: [
    { name: "durability", testMatch: DURABILITY },
    // On a busy machine a tap can land on something that is still easing in. The report names each retry.
    { name: "screens", testIgnore: DURABILITY, retries: process.env.CI ? 1 : 0 },
  ],
  use: {
    launchOptions: { ...LAUNCH, env: { ...process.env, TZ: "UTC" } },
    viewport: PHONE,
    hasTouch: true,
    actionTimeout: 15_000,
  },
});
