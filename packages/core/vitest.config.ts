import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // A reader that runs away with memory under fuzzing fails here, as it would on a phone.
    execArgv: ["--max-old-space-size=512"],
    setupFiles: ["./test/seed.ts"],
    testTimeout: 60_000,
  },
});
