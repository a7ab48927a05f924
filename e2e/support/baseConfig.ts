import { existsSync } from "node:fs";
import path from "node:path";
import type { PlaywrightTestConfig } from "@playwright/test";

const PREVIEW_PORT = 8092;

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is not on PATH and CHROMIUM_PATH is not set");
  return executablePath;
}

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export const baseConfig: PlaywrightTestConfig = {
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
  },
  webServer: process.env.PREVIEW_URL
    ? []
    : [
        {
          command: `npm run build:preview && npx expo serve --port ${PREVIEW_PORT} dev/dist`,
          cwd: path.join(__dirname, "../../apps/mobile"),
          env: { EXPO_OFFLINE: "1" },
          port: PREVIEW_PORT,
          timeout: 600_000,
        },
      ],
};
