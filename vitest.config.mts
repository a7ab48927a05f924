import { defineConfig } from "vitest/config";

// Havana changes DST at midnight, and Tokyo is far enough east to be a date ahead of UTC.
const TIME_ZONES = ["UTC", "America/Havana", "Asia/Tokyo"];

export default defineConfig({
  test: {
    projects: [
      ...TIME_ZONES.map((timeZone) => ({
        test: {
          name: `domain (${timeZone})`,
          include: ["packages/domain/**/*.test.ts"],
          env: { TZ: timeZone },
          testTimeout: 60_000,
        },
      })),
      {
        // App modules that do not import React Native. Jest runs the others.
        test: {
          name: "app",
          include: ["apps/mobile/{src,test}/**/*.test.ts"],
          exclude: ["apps/mobile/src/platform/**"],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
