import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Component tests are `.test.tsx` files and run under jest-expo.
    include: ["{core,server,mobile}/src/**/*.test.ts", "test/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } }
  }
});
