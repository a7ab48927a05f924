import { defineConfig } from "@playwright/test";
import { baseConfig } from "./support/baseConfig";
import { syncServerConfig } from "./support/syncServer";

export default defineConfig(baseConfig, { testDir: "flows", webServer: [syncServerConfig] });
