import { defineConfig } from "@playwright/test";
import { baseConfig } from "./support/baseConfig";

const VIEWPORTS = [
  { width: 320, height: 680 },
  { width: 430, height: 932 },
];

export default defineConfig(baseConfig, {
  testDir: "screenshots",
  testMatch: "*.capture.ts",
  reporter: "dot",
  projects: [
    ...(["light", "dark"] as const).flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${colorScheme}-${viewport.width}`,
        use: { colorScheme, viewport, deviceScaleFactor: 2 },
      })),
    ),
    {
      name: "large-text-375",
      metadata: { fontScale: 1.25 },
      use: { viewport: { width: 375, height: 812 }, deviceScaleFactor: 2 },
    },
  ],
});
