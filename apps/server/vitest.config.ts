import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 30_000,
    setupFiles: ["test/support/setup.ts"],
    projects: [
      { test: { name: "unit", include: ["src/**/*.test.ts", "dev/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "mysql",
          include: ["test/{behavior,integration}/*.test.ts"],
          globalSetup: ["test/support/global-setup.ts"],
          provide: { storage: "mysql" },
        },
      },
      {
        extends: true,
        test: {
          name: "in-memory",
          include: ["test/behavior/*.test.ts"],
          provide: { storage: "in-memory", emailDomain: "example.com" },
        },
      },
    ],
  },
});
